import type { LocalDate, LocalTime } from '@/domain/calendar';
import type { Schemas, UserClient } from '@/scripts/lib/apiClient';
import { toCompanyDate } from '@/scripts/lib/companyTime';

import type { Office, TestUser } from './office';
import type { Phone } from './phone';

/** The phones' clocks stand on Wednesday of this week, so that no test depends on the real weekday. */
const WEEK = '2026-W47';
export const MONDAY = '2026-11-16';
export const TUESDAY = '2026-11-17';
export const TODAY = '2026-11-18';
export const START_TIME = toCompanyDate(TODAY, '16:00');

type EntryFields = Partial<Schemas['TimeEntryCreate']>;

/** A user with one order that is due today, and functions that book time as that user. */
export async function createWorker(office: Office) {
  const user: TestUser = await office.createUser();
  const order = await office.createOrder({ assignees: [user], dueDate: TODAY });
  const api: UserClient = await office.signInAs(user);

  function bookEntry(
    date: LocalDate,
    start: LocalTime,
    end: LocalTime | null,
    entryFields: EntryFields = {},
  ) {
    return api.post<Schemas['TimeEntry']>('/time-entries', {
      id: crypto.randomUUID(),
      orderId: order.id,
      type: 'work',
      start: toCompanyDate(date, start),
      end: end && toCompanyDate(date, end),
      ...entryFields,
    });
  }

  function submitEntries(entries: { id: string }[], week = WEEK) {
    const entryIds = entries.map(({ id }) => id);
    return api.post('/time-entries/submit-week', {
      mutationId: crypto.randomUUID(),
      week,
      entryIds,
    });
  }

  return {
    user,
    order,
    api,
    bookEntry,
    submitEntries,
    listEntries: () => office.listTimeEntries(user),
  };
}

/** Sets a date or time field through the preview's picker. */
export async function pickValue(
  phone: Phone,
  label: string,
  value: string,
  doneLabel = 'Done',
): Promise<void> {
  await phone.getButton(new RegExp(`^${label}: `)).click();
  const picker = phone.page.getByRole('dialog', { name: label, exact: true });
  await picker.locator('input').fill(value);
  await picker.getByRole('button', { name: doneLabel }).click();
  await picker.waitFor({ state: 'detached' });
}
