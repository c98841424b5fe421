import { FIRST_RETRY_DELAY_MS, PULL_INTERVAL_MS } from '@/constants/sync';

export type Mutex = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in call order. */
export function createMutex(): Mutex {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/** Wraps `task` so that it never runs twice at once. All calls during a run share one further run. */
export function coalesceRuns<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const runExclusive = createMutex();
  let queuedRun: Promise<Result> | null = null;
  return () => {
    queuedRun ??= runExclusive(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}

/** Returns 1 s after the first failure and doubles with each further one, up to the pull interval. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), PULL_INTERVAL_MS);
}
