// The fault simulation: `npm run simulate -- --seed 1 --operations 10000`. See docs/reliability.md.
import { parseArgs } from 'node:util';

import { getDatabaseUrl } from '@/scripts/lib/database';
import { waitForPort } from '@/scripts/lib/ports';
import { type LogWriter, startProcess } from '@/scripts/lib/processes';
import { createApiCommand, createErpKey, getApiUrl, migrateDatabase } from '@/scripts/lib/server';
import {
  createTemporaryInstallation,
  removeInstallation,
} from '@/scripts/lib/temporaryInstallation';

import type { ServerAccess } from './company';
import { Counters } from './counters';
import { rejectOnInterrupt, runCheck } from './runCheck';
import { runScenario, type ScenarioOptions } from './scenario';

/** Each scenario has its own seed and users, so that a failed one can be repeated alone. */
const OPERATIONS_PER_SCENARIO = 200;
const PARALLEL_SCENARIO_COUNT = 6;
/** Each worker opens up to 16 connections, and PostgreSQL allows 100 by default. */
const API_WORKER_COUNT = 2;

function parseCount(name: string, text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) {
    throw new Error(`--${name} must be an integer from 1 to 999999999, but is "${text}".`);
  }
  return Number(text);
}

function planScenarios(firstSeed: number, totalCount: number): ScenarioOptions[] {
  return Array.from({ length: Math.ceil(totalCount / OPERATIONS_PER_SCENARIO) }, (_, index) => ({
    seed: firstSeed + index,
    operationCount: Math.min(OPERATIONS_PER_SCENARIO, totalCount - index * OPERATIONS_PER_SCENARIO),
  }));
}

async function runScenarios(server: ServerAccess, scenarios: ScenarioOptions[]): Promise<void> {
  const counters = new Counters();
  const queue = [...scenarios];
  let failureCount = 0;

  async function runQueuedScenarios(): Promise<void> {
    for (let scenario = queue.shift(); scenario; scenario = queue.shift()) {
      const label = `--seed ${scenario.seed} --operations ${scenario.operationCount}`;
      try {
        await runScenario(server, scenario, counters);
        console.log(`${label}: passed`);
      } catch (error) {
        failureCount += 1;
        queue.length = 0;
        console.error(`${label}: failed\n`, error);
      }
    }
  }

  await Promise.all(Array.from({ length: PARALLEL_SCENARIO_COUNT }, runQueuedScenarios));
  if (failureCount > 0) throw new Error(`Failed scenarios: ${failureCount}.`);
  console.log(`All invariants held in ${scenarios.length} scenarios.\n${counters.format()}`);
}

async function simulate(writeLog: LogWriter): Promise<void> {
  const { values } = parseArgs({
    options: { seed: { type: 'string' }, operations: { type: 'string' } },
  });
  const seed = parseCount('seed', values.seed ?? '1');
  const operationCount = parseCount('operations', values.operations ?? '600');

  const installation = await createTemporaryInstallation();
  const api = startProcess(
    'api',
    createApiCommand(installation, { workerCount: API_WORKER_COUNT }),
    writeLog,
  );
  try {
    await migrateDatabase(installation);
    const server: ServerAccess = {
      apiUrls: [getApiUrl(installation)],
      erpKey: await createErpKey(installation, 'simulation'),
      jwtSecret: installation.jwtSecret,
      databaseUrl: getDatabaseUrl(installation.databaseName),
    };
    await waitForPort(installation.apiPort, api);
    await rejectOnInterrupt(runScenarios(server, planScenarios(seed, operationCount)));
  } finally {
    await api.stop();
    await removeInstallation(installation);
  }
}

void runCheck('simulation', simulate);
