import type { UserContext } from '@/services/context';
import { removePhotosOfUnlistedOrders } from '@/services/photos/photoCache';
import { getProgressQuery } from '@/services/queries/progress';
import type { Order } from '@/types/models';

/** Keeps the timeline of every unfinished order available offline. */
export async function pullProgress(context: UserContext, orders: Order[]): Promise<void> {
  await removePhotosOfUnlistedOrders(context, orders);
  // One request at a time leaves a weak connection free for the outbox.
  for (const order of orders.filter(({ status }) => status !== 'done')) {
    await context.cache.queryClient.fetchQuery(getProgressQuery(context, order.id));
  }
}
