import { coalesceRuns } from '@/services/concurrency';
import type { UserContext } from '@/services/context';
import { AppError, getErrorCode } from '@/services/errors';
import type { ErrorCode } from '@/types/models';
import type { OutboxItem, OutboxItemState } from '@/types/outbox';

import { getItemTraits, sendItem } from './handlers';

/** Refusals that mean another change came first. There is nothing for the user to repair. */
const CONFLICT_CODES: ErrorCode[] = ['stale_rev', 'timer_already_stopped'];

function getFailureState(error: unknown): OutboxItemState {
  if (!(error instanceof AppError && error.isRefusal)) return 'unconfirmed';
  return CONFLICT_CODES.includes(error.code) ? 'notice' : 'refused';
}

/**
 * Returns the function that sends the outbox, one item at a time and never twice at once.
 * It resolves to false when an item needs another attempt.
 */
export function createProcessor(
  context: UserContext,
  onUploadError: () => void,
): () => Promise<boolean> {
  const { outbox, connectivity, signal } = context;
  const reportedUploadIds = new Set<string>();

  function reportUploadErrorOnce(item: OutboxItem): void {
    if (getItemTraits(item).filePaths.length === 0 || reportedUploadIds.has(item.id)) return;
    reportedUploadIds.add(item.id);
    onUploadError();
  }

  async function recordFailure(item: OutboxItem, error: unknown): Promise<void> {
    const errorCode = getErrorCode(error);
    // Having no signal is the normal case in the forest, so it does not mark the item.
    if (errorCode === 'no_connection') return;
    const state = getFailureState(error);
    await outbox.updateItems((stored) =>
      stored.id === item.id ? { ...stored, state, errorCode } : stored,
    );
  }

  return coalesceRuns(async () => {
    const deferredIds = new Set<string>();

    while (!signal.aborted && connectivity.getState().hasNetwork) {
      const item = outbox.listQueueHeads().find(({ id }) => !deferredIds.has(id));
      if (!item) break;
      const wasServerReachable = connectivity.getState().isServerReachable;
      try {
        await sendItem(item, context);
        await outbox.remove(item.id);
      } catch (error) {
        if (signal.aborted) break;
        if (getFailureState(error) === 'unconfirmed') {
          deferredIds.add(item.id);
          // While the badge says Offline, a failed upload is expected.
          if (wasServerReachable) reportUploadErrorOnce(item);
        }
        // If the failure cannot be stored, the item still counts as waiting and would loop.
        await recordFailure(item, error).catch(() => deferredIds.add(item.id));
      }
    }
    return deferredIds.size === 0;
  });
}
