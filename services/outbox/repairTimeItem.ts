import type { Repair } from '@/domain/timeEdits';
import type { Outbox } from '@/services/outbox/outbox';
import type { TimeChange } from '@/types/outbox/time';

/**
 * Replaces a refused item and the later edits of its entry with `change`. The item blocks its queue
 * until the last step, and holds all values from the first, so a restart in between loses nothing.
 */
export async function repairTimeItem(
  outbox: Outbox,
  { itemId, supersededItemIds }: Pick<Repair, 'itemId' | 'supersededItemIds'>,
  change: TimeChange,
): Promise<void> {
  await outbox.updateItems((item) =>
    item.id === itemId && item.kind === 'time.change' ? { ...item, payload: change } : item,
  );
  for (const supersededItemId of supersededItemIds) await outbox.remove(supersededItemId);
  await outbox.retry(itemId);
}
