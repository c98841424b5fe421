import { useTranslation } from 'react-i18next';

import { useColleagues } from '@/hooks/useColleagues';
import { useCurrentUser } from '@/hooks/useCurrentUser';

/** Returns a function from a user id to the name. The colleagues can load after their order. */
export function useCrewNames(): (userId: string) => string {
  const { t } = useTranslation();
  const users = [useCurrentUser(), ...(useColleagues().data ?? [])];
  return (userId) =>
    users.find(({ id }) => id === userId)?.displayName ?? t('orders.unknownColleague');
}
