// Invariants that hold between any two steps of an app.
import { truncateToMinute } from '@/domain/calendar';
import type { UserContext } from '@/services/context';
import type { TimeEntry } from '@/types/models';

import type { Company } from '../company';
import type { Phone } from '../phone/phone';
import { getTimeEntries, hasSynced } from '../phone/screens';

/** The values that pay depends on, as comparable text. */
export function formatBooking(
  entry: Pick<TimeEntry, 'start' | 'end' | 'breakMin' | 'durationMin' | 'orderId'> | undefined,
): string {
  if (!entry) return 'no entry';
  const { start, end, breakMin, durationMin, orderId } = entry;
  const interval = `${truncateToMinute(start)} to ${end ? truncateToMinute(end) : 'running'}`;
  return `${interval}, ${durationMin} min, break ${breakMin} min, order ${orderId}`;
}

function findWrongEntry({ ledger, weeks }: Company, phone: Phone, user: UserContext) {
  const shownEntries = new Map(getTimeEntries(user, weeks).map((entry) => [entry.id, entry]));
  for (const { id, userId } of shownEntries.values()) {
    if (userId !== user.userId) return `entry ${id} of user ${userId} is shown`;
    if (!ledger.expectedEntries.has(id) && !ledger.contestedEntryIds.has(id)) {
      return `entry ${id} is shown, but no user saved it`;
    }
  }
  // Sign-out clears the cache, so the screens are incomplete until the first sync.
  if (!hasSynced(user)) return undefined;

  for (const [id, { phoneName, ownerId, entry }] of ledger.expectedEntries) {
    if (phoneName !== phone.name || ownerId !== user.userId) continue;
    const [shown, expected] = [formatBooking(shownEntries.get(id)), formatBooking(entry)];
    if (shown !== expected) return `entry ${id} shows "${shown}", expected "${expected}"`;
  }
  return undefined;
}

export function findLiveViolation(company: Company, phone: Phone): string | undefined {
  const { user, endReason } = phone.session.store.getState();
  if (endReason && !phone.link.hasServerEndedSession) {
    return `signed out as "${endReason}", but the server did not end the session`;
  }
  if (!user) return undefined;
  const foreignItem = user.outbox.store.getState().items.find((i) => i.ownerId !== user.userId);
  if (foreignItem) return `the outbox shows item ${foreignItem.id} of another user`;
  return findWrongEntry(company, phone, user);
}
