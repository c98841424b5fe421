import type { CurrentUser } from '@/types/models';
import type { OrderStatus } from '@/types/orders';

const TRANSITIONS: Record<OrderStatus, readonly OrderStatus[]> = {
  open: ['in_progress'],
  in_progress: ['paused', 'done'],
  paused: ['in_progress'],
  done: ['in_progress'],
};

/** The statuses that a user with `role` can change `status` to. Only a lead reopens an order. */
export function getNextStatuses(
  status: OrderStatus,
  role: CurrentUser['role'],
): readonly OrderStatus[] {
  return status === 'done' && role !== 'lead' ? [] : TRANSITIONS[status];
}

/** The status after time or progress is recorded: only an open order starts automatically. */
export function getStatusAfterWork(status: OrderStatus): OrderStatus {
  return status === 'open' ? 'in_progress' : status;
}
