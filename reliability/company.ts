import sharp from 'sharp';

import { addWeeks, getWeek, type Week } from '@/domain/calendar';
import { createOffice, type Office, type TestUser } from '@/e2e/support/office';
import { COMPANY_TIME_ZONE } from '@/scripts/lib/companyTime';
import { runQuery } from '@/scripts/lib/database';

import type { Counters } from './counters';
import { Ledger } from './invariants/ledger';
import { findLiveViolation } from './invariants/liveChecks';
import { Link } from './phone/link';
import { Phone } from './phone/phone';
import { createRandom, type Random } from './random';

export interface ServerAccess {
  /** The phones are distributed over these API processes. */
  apiUrls: [string, ...string[]];
  erpKey: string;
  jwtSecret: string;
  databaseUrl: string;
}

/** One team with its orders and phones. Several companies can share a database. */
export interface Company {
  server: ServerAccess;
  office: Office;
  users: TestUser[];
  orderNumbers: string[];
  machineId: string;
  /** All time is booked in these weeks, which stay cached if a new week begins during a run. */
  weeks: [Week, Week];
  phones: Phone[];
  ledger: Ledger;
  random: Random;
  counters: Counters;
  /** Found between two steps of an app, where an exception would reach the app's code. */
  violations: Set<string>;
}

const PASSWORD = 'Simulation-2027';
/** `PASSWORD` at bcrypt's lowest cost. At the server's cost, sign-ins would dominate a run. */
const PASSWORD_HASH =
  '$bcrypt-sha256$v=2,t=2b,r=4$HgzRYewf1mchL.lwONqew.$lcYrB7TEF9My7219UujwSDK1xU0R1EG';

async function createUserWithFastHash(
  server: ServerAccess,
  office: Office,
  fields: Partial<TestUser>,
) {
  const user = await office.createUser({ ...fields, password: undefined });
  const sql = 'UPDATE users SET password_hash = $1 WHERE id = $2';
  await runQuery(server.databaseUrl, sql, [PASSWORD_HASH, user.id]);
  return { ...user, password: PASSWORD };
}

async function createJpeg(): Promise<Blob> {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } });
  return new Blob([new Uint8Array(await image.jpeg().toBuffer())], { type: 'image/jpeg' });
}

/** Three users on four signed-in phones: the lead has two, and the workers share one of theirs. */
export async function createCompany(
  server: ServerAccess,
  seed: number,
  counters: Counters,
): Promise<Company> {
  const office = await createOffice({ apiUrl: server.apiUrls[0], erpKey: server.erpKey });
  const createUser = (fields: Partial<TestUser>) => createUserWithFastHash(server, office, fields);
  const users = await Promise.all([
    createUser({ displayName: 'Lead', role: 'lead' }),
    createUser({ displayName: 'First worker' }),
    createUser({ displayName: 'Second worker' }),
  ]);
  const [lead, firstWorker, secondWorker] = users;
  const orders = await Promise.all(
    [200, 500, null].map((plannedVolumeM3) =>
      office.createOrder({ assignees: users, plannedVolumeM3 }),
    ),
  );
  const week = getWeek(Date.now(), COMPANY_TIME_ZONE);
  const company: Company = {
    server,
    office,
    users,
    orderNumbers: orders.map((order) => order.number),
    // Every phone lists every machine, so the companies of one database share theirs.
    machineId: (await office.createMachine({ name: 'Harvester' })).id,
    weeks: [week, addWeeks(week, 1)],
    phones: [],
    ledger: new Ledger(),
    random: createRandom(`${seed}`),
    counters,
    violations: new Set(),
  };

  function checkPhone(phone: Phone): void {
    const violation = findLiveViolation(company, phone);
    if (violation) company.violations.add(`${phone.name}: ${violation}`);
  }

  const jpeg = await createJpeg();
  const accountsByPhone = {
    leadPhone: [lead],
    leadTablet: [lead],
    workerPhone: [firstWorker],
    sharedPhone: [secondWorker, firstWorker],
  };
  company.phones = Object.entries(accountsByPhone).map(([name, accounts], index) => {
    const apiUrl = server.apiUrls[index % server.apiUrls.length]!;
    const link = new Link(apiUrl, server.jwtSecret, createRandom(`${seed}:${name}`), counters);
    return new Phone({ name, accounts, link, ledger: company.ledger, jpeg, onStep: checkPhone });
  });
  await Promise.all(
    company.phones.map(async (phone) => {
      await phone.restart();
      await phone.signIn(phone.accounts[0]!);
      await phone.user?.sync.run();
    }),
  );
  return company;
}

export function stopPhones({ phones }: Company): void {
  phones.forEach((phone) => phone.appProcess.crash());
}
