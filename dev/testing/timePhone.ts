import { act, fireEvent, screen } from '@testing-library/react-native';

import { getWeek } from '@/domain/calendar';
import type { CurrentUser, Order, TimeEntry } from '@/types/models';

import { PICKER_LABEL } from './adapters/time';
import { buildMachine } from './factories/accounts';
import { buildOrder } from './factories/orders';
import { TIME_ZONE } from './factories/time';
import { pressButton } from './interactions';
import { createTestPhone, type TestPhone } from './phone';
import { renderApp } from './renderApp';

type Options = { entries?: TimeEntry[]; orders?: Order[]; user?: CurrentUser };

/** Makes the server's reads report `entries`. One without an end is the running timer. */
export function stubTimeEntries({ server }: TestPhone, entries: TimeEntry[]): void {
  server.on('GET /time-entries', ({ params }) =>
    entries.filter(({ start, end }) => end && getWeek(start, TIME_ZONE) === params.week),
  );
  server.on('GET /time-entries/running', () => entries.find(({ end }) => !end) ?? null);
  server.on('GET /time-entries/returned', () =>
    entries.filter(({ status }) => status === 'returned'),
  );
}

/** A signed-in phone with an active order, a machine and `entries`. */
export async function createTimePhone(options: Options = {}): Promise<TestPhone> {
  const { entries = [], orders = [buildOrder({ status: 'in_progress' })], user } = options;
  const phone = createTestPhone({ user, orders });
  phone.server.on('GET /machines', () => [buildMachine()]);
  stubTimeEntries(phone, entries);
  await phone.signIn();
  return phone;
}

export async function renderWeek(phone: TestPhone): Promise<TestPhone> {
  await renderApp(phone);
  await pressButton(/^Booked today/);
  return phone;
}

export async function renderOfflineWeek(entries: TimeEntry[] = []): Promise<TestPhone> {
  const phone = await createTimePhone({ entries });
  phone.goOffline();
  return renderWeek(phone);
}

export function getQueuedPayloads(phone: TestPhone): unknown[] {
  return phone
    .getUser()
    .outbox.store.getState()
    .items.map((item) => item.payload);
}

export async function pickValue(label: string, value: string): Promise<void> {
  await pressButton(new RegExp(`^${label}: `));
  await act(async () => fireEvent.changeText(screen.getByLabelText(PICKER_LABEL), value));
}
