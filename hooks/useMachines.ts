import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getMachinesQuery } from '@/services/queries/accounts';
import type { Machine } from '@/types/models';

import { useUserServices } from './useServices';

/** Includes the deactivated ones, which older records still name. */
export function useMachines(): UseQueryResult<Machine[]> {
  return useQuery(getMachinesQuery(useUserServices()));
}
