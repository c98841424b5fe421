import { CancelledError } from '@tanstack/react-query';

import { FULL_PULL_INTERVAL_MS } from '@/constants/sync';
import type { UserContext } from '@/services/context';
import {
  getColleaguesQuery,
  getCurrentUserQuery,
  getMachinesQuery,
} from '@/services/queries/accounts';
import { getOrderListQuery, ORDER_KEY_PREFIX } from '@/services/queries/orderList';
import { pullStateQuery } from '@/services/queries/pullState';
import type { Order, Schemas } from '@/types/models';

import { pullChat } from './pullChat';
import { pullMaps } from './pullMaps';
import { pullProgress } from './pullProgress';
import { pullTime } from './pullTime';

type Versions = Schemas['SyncVersions'];

/** Invalidates each resource whose version changed: the queries whose key contains its name. */
async function invalidateChangedResources(context: UserContext, isFull: boolean): Promise<void> {
  const { api, cache, outbox } = context;
  const versions = await api.get<Versions>('/sync/versions');
  const previous = cache.queryClient.getQueryData(pullStateQuery.queryKey);
  const changedResources = (Object.keys(versions) as (keyof Versions)[]).filter(
    (resource) => isFull || versions[resource] !== previous?.versions[resource],
  );
  await cache.invalidate({
    predicate: ({ queryKey }) => changedResources.some((resource) => queryKey.includes(resource)),
  });
  if (isFull) {
    const { queryKey } = getOrderListQuery(context);
    await cache.write(queryKey, (list) => list && { ...list, cursor: null });
  }
  // The response to an unfinished write can be older than this version and still overwrite its
  // entries. The version is recorded only after that write, so that they are fetched again.
  const isTimeWriteUnfinished = outbox.listQueueHeads().some(({ kind }) => kind === 'time.change');
  const timeEntries = isTimeWriteUnfinished ? previous?.versions.timeEntries : versions.timeEntries;
  await cache.write(pullStateQuery.queryKey, () => ({
    versions: { ...versions, timeEntries: timeEntries ?? '' },
    lastFullPullAt: isFull || !previous ? Date.now() : previous.lastFullPullAt,
    lastSyncedAt: previous?.lastSyncedAt ?? null,
  }));
}

function removeQueriesOfUnlistedOrders({ cache }: UserContext, orders: Order[]): void {
  const listedIds = new Set<unknown>(orders.map((order) => order.id));
  cache.queryClient.removeQueries({
    queryKey: [ORDER_KEY_PREFIX],
    predicate: ({ queryKey }) => !listedIds.has(queryKey[1]),
  });
}

/**
 * Brings the cache up to date and fetches what the user needs offline. With nothing changed it
 * makes two requests. A full pull, forced or daily, refetches everything and so repairs any drift.
 */
export async function pull(context: UserContext, isFullPullForced: boolean): Promise<void> {
  const { cache } = context;
  const { queryClient } = cache;
  const lastFullPullAt = queryClient.getQueryData(pullStateQuery.queryKey)?.lastFullPullAt ?? 0;
  const isFullPullDue = Math.abs(Date.now() - lastFullPullAt) >= FULL_PULL_INTERVAL_MS;
  await invalidateChangedResources(context, isFullPullForced || isFullPullDue);
  const cancelledReadCount = cache.getCancelledReadCount();

  // fetchQuery makes a request only for a query that is missing or invalidated.
  const [{ orders }] = await Promise.all([
    queryClient.fetchQuery({ ...getOrderListQuery(context), staleTime: 0 }),
    queryClient.fetchQuery(getCurrentUserQuery(context)),
    queryClient.fetchQuery(getColleaguesQuery(context)),
    queryClient.fetchQuery(getMachinesQuery(context)),
  ]);
  removeQueriesOfUnlistedOrders(context, orders);

  await Promise.all([
    queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false }),
    pullTime(context),
    pullChat(context, orders),
    pullProgress(context, orders),
    pullMaps(context, orders),
  ]);

  // Otherwise a week that holds only the entries just sent would pass as synced.
  if (cache.getCancelledReadCount() > cancelledReadCount) throw new CancelledError();
  const lastSyncedAt = new Date().toISOString();
  await cache.write(pullStateQuery.queryKey, (state) => state && { ...state, lastSyncedAt });
}
