import { appendFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { rootDirectory } from '@/scripts/lib/paths';
import { waitForPort } from '@/scripts/lib/ports';
import { type RunningProcess, startProcess, stopProcesses } from '@/scripts/lib/processes';
import {
  createApiCommand,
  createErpKey,
  createMailSinkCommand,
  createWorkerCommand,
  getApiUrl,
  type Installation,
  migrateDatabase,
} from '@/scripts/lib/server';
import {
  createTemporaryInstallation,
  removeInstallation,
} from '@/scripts/lib/temporaryInstallation';

import { exportPreview, PREVIEW_ORIGIN } from './preview';

export type TestEnvironment = {
  installation: Installation;
  apiUrl: string;
  erpKey: string;
  previewDirectory: string;
};

const logPath = path.join(rootDirectory, 'test-results/server.log');

function writeServerLog(processName: string, line: string): void {
  mkdirSync(path.dirname(logPath), { recursive: true });
  appendFileSync(logPath, `${processName}: ${line}\n`);
}

/** Returns what `startTestEnvironment` passed to Playwright's worker processes. */
export function getTestEnvironment(): TestEnvironment {
  const json = process.env.WALDTAKT_TEST_ENVIRONMENT;
  if (!json) throw new Error('WALDTAKT_TEST_ENVIRONMENT is not set: the global setup did not run.');
  return JSON.parse(json);
}

/** Starts a server of its own, exports the preview, and returns the function that removes both. */
export async function startTestEnvironment(
  loadData?: (environment: TestEnvironment) => Promise<void>,
): Promise<() => Promise<void>> {
  const installation = await createTemporaryInstallation([PREVIEW_ORIGIN]);
  const apiUrl = getApiUrl(installation);
  const previewDirectory = path.join(installation.dataDirectory, 'preview');
  const processes: RunningProcess[] = [];

  async function startServer(): Promise<void> {
    await migrateDatabase(installation);
    const api = startProcess('api', createApiCommand(installation), writeServerLog);
    const mailSink = startProcess('mail', createMailSinkCommand(installation), writeServerLog);
    processes.push(
      api,
      mailSink,
      startProcess('worker', createWorkerCommand(installation), writeServerLog),
    );
    const erpKey = await createErpKey(installation, 'tests');
    await waitForPort(installation.apiPort, api);
    await waitForPort(installation.smtpPort, mailSink);

    const environment = { installation, apiUrl, erpKey, previewDirectory };
    await loadData?.(environment);
    process.env.WALDTAKT_TEST_ENVIRONMENT = JSON.stringify(environment);
  }

  async function stopTestEnvironment(): Promise<void> {
    await stopProcesses(processes);
    await removeInstallation(installation);
  }

  const results = await Promise.allSettled([
    startServer(),
    exportPreview(previewDirectory, apiUrl),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    await stopTestEnvironment();
    throw new Error(`The test environment did not start; see ${logPath}.`, {
      cause: failure.reason,
    });
  }
  return stopTestEnvironment;
}
