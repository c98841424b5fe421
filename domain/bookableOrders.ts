import type { Order, TimeEntry } from '@/types/models';

export type BookableOrder = Pick<Order, 'id' | 'number' | 'title' | 'locationName'>;
export type BookedOrder = Pick<TimeEntry, 'orderId' | 'orderNumber' | 'orderTitle'>;

/**
 * The assigned orders, followed by the other orders of `entries`. Hours are often entered after the
 * office has moved the worker on, and the server accepts them from anyone who was ever assigned.
 */
export function getBookableOrders(
  assignedOrders: readonly BookableOrder[],
  entries: readonly BookedOrder[],
): BookableOrder[] {
  const ordersById = new Map(assignedOrders.map((order) => [order.id, order]));
  for (const { orderId: id, orderNumber: number, orderTitle: title } of entries) {
    if (!ordersById.has(id)) ordersById.set(id, { id, number, title, locationName: null });
  }
  return [...ordersById.values()];
}
