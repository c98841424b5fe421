import { useSuspenseQuery } from '@tanstack/react-query';

import { getCurrentUserQuery } from '@/services/queries/accounts';
import type { CurrentUser } from '@/types/models';

import { useUserServices } from './useServices';

/** Never suspends, because the cache holds the user from sign-in on. */
export function useCurrentUser(): CurrentUser {
  return useSuspenseQuery(getCurrentUserQuery(useUserServices())).data;
}
