import { queryOptions, skipToken } from '@tanstack/react-query';

import type { Schemas } from '@/types/models';

export interface PullState {
  /** The server's version of each resource when its queries were last checked. */
  versions: Schemas['SyncVersions'];
  lastFullPullAt: number;
  lastSyncedAt: string | null;
}

/** Written by each pull and never fetched. It lives in the cache because it describes the cache. */
export const pullStateQuery = queryOptions<PullState>({
  queryKey: ['pullState'],
  queryFn: skipToken,
});
