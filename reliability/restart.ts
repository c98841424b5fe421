// The restart test: `npm run test:restart`. See docs/reliability.md.
import { setTimeout as sleep } from 'node:timers/promises';

import { isOnline } from '@/services/connectivity';
import type { Message } from '@/types/chat';

import { type Company, createCompany, stopPhones } from './company';
import { Counters } from './counters';
import { assertNoViolations, assertPhonesAgreeWithServer } from './invariants';
import { findDeliveryViolations } from './invariants/delivery';
import { runUserOperation } from './operations/userOperations';
import type { Phone } from './phone/phone';
import { rejectOnInterrupt, runCheck } from './runCheck';
import type { KillableServer } from './servers/killableServer';
import { type PrivateServers, runWithPrivateServers } from './servers/privateServers';
import { waitUntil } from './waitUntil';

const SEED = 1;
const OPERATIONS_PER_PHASE = 40;
const OPERATION_INTERVAL_MS = 25;
const PROBE_INTERVAL_MS = 500;

async function generateLoad(company: Company): Promise<void> {
  for (let index = 0; index < OPERATIONS_PER_PHASE; index += 1) {
    await runUserOperation(company, company.random.pickItem(company.phones)!);
    await sleep(OPERATION_INTERVAL_MS);
  }
}

function hasRecovered({ user, name, isOutboxDrained }: Phone): boolean {
  if (!user) throw new Error(`${name} was signed out by the outage`);
  const hasPulled = user.sync.store.getState().errorCode === null;
  return isOutboxDrained && hasPulled && isOnline(user.connectivity.getState());
}

/**
 * Sends messages to the team until each phone has received one as an event. The phones use two API
 * processes, so this needs Redis, and the server subscribes to it again only after a backoff.
 */
async function waitForLiveEvents({ phones, office }: Company, sender: Phone): Promise<void> {
  const text = crypto.randomUUID();
  const waitingPhones = new Set(phones);
  for (const phone of phones) {
    phone.user?.realtime.subscribe('message:new', (message: Message) => {
      if (message.text === text) waitingPhones.delete(phone);
    });
  }

  const { id: conversationId, name: conversationTitle } = office.team;
  const payload = { conversationId, conversationTitle, orderId: null, text, photo: null };
  await waitUntil(`each phone receives an event from ${sender.name}`, async () => {
    await sender.user?.outbox.enqueue('chat.send', payload);
    await sleep(PROBE_INTERVAL_MS);
    return waitingPhones.size === 0;
  });
}

/** Nothing touches the phones between the end of the outage and their recovery. */
async function runOutage(company: Company, servers: KillableServer[]): Promise<void> {
  process.stdout.write(`Restart of ${servers.map(({ name }) => name).join(', ')}: `);
  await generateLoad(company);
  await Promise.all([...servers.map((server) => server.kill()), generateLoad(company)]);
  await Promise.all(servers.map((server) => server.start()));

  await waitUntil('each phone recovers', () => company.phones.every(hasRecovered));
  const sendersByApi = new Map(company.phones.map((phone) => [phone.link.apiUrl, phone]));
  await Promise.all([...sendersByApi.values()].map((phone) => waitForLiveEvents(company, phone)));
  console.log('recovered');
}

async function testRestarts({ access, postgres, redis, apis }: PrivateServers): Promise<void> {
  const counters = new Counters();
  const company = await createCompany(access, SEED, counters);
  try {
    for (const servers of [[postgres], [redis], apis, [postgres, redis, ...apis]]) {
      await runOutage(company, servers);
    }
    await waitUntil('each outbox is drained', () => company.phones.every(hasRecovered));
    await assertPhonesAgreeWithServer(company);
    assertNoViolations([...company.violations, ...(await findDeliveryViolations(company))]);
    console.log(`No acknowledged write was lost.\n${counters.format()}`);
  } finally {
    stopPhones(company);
  }
}

void runCheck('restart', (writeLog) =>
  runWithPrivateServers(writeLog, (servers) => rejectOnInterrupt(testRestarts(servers))),
);
