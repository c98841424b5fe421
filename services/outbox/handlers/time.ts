import { getBookedOrderId } from '@/domain/timeChanges';
import { getSavedEntry } from '@/domain/timeEdits';
import { sendTimeChange } from '@/services/api/timeEntries';
import type { UserContext } from '@/services/context';
import { getErrorCode } from '@/services/errors';
import type { OutboxHandlers } from '@/services/outbox/handler';
import { getOrderListQuery } from '@/services/queries/orderList';
import { cacheTimeEntries, getRunningTimerQuery } from '@/services/queries/timeEntries';
import type { TimeChange, TimePayloads } from '@/types/outbox/time';

function getCreatedIds(change: TimeChange): string[] {
  if (change.action === 'create') return [change.entry.id];
  return change.action === 'split' ? [change.machineEntry.id, change.trailingEntryId] : [];
}

function getRequiredIds(change: TimeChange): string[] {
  // The server skips unknown ids in a submission.
  if (change.action === 'submit') return [];
  const { orderId } = getSavedEntry(change) ?? change.entry;
  return change.action === 'create' ? [orderId] : [change.entry.id, orderId];
}

/** Mirrors the server, so that the order does not show as Open again until the next pull. */
function startCachedOrder(context: UserContext, orderId: string): Promise<void> {
  return context.cache.write(getOrderListQuery(context).queryKey, (list) => {
    const openOrder = list?.orders.find(({ id, status }) => id === orderId && status === 'open');
    if (!list || !openOrder) return undefined;
    const startedOrder = { ...openOrder, status: 'in_progress' as const };
    return {
      ...list,
      orders: list.orders.map((order) => (order === openOrder ? startedOrder : order)),
    };
  });
}

function removeCachedTimer(context: UserContext, entryId: string): Promise<void> {
  const { queryKey } = getRunningTimerQuery(context);
  return context.cache.write(queryKey, (timer) => (timer?.id === entryId ? null : undefined));
}

export const timeHandlers: OutboxHandlers<keyof TimePayloads> = {
  'time.change': {
    getQueue: () => 'time',
    getCreatedIds,
    getRequiredIds,
    async send({ id, payload: change }, context) {
      try {
        await cacheTimeEntries(context, await sendTimeChange(context.api, change, id));
      } catch (error) {
        if (getErrorCode(error) === 'timer_already_stopped' && change.action !== 'submit') {
          await removeCachedTimer(context, change.entry.id);
        }
        throw error;
      }
      const orderId = getBookedOrderId(change);
      if (orderId) await startCachedOrder(context, orderId);
    },
  },
};
