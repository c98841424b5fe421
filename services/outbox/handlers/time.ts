import { getBookedOrderId } from '@/domain/timeChanges';
import { getSavedEntry } from '@/domain/timeEdits';
import { sendTimeChange } from '@/services/api/timeEntries';
import type { UserContext } from '@/services/context';
import { getErrorCode } from '@/services/errors';
import type { OutboxHandlers } from '@/services/outbox/handler';
import { cacheOrderStart } from '@/services/queries/orderUpdates';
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
      if (orderId) await cacheOrderStart(context, orderId);
    },
  },
};
