import { queryOptions } from '@tanstack/react-query';

import type { UserContext } from '@/services/context';
import type { Order, Schemas } from '@/types/models';

const ORDER_LIST_KEY = ['orders'];

/**
 * Queries that belong to one order have the key `['order', orderId, …]`. They are invalidated when
 * the order changes and removed when it leaves the list.
 */
export const ORDER_KEY_PREFIX = 'order';

export interface OrderList {
  orders: Order[];
  /** Null makes the next fetch load the whole list. */
  cursor: string | null;
}

function applyDelta(previous: OrderList, delta: Schemas['OrderDelta']): OrderList {
  const replacedIds = new Set([...delta.orders.map((order) => order.id), ...delta.removedOrderIds]);
  // The previous cursor stays valid, and keeping it avoids rewriting the file on every pull.
  if (replacedIds.size === 0) return previous;
  const unchangedOrders = previous.orders.filter((order) => !replacedIds.has(order.id));
  return { orders: [...unchangedOrders, ...delta.orders], cursor: delta.cursor };
}

async function fetchOrderList({ api, cache }: UserContext): Promise<OrderList> {
  const previous = cache.queryClient.getQueryData<OrderList>(ORDER_LIST_KEY);
  const since = previous?.cursor ?? undefined;
  const delta = await api.get<Schemas['OrderDelta']>('/orders', { since });

  const changedIds = new Set<unknown>(delta.orders.map((order) => order.id));
  await cache.invalidate({
    queryKey: [ORDER_KEY_PREFIX],
    predicate: ({ queryKey }) => changedIds.has(queryKey[1]),
  });

  if (previous && since) return applyDelta(previous, delta);
  return { orders: delta.orders, cursor: delta.cursor };
}

export function getOrderListQuery(context: UserContext) {
  return queryOptions({ queryKey: ORDER_LIST_KEY, queryFn: () => fetchOrderList(context) });
}

/** Writes an order from a server response to the cached list. */
export function cacheOrder(context: UserContext, order: Order): Promise<void> {
  return context.cache.write(getOrderListQuery(context).queryKey, (list) => ({
    orders: [...(list?.orders ?? []).filter((other) => other.id !== order.id), order],
    cursor: list?.cursor ?? null,
  }));
}
