import { ORDER_ITEM_KINDS, type OrderItem } from '@/domain/pendingOrders';
import type { Order } from '@/types/models';
import type { OrderChanges, OrderFields, OrderStatus } from '@/types/orders';

import { useUnsentItems } from './useOutbox';
import { useUserServices } from './useServices';

/** Whether the order form can repair `item`. It has no control for status or percentage. */
export function isEditableInForm(item: OrderItem): boolean {
  if (item.kind === 'order.create') return true;
  const { status, progressPct } = item.payload.changes;
  return status === undefined && progressPct === undefined;
}

/** Each action resolves when the change is stored in the outbox, and rejects if storage is full. */
export function useOrderActions() {
  const { outbox } = useUserServices();
  const items = useUnsentItems(ORDER_ITEM_KINDS);

  function enqueueChanges({ id, title, rev }: Order, changes: OrderChanges): Promise<void> {
    return outbox.enqueue('order.update', { orderId: id, orderTitle: title, rev, changes });
  }

  /** A refused item blocks the order's queue, so the changes go into it instead of behind it. */
  async function editOrder(order: Order, changes: Partial<OrderFields>): Promise<void> {
    const refusedItem = items.find(
      (item) =>
        item.payload.orderId === order.id && item.state === 'refused' && isEditableInForm(item),
    );
    if (!refusedItem) {
      if (Object.keys(changes).length > 0) await enqueueChanges(order, changes);
      return;
    }

    const { id, kind, payload } = refusedItem;
    return kind === 'order.create'
      ? outbox.replace(id, kind, { ...payload, fields: { ...payload.fields, ...changes } })
      : outbox.replace(id, kind, { ...payload, changes: { ...payload.changes, ...changes } });
  }

  return {
    editOrder,
    createOrder: (orderId: string, fields: OrderFields) =>
      outbox.enqueue('order.create', { orderId, fields }),
    changeStatus: (order: Order, status: OrderStatus) => enqueueChanges(order, { status }),
    setProgressPct: (order: Order, progressPct: number) => enqueueChanges(order, { progressPct }),
  };
}
