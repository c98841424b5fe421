import {
  hashKey,
  QueryClient,
  type DataTag,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';

import type { FileStore } from '@/types/adapters/core';

import { openQueryFiles } from './queryFiles';

/** One user's persisted copy of the server's data. Query keys are lists of file-name-safe strings. */
export interface Cache {
  queryClient: QueryClient;
  /**
   * Applies a server response to a query and resolves when it is on disk. A read that is in flight
   * is cancelled, because it may predate the response. Returning undefined changes nothing.
   */
  write<Data>(
    queryKey: DataTag<QueryKey, Data, Error>,
    update: (data: Data | undefined) => NoInfer<Data> | undefined,
  ): Promise<void>;
  /**
   * Marks the matching queries as outdated, and resolves when the marks are on disk. The next pull
   * or screen that needs one fetches it.
   */
  invalidate(filters: QueryFilters): Promise<void>;
  /** How many reads `write` has cancelled. Such a read resolves with the data that it was to replace. */
  getCancelledReadCount(): number;
  close(): Promise<void>;
}

export async function openCache(files: FileStore, directory: string): Promise<Cache> {
  // The sync loop decides when to fetch, so nothing expires or retries on its own.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: Infinity,
        gcTime: Infinity,
        retry: false,
        networkMode: 'always',
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const queryFiles = await openQueryFiles(queryClient, files, `${directory}/queries`);
  let cancelledReadCount = 0;

  async function invalidate(filters: QueryFilters): Promise<void> {
    // A read in flight would clear the mark when it completes.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries({ ...filters, refetchType: 'none' });
    await queryFiles.flush();
  }

  return {
    queryClient,
    invalidate,
    getCancelledReadCount: () => cancelledReadCount,
    async write<Data>(queryKey: QueryKey, update: (data: Data | undefined) => Data | undefined) {
      // The filter `exact` would hash the key again for each of several hundred cached queries.
      const queryHash = hashKey(queryKey);
      const filters: QueryFilters = { predicate: (query) => query.queryHash === queryHash };
      if (queryClient.getQueryState(queryKey)?.fetchStatus === 'fetching') cancelledReadCount += 1;
      await queryClient.cancelQueries(filters);
      const state = queryClient.getQueryState(queryKey);
      const isIncomplete = state?.data === undefined || state.isInvalidated;
      queryClient.setQueryData<Data>(queryKey, update);
      if (isIncomplete) void queryClient.invalidateQueries({ ...filters, refetchType: 'none' });
      await queryFiles.flush();
    },
    async close() {
      await queryFiles.close();
      queryClient.clear();
    },
  };
}
