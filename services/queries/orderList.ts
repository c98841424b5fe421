import { queryOptions } from '@tanstack/react-query';

import { FULL_LIST_TIMEOUT_MS, REQUEST_TIMEOUT_MS } from '@/constants/sync';
import { ORDER_ITEM_KINDS } from '@/domain/pendingOrders';
import { PROGRESS_ITEM_KINDS } from '@/domain/pendingProgress';
import type { UserContext } from '@/services/context';
import type { Order, Schemas } from '@/types/models';
import type { OutboxKind } from '@/types/outbox';

const ORDER_LIST_KEY = ['orders'];
const ORDER_WRITE_KINDS: OutboxKind[] = [...ORDER_ITEM_KINDS, ...PROGRESS_ITEM_KINDS];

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

function applyDelta(
  previous: OrderList,
  delta: Schemas['OrderDelta'],
  cursor: string | null,
): OrderList {
  const replacedIds = new Set([...delta.orders.map((order) => order.id), ...delta.removedOrderIds]);
  // The previous cursor stays valid, and keeping it avoids rewriting the file on every pull.
  if (replacedIds.size === 0) return previous;
  const unchangedOrders = previous.orders.filter((order) => !replacedIds.has(order.id));
  return { orders: [...unchangedOrders, ...delta.orders], cursor };
}

async function fetchOrderList({ api, cache, outbox }: UserContext): Promise<OrderList> {
  const previous = cache.queryClient.getQueryData<OrderList>(ORDER_LIST_KEY);
  const since = previous?.cursor ?? undefined;
  const timeout = since ? REQUEST_TIMEOUT_MS : FULL_LIST_TIMEOUT_MS;
  const delta = await api.get<Schemas['OrderDelta']>('/orders', { since }, { timeout });

  const changedIds = new Set<unknown>(delta.orders.map((order) => order.id));
  await cache.invalidate({
    queryKey: [ORDER_KEY_PREFIX],
    predicate: ({ queryKey }) => changedIds.has(queryKey[1]),
  });

  // The response to an unfinished write can be older than this delta and still overwrite it. The
  // cursor stays until that write is finished, so that the next delta repeats these changes.
  const isWriteUnfinished = outbox
    .listQueueHeads()
    .some(({ kind }) => ORDER_WRITE_KINDS.includes(kind));
  const cursor = isWriteUnfinished ? (since ?? null) : delta.cursor;
  return previous && since ? applyDelta(previous, delta, cursor) : { orders: delta.orders, cursor };
}

export function getOrderListQuery(context: UserContext) {
  return queryOptions({ queryKey: ORDER_LIST_KEY, queryFn: () => fetchOrderList(context) });
}

export function findCachedOrder(context: UserContext, orderId: string): Order | undefined {
  const list = context.cache.queryClient.getQueryData(getOrderListQuery(context).queryKey);
  return list?.orders.find(({ id }) => id === orderId);
}

/** Writes an order from a server response to the cached list. */
export function cacheOrder(context: UserContext, order: Order): Promise<void> {
  return context.cache.write(getOrderListQuery(context).queryKey, (list) => ({
    orders: [...(list?.orders ?? []).filter((other) => other.id !== order.id), order],
    cursor: list?.cursor ?? null,
  }));
}
