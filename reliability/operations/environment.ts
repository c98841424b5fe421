import type { TestUser } from '@/e2e/support/office';
import type { Schemas } from '@/scripts/lib/apiClient';
import { runQuery } from '@/scripts/lib/database';
import { AppError } from '@/services/errors';

import type { Company } from '../company';
import type { Phone } from '../phone/phone';
import type { Operations } from './operation';

type Context = Company & { phone: Phone };

const MAX_BOUNDARIES_BEFORE_CRASH = 60;

/** A failed sign-in leaves the phone signed out, as it does for a user. */
export function attemptSignIn(phone: Phone, account: TestUser): Promise<void> {
  return phone.runAction(() =>
    phone.signIn(account).catch((error: unknown) => {
      if (!(error instanceof AppError)) throw error;
    }),
  );
}

export async function activateUsers({ office, users }: Company): Promise<void> {
  const records = users.map(({ personnelNumber }) => ({ personnelNumber, active: true }));
  await office.put('/erp/users', records);
}

/** What happens to a phone, and what the office does meanwhile. */
export const environmentOperations: Operations<Context> = {
  scheduleCrash: {
    weight: 20,
    run: async ({ phone, random }) =>
      phone.appProcess.scheduleCrash(random.drawInteger(1, MAX_BOUNDARIES_BEFORE_CRASH)),
  },
  changeSignalQuality: {
    weight: 20,
    async run({ phone: { link }, random }) {
      link.removeFaults();
      link.faultProbability = random.pickItem([0, 0.1, 0.25, 0.5])!;
    },
  },
  goOffline: {
    weight: 4,
    run: async ({ phone }) => phone.link.network.setState({ hasNetwork: false }),
  },
  enterCaptivePortal: {
    weight: 4,
    async run({ phone }) {
      phone.link.isBehindCaptivePortal = true;
    },
  },
  dropSocket: { weight: 3, run: async ({ phone }) => phone.link.closeSocket('drop') },
  enterForeground: { weight: 6, run: async ({ phone }) => phone.enterForeground() },
  expireAccessToken: {
    weight: 6,
    async run({ phone }) {
      phone.link.isAccessTokenExpired = true;
      phone.link.closeSocket('refusal');
    },
  },
  expireSessions: {
    weight: 1,
    async run({ server, phone }) {
      const sql = 'UPDATE login_sessions SET expires_at = now() WHERE user_id = $1';
      await runQuery(server.databaseUrl, sql, [phone.accounts[0]?.id]);
    },
  },
  switchUser: {
    weight: 12,
    async run({ phone }) {
      const account = phone.accounts.find(({ id }) => id !== phone.user?.userId);
      return account ? attemptSignIn(phone, account) : false;
    },
  },
  deactivateUser: {
    weight: 2,
    async run({ office, random, users }) {
      await office.updateUser(random.pickItem(users)!, { active: false });
    },
  },
  reassignOrder: {
    weight: 6,
    async run({ office, random, users, orderNumbers }) {
      const number = random.pickItem(orderNumbers)!;
      await office.updateOrder({ number }, { assignees: random.pickSubset(users) });
    },
  },
  reviewEntries: {
    weight: 8,
    async run({ office, random, users }) {
      const personnelNumbers = users.map((user) => user.personnelNumber);
      const path = '/erp/time-entries';
      const entries = await office.get<Schemas['ErpTimeEntry'][]>(`${path}?status=submitted`);
      const entryIds = random
        .pickSubset(entries.filter((entry) => personnelNumbers.includes(entry.personnelNumber)))
        .map((entry) => entry.id);
      if (entryIds.length === 0) return false;
      if (random.drawBoolean(0.3)) await office.post(`${path}/approve`, { entryIds });
      else await office.post(`${path}/return`, { entryIds, comment: 'Check the break' });
    },
  },
};
