import { ORDER_ITEM_KINDS, type OrderItem } from '@/domain/pendingOrders';
import { findCachedOrder } from '@/services/queries/orderList';
import type { Order } from '@/types/models';
import type { LocalOrder, OrderChanges, OrderFields, OrderStatus } from '@/types/orders';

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
  const context = useUserServices();
  const { outbox } = context;
  const items = useUnsentItems(ORDER_ITEM_KINDS);

  function enqueueChanges({ id, title, rev }: Order, changes: OrderChanges): Promise<void> {
    return outbox.enqueue('order.update', { orderId: id, orderTitle: title, rev, changes });
  }

  /** `order` can predate a dialog, during which the server may have confirmed an earlier edit. */
  function enqueueAtCurrentRev(order: Order, changes: OrderChanges): Promise<void> {
    return enqueueChanges(
      { ...order, rev: findCachedOrder(context, order.id)?.rev ?? order.rev },
      changes,
    );
  }

  async function applyChanges(order: LocalOrder, changes: OrderChanges): Promise<void> {
    // Time has its own queue and can arrive later, and an open order cannot be paused or finished.
    if (changes.status && order.isStartedByUnsentTime) {
      await enqueueAtCurrentRev(order, { status: 'in_progress' });
    }
    await enqueueAtCurrentRev(order, changes);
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
    applyChanges,
    changeStatus: (order: LocalOrder, status: OrderStatus) => applyChanges(order, { status }),
    setProgressPct: (order: Order, progressPct: number) => applyChanges(order, { progressPct }),
  };
}
