import type { LocalDate } from '@/domain/calendar';
import type { Order } from '@/types/models';
import type { OrderStatus } from '@/types/orders';

type ScheduledOrder = Pick<Order, 'id' | 'status' | 'dueDate'>;

export function isDueOrActiveToday(order: ScheduledOrder, today: LocalDate): boolean {
  return order.status === 'in_progress' || (order.status !== 'done' && order.dueDate <= today);
}

export function isOverdue(order: Pick<Order, 'status' | 'dueDate'>, today: LocalDate): boolean {
  return order.status !== 'done' && order.dueDate < today;
}

function compareOrders(first: ScheduledOrder, second: ScheduledOrder): number {
  const isFirstDone = first.status === 'done';
  if (isFirstDone !== (second.status === 'done')) return isFirstDone ? 1 : -1;
  if (first.dueDate === second.dueDate) return first.id < second.id ? -1 : 1;
  const dueDateOrder = first.dueDate < second.dueDate ? -1 : 1;
  return isFirstDone ? -dueDateOrder : dueDateOrder;
}

/** Unfinished orders by earliest due date, then done orders by latest due date. */
export function sortOrders<T extends ScheduledOrder>(orders: readonly T[]): T[] {
  return [...orders].sort(compareOrders);
}

export function selectTodayOrders<T extends ScheduledOrder>(
  orders: readonly T[],
  today: LocalDate,
): T[] {
  return orders.filter((order) => isDueOrActiveToday(order, today));
}

export function countOrdersByStatus(
  orders: readonly ScheduledOrder[],
): Record<OrderStatus, number> {
  const counts = { open: 0, in_progress: 0, paused: 0, done: 0 };
  for (const order of orders) counts[order.status] += 1;
  return counts;
}
