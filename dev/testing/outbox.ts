import type { TimeEntry } from '@/types/models';
import type { OutboxItem } from '@/types/outbox';

import { buildTimeEntry } from './factories/time';
import { createTestPhone, type TestPhone } from './phone';

/** Makes the stub server confirm every new time entry. */
export function acceptTimeEntries(phone: TestPhone): void {
  phone.server.on('POST /time-entries', ({ body }) => ({ ...buildTimeEntry(), ...body }));
}

/** A signed-in phone whose server accepts time entries and profile edits. */
export async function createSignedInPhone(): Promise<TestPhone> {
  const phone = createTestPhone();
  acceptTimeEntries(phone);
  const { api } = await phone.signIn();
  const user = await api.get<object>('/me');
  phone.server.on('PATCH /me', ({ body }) => ({ ...user, ...body }));
  return phone;
}

export async function enqueueTimeEntry(phone: TestPhone): Promise<TimeEntry> {
  const entry = buildTimeEntry();
  await phone.getUser().outbox.enqueue('time.change', { action: 'create', entry });
  return entry;
}

export function getOutboxItems(phone: TestPhone): OutboxItem[] {
  return phone.getUser().outbox.store.getState().items;
}

export function getSentEntryIds(phone: TestPhone): unknown[] {
  return phone.server.getRequests('POST /time-entries').map(({ body }) => body.id);
}

export function reconnectAndSync(phone: TestPhone): Promise<void> {
  phone.goOnline();
  return phone.getUser().sync.run();
}
