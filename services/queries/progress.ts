import { queryOptions } from '@tanstack/react-query';

import { applyProgressTotals } from '@/domain/progressPct';
import type { UserContext } from '@/services/context';
import type { ProgressEntry } from '@/types/orders';

import { ORDER_KEY_PREFIX } from './orderList';
import { cacheOrderStart, updateCachedOrder } from './orderUpdates';

export function getProgressQuery({ api }: UserContext, orderId: string) {
  return queryOptions({
    queryKey: [ORDER_KEY_PREFIX, orderId, 'progress'],
    queryFn: () => api.get<ProgressEntry[]>(`/orders/${orderId}/progress`),
  });
}

/** Writes an entry from a server response to the cache, with its effect on the cached order. */
export async function cacheProgressEntry(
  context: UserContext,
  entry: ProgressEntry,
): Promise<void> {
  const { cache } = context;
  const { queryKey } = getProgressQuery(context, entry.orderId);
  // A list that was never loaded stays so: one entry must not pass as the whole timeline.
  await cache.write(
    queryKey,
    (entries) => entries && [entry, ...entries.filter((other) => other.id !== entry.id)],
  );

  await cacheOrderStart(context, entry.orderId);
  const { data: entries, isInvalidated } = cache.queryClient.getQueryState(queryKey) ?? {};
  // An outdated list lacks entries that the order's totals include. After a write that changed
  // nothing on the server, such as a repeated void, no delta would correct them.
  if (!entries || isInvalidated) return;
  await updateCachedOrder(context, entry.orderId, (order) => applyProgressTotals(order, entries));
}
