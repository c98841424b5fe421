import { setMaxListeners } from 'node:events';
import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { rootDirectory } from '@/scripts/lib/paths';
import type { LogWriter } from '@/scripts/lib/processes';

/** Rejects on Ctrl-C, so that the caller's clean-up runs. */
export function rejectOnInterrupt(task: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.on(signal, () => reject(new Error(`Interrupted by ${signal}.`)));
    }
    task.then(resolve, reject);
  });
}

/** Runs `main` with a log in test-results/. Exits explicitly, since crashed apps leave timers. */
export async function runCheck(name: string, main: (writeLog: LogWriter) => Promise<void>) {
  const logPath = path.join(rootDirectory, 'test-results', `${name}.log`);
  mkdirSync(path.dirname(logPath), { recursive: true });
  writeFileSync(logPath, '');
  // Each request of a pull listens to its session's abort signal, which Node reports as a leak.
  setMaxListeners(0);
  // Without this, an unhandled rejection in the app would end the run before its clean-up.
  process.on('unhandledRejection', (error) => {
    console.error('Unhandled rejection:', error);
    process.exitCode = 1;
  });

  try {
    await main((processName, line) => appendFileSync(logPath, `${processName}: ${line}\n`));
  } catch (error) {
    console.error(error, `\nThe servers' output is in ${logPath}.`);
    process.exitCode = 1;
  }
  process.exit();
}
