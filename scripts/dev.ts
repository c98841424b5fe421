// Starts everything that development needs, and stops it on Ctrl-C or when one part exits.
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { loadDemoData } from '@/dev/demo/loadDemoData';
import { DEMO_PASSWORD, DEMO_USERS } from '@/dev/demo/people';
import { createDevInstallation, DEV_PORTS } from '@/dev/installation';

import { createDatabase, dropDatabase, hasDatabase } from './lib/database';
import { buildPreviewFiles, createExpoCommand } from './lib/expo';
import { devDirectory, rootDirectory } from './lib/paths';
import { isPortOpen, waitForPort } from './lib/ports';
import { requireServerPrerequisites } from './lib/prerequisites';
import { type Command, type RunningProcess, startProcess, stopProcesses } from './lib/processes';
import { runScript } from './lib/runScript';
import {
  createApiCommand,
  createBeatCommand,
  createErpKey,
  createMailSinkCommand,
  createWorkerCommand,
  getApiUrl,
  type Installation,
  migrateDatabase,
} from './lib/server';

/** uvicorn logs every request and socket connection, which would bury mails and errors. */
const ROUTINE_LOG_PATTERN = /^INFO: /;

const processes: RunningProcess[] = [];
let isStopping = false;

function startService(name: string, command: Command): RunningProcess {
  const service = startProcess(name, command, (_, line) => {
    if (!isStopping && !ROUTINE_LOG_PATTERN.test(line)) console.log(`${name.padEnd(7)} | ${line}`);
  });
  processes.push(service);
  return service;
}

async function stopServices(): Promise<void> {
  isStopping = true;
  await stopProcesses(processes);
}

async function requireFreePorts(): Promise<void> {
  for (const [variable, port] of Object.entries(DEV_PORTS)) {
    if (await isPortOpen(port)) {
      throw new Error(`Port ${port} is in use: stop the program that uses it, or set ${variable}.`);
    }
  }
}

/** Written after the demo data, so its absence also marks an interrupted load. */
function getErpKeyPath({ dataDirectory }: Installation): string {
  return path.join(dataDirectory, 'erp-key');
}

async function resetInstallation({ databaseName, dataDirectory }: Installation): Promise<void> {
  await dropDatabase(databaseName);
  await createDatabase(databaseName);
  await rm(dataDirectory, { recursive: true, force: true });
  await mkdir(dataDirectory, { recursive: true });
}

async function startServer(installation: Installation, shouldReset: boolean): Promise<void> {
  const erpKeyPath = getErpKeyPath(installation);
  const needsDemoData =
    shouldReset || !existsSync(erpKeyPath) || !(await hasDatabase(installation.databaseName));
  if (needsDemoData) await resetInstallation(installation);
  await migrateDatabase(installation);

  // A phone reaches the API over the local network.
  const api = startService('api', createApiCommand(installation, { host: '0.0.0.0' }));
  startService('worker', createWorkerCommand(installation));
  startService('beat', createBeatCommand(installation));
  startService('mail', createMailSinkCommand(installation));
  await waitForPort(installation.apiPort, api);

  if (needsDemoData) {
    console.log('Loading the demo data...');
    const erpKey = await createErpKey(installation, 'development');
    await loadDemoData(installation, erpKey);
    await writeFile(erpKeyPath, erpKey);
  }
}

async function startBundlers(apiUrl: string): Promise<void> {
  const { METRO_PORT, PREVIEW_PORT } = DEV_PORTS;
  const metro = startService(
    'metro',
    createExpoCommand(rootDirectory, ['start', '--dev-client', '--port', String(METRO_PORT)]),
  );
  await buildPreviewFiles();
  const preview = startService(
    'preview',
    createExpoCommand(devDirectory, ['start', '--port', String(PREVIEW_PORT)], {
      EXPO_PUBLIC_API_URL: apiUrl,
    }),
  );
  await waitForPort(METRO_PORT, metro);
  await waitForPort(PREVIEW_PORT, preview);
}

function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

function printSummary(installation: Installation): void {
  const logins = Object.values(DEMO_USERS).map(
    ({ email, summary }) => `  ${email.padEnd(20)}${summary}`,
  );
  console.log(`
Waldtakt is running. Ctrl-C stops it.

  Browser preview     http://localhost:${DEV_PORTS.PREVIEW_PORT}/phone.html
  Metro, for a phone  http://${findNetworkAddress()}:${DEV_PORTS.METRO_PORT}
  API                 ${getApiUrl(installation)}
  ERP key             ${path.relative(rootDirectory, getErpKeyPath(installation))}

Demo logins, all with the password ${DEMO_PASSWORD}

${logins.join('\n')}
`);
}

runScript(async () => {
  const { values } = parseArgs({ options: { reset: { type: 'boolean', default: false } } });
  await requireServerPrerequisites();
  await requireFreePorts();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => stopServices().then(() => process.exit()));
  }

  const installation = createDevInstallation();
  try {
    await startServer(installation, values.reset);
    await startBundlers(getApiUrl(installation));
    printSummary(installation);
    const exitedName = await Promise.race(
      processes.map(({ name, exited }) => exited.then(() => name)),
    );
    if (!isStopping) throw new Error(`${exitedName} exited, so the other processes were stopped.`);
  } finally {
    await stopServices();
  }
});
