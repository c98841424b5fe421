import { CancelledError } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { PULL_INTERVAL_MS } from '@/constants/sync';
import { coalesceRuns, getBackoffDelayMs } from '@/services/concurrency';
import type { UserContext } from '@/services/context';
import { getErrorCode } from '@/services/errors';
import { createProcessor } from '@/services/outbox/processor';
import type { ErrorCode } from '@/types/models';

import { pull } from './pull';

export interface Sync {
  /** `errorCode` is why the latest pull failed, or null. */
  store: StoreApi<{ errorCode: ErrorCode | null }>;
  /** Sends the outbox, then pulls, then schedules the next run. Never rejects. */
  run(): Promise<void>;
  /** Like `run`, without the pull. */
  push(): Promise<void>;
  /** Like `run`, and refetches everything. For pull to refresh. */
  refresh(): Promise<void>;
  /** Resolves when the outbox processor is idle. Call it after aborting the context's signal. */
  stop(): Promise<void>;
}

interface Listeners {
  onUploadError(): void;
  onPulled(): void;
}

export function createSync(context: UserContext, { onUploadError, onPulled }: Listeners): Sync {
  const { connectivity, signal } = context;
  const store = createStore<{ errorCode: ErrorCode | null }>(() => ({ errorCode: null }));
  let isFullPullForced = false;
  let retryCount = 0;
  let nextRunTimer: ReturnType<typeof setTimeout> | undefined;

  // The two steps are coalesced separately, so that a slow pull never delays a new item.
  const pushOutbox = createProcessor(context, onUploadError);
  const pullChanges = coalesceRuns(async () => {
    if (signal.aborted || !connectivity.getState().hasNetwork) return true;
    const isForced = isFullPullForced;
    isFullPullForced = false;
    try {
      await pull(context, isForced);
      store.setState({ errorCode: null });
      onPulled();
      return true;
    } catch (error) {
      isFullPullForced ||= isForced;
      // A write cancels the reads that it outdates. The pull is then incomplete, but has not failed.
      if (!(error instanceof CancelledError)) store.setState({ errorCode: getErrorCode(error) });
      return false;
    }
  });

  function scheduleNextRun(hasSucceeded: boolean): void {
    clearTimeout(nextRunTimer);
    if (signal.aborted) return;
    if (hasSucceeded) retryCount = 0;
    nextRunTimer = hasSucceeded
      ? setTimeout(run, PULL_INTERVAL_MS)
      : setTimeout(retryRun, getBackoffDelayMs(retryCount + 1));
  }

  /** Only these runs lengthen the delay: ten taps during an outage are not ten retries. */
  function retryRun(): Promise<void> {
    retryCount += 1;
    return run();
  }

  async function run(): Promise<void> {
    const hasPushed = await pushOutbox();
    const hasPulled = await pullChanges();
    scheduleNextRun(hasPushed && hasPulled);
  }

  return {
    store,
    run,
    async push() {
      if (!(await pushOutbox())) scheduleNextRun(false);
    },
    refresh() {
      isFullPullForced = true;
      return run();
    },
    async stop() {
      clearTimeout(nextRunTimer);
      await pushOutbox();
    },
  };
}
