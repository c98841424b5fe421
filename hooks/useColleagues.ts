import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getColleaguesQuery } from '@/services/queries/accounts';
import type { Colleague } from '@/types/models';

import { useUserServices } from './useServices';

/** Includes the deactivated ones, which older records still name. */
export function useColleagues(): UseQueryResult<Colleague[]> {
  return useQuery(getColleaguesQuery(useUserServices()));
}
