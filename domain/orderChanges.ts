import { getNextStatuses } from '@/domain/orderStatus';
import { getProgressMeasure } from '@/domain/progressPct';
import type { CurrentUser, Order } from '@/types/models';
import type { OrderChanges } from '@/types/orders';

/** Whether a user with `role` could make `changes`, which lost a conflict, on the current `order`. */
export function canApplyChanges(
  order: Order,
  { status, progressPct, ...fields }: OrderChanges,
  role: CurrentUser['role'],
): boolean {
  if (status && !getNextStatuses(order.status, role).includes(status)) return false;
  if (progressPct !== undefined && getProgressMeasure(order)) return false;
  return role === 'lead' || Object.keys(fields).length === 0;
}
