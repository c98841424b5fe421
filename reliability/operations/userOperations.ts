import type { Company } from '../company';
import type { Phone } from '../phone/phone';
import { failedItemOperations } from './failedItems';
import { fieldOperations } from './fieldWork';
import { runRandomOperation } from './operation';
import { timeOperations } from './time';

const USER_OPERATIONS = { ...timeOperations, ...fieldOperations, ...failedItemOperations };

/** Does what the signed-in user could do on the screens. A crash can interrupt it. */
export function runUserOperation(company: Company, phone: Phone): Promise<void> {
  return phone.runAction(async () => {
    const { user } = phone;
    if (!user) throw new Error(`${phone.name}: no user is signed in`);
    const name = await runRandomOperation(USER_OPERATIONS, { ...company, phone, user });
    company.counters.increment(`user ${name}`);
  });
}
