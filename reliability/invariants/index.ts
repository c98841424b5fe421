import type { Company } from '../company';
import { findDisagreements } from './agreement';

/** A pull that an event or a write interrupts is completed by the next one. Drift is not. */
const PULL_COUNT = 2;

export function assertNoViolations(violations: Iterable<string>): void {
  const lines = [...violations];
  if (lines.length > 0) throw new Error(lines.slice(0, 10).join('\n'));
}

/** Uses ordinary pulls only, since pull to refresh would repair a wrong cache. */
export async function assertPhonesAgreeWithServer(company: Company): Promise<void> {
  for (const { name, user } of company.phones) {
    if (!user) throw new Error(`${name}: no user is signed in`);
    for (let index = 0; index < PULL_COUNT; index += 1) await user.sync.run();
    const disagreements = await findDisagreements(company, user);
    assertNoViolations(disagreements.map((disagreement) => `${name}: ${disagreement}`));
  }
}
