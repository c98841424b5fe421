import { getStatusAfterWork } from '@/domain/orderStatus';
import {
  applyPendingProgress,
  getRecordSyncState,
  type Author,
  type ProgressItem,
} from '@/domain/pendingProgress';
import { addDoneQuantities, applyComputedPct, applyProgressTotals } from '@/domain/progressPct';
import type { Order } from '@/types/models';
import type { LocalOrder, ProgressEntry } from '@/types/orders';
import type { OutboxItem } from '@/types/outbox';

export const ORDER_ITEM_KINDS = ['order.create', 'order.update'] as const;

export type OrderItem = OutboxItem<(typeof ORDER_ITEM_KINDS)[number]>;

export interface PendingWork {
  author: Author;
  orderItems: readonly OrderItem[];
  progressItems: readonly ProgressItem[];
  /** The cached entries of the orders in `progressItems`; undefined if never loaded. */
  progressByOrderId: Record<string, readonly ProgressEntry[] | undefined>;
  orderIdsWithTime: ReadonlySet<string>;
}

/** The server gives every new order this rev. */
const INITIAL_REV = '1';

function createPendingOrder(item: OutboxItem<'order.create'>, author: Author): LocalOrder {
  return {
    ...item.payload.fields,
    id: item.payload.orderId,
    number: '',
    status: 'open',
    progressPct: 0,
    doneVolumeM3: 0,
    doneAreaHa: 0,
    boundary: null,
    source: 'field',
    createdBy: author.id,
    updatedAt: item.createdAt,
    rev: INITIAL_REV,
    syncState: getRecordSyncState(item),
  };
}

function applyProgressItems(order: LocalOrder, work: PendingWork): LocalOrder {
  const items = work.progressItems.filter((item) => item.payload.orderId === order.id);
  if (items.length === 0) return order;

  const cachedEntries = work.progressByOrderId[order.id];
  const entries = applyPendingProgress(cachedEntries ?? [], items, work.author);
  const startedOrder = { ...order, status: getStatusAfterWork(order.status) };
  // Summing the entries, unlike adding to the server's sum, cannot count an entry twice.
  if (cachedEntries) return applyProgressTotals(startedOrder, entries);
  return entries
    .filter((entry) => entry.voidedAt === null)
    .reduce<LocalOrder>(addDoneQuantities, startedOrder);
}

function applyTimeItems(order: LocalOrder, work: PendingWork): LocalOrder {
  if (order.status !== 'open' || !work.orderIdsWithTime.has(order.id)) return order;
  return { ...order, status: getStatusAfterWork(order.status), isStartedByUnsentTime: true };
}

/** Applies the unsent work to the cached `orders`. An unaffected order keeps its identity. */
export function applyPendingWork(orders: readonly Order[], work: PendingWork): LocalOrder[] {
  const ordersById = new Map<string, LocalOrder>(orders.map((order) => [order.id, order]));

  for (const item of work.orderItems) {
    const { orderId } = item.payload;
    const order = ordersById.get(orderId);
    if (item.kind === 'order.create' && !order) {
      ordersById.set(orderId, createPendingOrder(item, work.author));
    } else if (item.kind === 'order.update' && order) {
      const syncState = getRecordSyncState(item, order);
      ordersById.set(orderId, applyComputedPct({ ...order, ...item.payload.changes, syncState }));
    }
  }

  return [...ordersById.values()].map((order) =>
    applyTimeItems(applyProgressItems(order, work), work),
  );
}
