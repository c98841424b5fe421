import { queryOptions } from '@tanstack/react-query';

import type { UserContext } from '@/services/context';
import type { Colleague, CurrentUser, Machine } from '@/types/models';

/** The cache always holds this query: it is seeded from the stored session. */
export function getCurrentUserQuery({ api }: UserContext) {
  return queryOptions({ queryKey: ['me'], queryFn: () => api.get<CurrentUser>('/me') });
}

export function getColleaguesQuery({ api }: UserContext) {
  return queryOptions({
    queryKey: ['colleagues'],
    queryFn: () => api.get<Colleague[]>('/colleagues'),
  });
}

export function getMachinesQuery({ api }: UserContext) {
  return queryOptions({ queryKey: ['machines'], queryFn: () => api.get<Machine[]>('/machines') });
}
