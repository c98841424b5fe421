import type { UserContext } from '@/services/context';
import { getDocumentsQuery, getOrderMapQuery } from '@/services/queries/orderFiles';
import type { Order } from '@/types/models';

/** Fetches the document list, tile list and rescue points of each unfinished order. */
export async function pullMaps(context: UserContext, orders: Order[]): Promise<void> {
  const { queryClient } = context.cache;
  for (const order of orders.filter(({ status }) => status !== 'done')) {
    await Promise.all([
      queryClient.fetchQuery(getDocumentsQuery(context, order.id)),
      queryClient.fetchQuery(getOrderMapQuery(context, order.id)),
    ]);
  }
}
