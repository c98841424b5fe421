// The server's side effects on an order, applied to the cache in case the signal ends before the
// next pull delivers them.
import { getStatusAfterWork } from '@/domain/orderStatus';
import type { UserContext } from '@/services/context';
import type { Order } from '@/types/models';

import { cacheOrder, findCachedOrder } from './orderList';

/** Does nothing if the order is not cached or `update` returns its argument. */
export async function updateCachedOrder(
  context: UserContext,
  orderId: string,
  update: (order: Order) => Order,
): Promise<void> {
  const order = findCachedOrder(context, orderId);
  if (!order) return;
  const updatedOrder = update(order);
  if (updatedOrder !== order) await cacheOrder(context, updatedOrder);
}

/** Call it when the server has confirmed time or progress on the order. */
export function cacheOrderStart(context: UserContext, orderId: string): Promise<void> {
  return updateCachedOrder(context, orderId, (order) => {
    const status = getStatusAfterWork(order.status);
    return status === order.status ? order : { ...order, status };
  });
}
