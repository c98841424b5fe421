import { useSuspenseQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getCurrentUserQuery } from '@/services/queries/accounts';
import type { CurrentUser } from '@/types/models';

import { useUnsentItems } from './useOutbox';
import { useUserServices } from './useServices';

/** Includes unsent profile changes. Never suspends: the cache holds the user from sign-in on. */
export function useCurrentUser(): CurrentUser {
  const { data: cachedUser } = useSuspenseQuery(getCurrentUserQuery(useUserServices()));
  const items = useUnsentItems(['profile.update']);

  return useMemo(
    () => items.reduce((user, { payload }) => ({ ...user, ...payload }), cachedUser),
    [cachedUser, items],
  );
}
