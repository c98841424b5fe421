import { type Company, createCompany, type ServerAccess, stopPhones } from './company';
import type { Counters } from './counters';
import { assertNoViolations, assertPhonesAgreeWithServer } from './invariants';
import { findDeliveryViolations } from './invariants/delivery';
import { activateUsers, attemptSignIn, environmentOperations } from './operations/environment';
import { runRandomOperation } from './operations/operation';
import { runUserOperation } from './operations/userOperations';
import type { Phone } from './phone/phone';
import { waitUntil } from './waitUntil';

export type ScenarioOptions = { seed: number; operationCount: number };

const INITIAL_FAULT_PROBABILITY = 0.25;
/** A later change to the same records would repair a wrong cache before the scenario's end. */
const CHECKPOINT_PROBABILITY = 0.005;

async function restartIfCrashed({ counters }: Company, phone: Phone): Promise<void> {
  if (!phone.appProcess.hasCrashed) return;
  counters.increment('fault crash');
  await phone.restart();
}

async function runOperation(company: Company): Promise<void> {
  const { random, counters } = company;
  const phone = random.pickItem(company.phones)!;
  await restartIfCrashed(company, phone);

  if (random.drawBoolean(0.25)) {
    const name = await runRandomOperation(environmentOperations, { ...company, phone });
    counters.increment(`environment ${name}`);
  } else if (phone.user) {
    await runUserOperation(company, phone);
  } else {
    if (random.drawBoolean(0.5)) await activateUsers(company);
    if (random.drawBoolean(0.5)) phone.link.removeFaults();
    await attemptSignIn(phone, random.pickItem(phone.accounts)!);
    counters.increment('user signIn');
  }
  // Otherwise the sync overlaps the following operations.
  if (random.drawBoolean(0.1)) await phone.waitFor(phone.user?.sync.run());
}

/** Keeps the running app and its cache, unless the server has ended the session. */
async function drainOutbox(phone: Phone, account = phone.accounts[0]!): Promise<void> {
  await waitUntil(`${phone.name} has sent its outbox`, async () => {
    if (!phone.user) await phone.signIn(account);
    phone.enterForeground();
    const { user } = phone;
    await user?.sync.run();
    const hasPulled = user?.sync.store.getState().errorCode === null;
    return hasPulled && phone.user === user && phone.isOutboxDrained;
  });
}

async function removeAllFaults(company: Company): Promise<void> {
  await activateUsers(company);
  for (const phone of company.phones) {
    phone.appProcess.scheduleCrash(Infinity);
    phone.link.removeFaults();
    // A late 403 `inactive` would sign the user out during the checks.
    await phone.link.waitForRunningRequests();
    await restartIfCrashed(company, phone);
  }
}

async function runCheckpoint(company: Company): Promise<void> {
  await removeAllFaults(company);
  await Promise.all(company.phones.map((phone) => drainOutbox(phone)));
  await assertPhonesAgreeWithServer(company);
  company.counters.increment('checkpoint');
}

function injectFaults({ phones }: Company): void {
  for (const { link } of phones) link.faultProbability = INITIAL_FAULT_PROBABILITY;
}

/** Items that a user left on a shared phone go out when that user signs in again. */
async function drainOtherAccounts(phone: Phone): Promise<void> {
  const currentUserId = phone.user?.userId;
  for (const account of phone.accounts.filter(({ id }) => id !== currentUserId)) {
    await phone.session.signOut();
    await drainOutbox(phone, account);
  }
}

/** Runs random operations under faults in a new company, then removes the faults and checks it. */
export async function runScenario(
  server: ServerAccess,
  { seed, operationCount }: ScenarioOptions,
  counters: Counters,
): Promise<void> {
  const company = await createCompany(server, seed, counters);
  try {
    injectFaults(company);
    for (let index = 0; index < operationCount; index += 1) {
      await runOperation(company);
      assertNoViolations(company.violations);
      if (company.random.drawBoolean(CHECKPOINT_PROBABILITY)) {
        await runCheckpoint(company);
        injectFaults(company);
      }
    }

    await runCheckpoint(company);
    await Promise.all(company.phones.map(drainOtherAccounts));
    assertNoViolations([...company.violations, ...(await findDeliveryViolations(company))]);
  } finally {
    stopPhones(company);
  }
}
