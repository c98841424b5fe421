import { randomUUID } from 'node:crypto';

import { createRepairChange, findRepair } from '@/domain/timeEdits';
import { findDependentItems } from '@/services/outbox/queues';
import { repairTimeItem } from '@/services/outbox/repairTimeItem';

import { getCachedTimeEntries, getPendingTimeChanges } from '../phone/screens';
import type { OperationContext, Operations } from './operation';
import { drawInput } from './time';

function pickFailedItem({ random, user }: OperationContext) {
  const { items } = user.outbox.store.getState();
  return random.pickItem(items.filter(({ state }) => state === 'refused' || state === 'notice'));
}

/** The actions of the Sync screen. */
export const failedItemOperations: Operations = {
  retryItem: {
    weight: 4,
    async run(context) {
      const item = pickFailedItem(context);
      if (item?.state !== 'refused') return false;
      await context.user.outbox.retry(item.id);
    },
  },
  discardItem: {
    weight: 15,
    async run(context) {
      const { outbox } = context.user;
      const item = pickFailedItem(context);
      if (!item) return false;
      const dependentItems = findDependentItems(outbox.store.getState().items, item);
      context.ledger.markDiscarded([item, ...dependentItems].map(({ id }) => id));
      await outbox.discard(item.id);
    },
  },
  repairTimeItem: {
    weight: 30,
    async run(context) {
      const { user, weeks, ledger } = context;
      const item = pickFailedItem(context);
      if (item?.kind !== 'time.change') return false;
      const cachedEntries = getCachedTimeEntries(user, weeks);
      const repair = findRepair(item.id, cachedEntries, getPendingTimeChanges(user));
      const input = repair && drawInput(context, repair.entry.id);
      if (!repair || !input) return false;

      const options = { isMissing: item.errorCode === 'not_found', spareId: randomUUID() };
      const change = createRepairChange(item.payload, repair.entry, input, options);
      ledger.markDiscarded(repair.supersededItemIds);
      await repairTimeItem(user.outbox, repair, change);
    },
  },
};
