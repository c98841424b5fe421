import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
/** Detects a hang. It is three times the app's longest retry delay, and measures no speed. */
const TIMEOUT_MS = 180_000;

export async function waitUntil(
  description: string,
  isSatisfied: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) throw new Error(`Timeout after ${TIMEOUT_MS} ms: ${description}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
