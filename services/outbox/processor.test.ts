import { createErrorResponse, StubResponse } from '@/dev/testing/adapters/stubServer';
import { buildTimeEntry, buildTimer } from '@/dev/testing/factories/time';
import {
  acceptTimeEntries,
  createSignedInPhone,
  enqueueTimeEntry,
  getOutboxItems,
  getSentEntryIds,
  reconnectAndSync,
} from '@/dev/testing/outbox';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Queues two entries and a profile edit offline, then syncs once with `respond` for the entries. */
async function syncWithEntryResponse(respond: () => unknown) {
  const phone = await createSignedInPhone();
  phone.goOffline();
  const firstEntry = await enqueueTimeEntry(phone);
  await enqueueTimeEntry(phone);
  await phone.getUser().outbox.enqueue('profile.update', { emergencyContact: 'Eva' });
  phone.server.on('POST /time-entries', respond);
  await reconnectAndSync(phone);
  return { phone, firstEntry };
}

test('a new item is sent without a tap', async () => {
  const phone = await createSignedInPhone();

  const entry = await enqueueTimeEntry(phone);
  await jest.advanceTimersByTimeAsync(0);

  expect(getSentEntryIds(phone)).toEqual([entry.id]);
});

test('overlapping syncs send an item once', async () => {
  const phone = await createSignedInPhone();
  const { sync } = phone.getUser();

  const entry = await enqueueTimeEntry(phone);
  await Promise.all([sync.run(), sync.run(), sync.refresh()]);

  expect(getSentEntryIds(phone)).toEqual([entry.id]);
});

test('the response is in the cache files before the item is removed', async () => {
  const phone = await createSignedInPhone();
  const writeText = jest.spyOn(phone.adapters.files, 'writeText');
  const removeItem = jest.spyOn(phone.adapters.storage, 'removeItem');

  const entry = await enqueueTimeEntry(phone);
  await phone.getUser().sync.run();

  const writeIndex = writeText.mock.calls.findIndex(([, text]) => text.includes(entry.id));
  expect(writeText.mock.invocationCallOrder[writeIndex]).toBeLessThan(
    removeItem.mock.invocationCallOrder[0],
  );
});

test.each([
  [401, 'unauthorized'],
  [408, 'service_unavailable'],
  [429, 'rate_limited'],
  [500, 'internal_error'],
  [503, 'service_unavailable'],
] as const)('after a %i the item stays at the head of its queue', async (status, code) => {
  const { phone } = await syncWithEntryResponse(() => createErrorResponse(status, code));

  expect(getOutboxItems(phone).map((item) => item.state)).toEqual(['unconfirmed', 'waiting']);
});

test("a captive portal's 200 does not confirm an item", async () => {
  const { phone } = await syncWithEntryResponse(() => new StubResponse(200, { ok: true }, {}));

  expect(getOutboxItems(phone).map((item) => item.state)).toEqual(['waiting', 'waiting']);
});

test('a refusal marks the item with its reason', async () => {
  const { phone } = await syncWithEntryResponse(() =>
    createErrorResponse(409, 'time_entry_overlap'),
  );

  expect(getOutboxItems(phone)[0]).toMatchObject({
    state: 'refused',
    errorCode: 'time_entry_overlap',
  });
});

test('a refused item is not repeated and holds back its queue', async () => {
  const { phone, firstEntry } = await syncWithEntryResponse(() =>
    createErrorResponse(409, 'time_entry_overlap'),
  );

  await jest.advanceTimersByTimeAsync(5 * 60_000);

  expect(getSentEntryIds(phone)).toEqual([firstEntry.id]);
});

test.each([
  [409, 'time_entry_overlap'],
  [500, 'internal_error'],
] as const)('a %i in one queue does not hold back another', async (status, code) => {
  const { phone } = await syncWithEntryResponse(() => createErrorResponse(status, code));

  expect(phone.server.getRequests('PATCH /me')).toHaveLength(1);
});

test('attempts back off to one a minute', async () => {
  const { phone } = await syncWithEntryResponse(() => createErrorResponse(500, 'internal_error'));
  await jest.advanceTimersByTimeAsync(5 * 60_000);
  phone.server.requests.length = 0;

  await jest.advanceTimersByTimeAsync(10 * 60_000);

  expect(getSentEntryIds(phone)).toHaveLength(10);
});

test('an item still goes out after hours of failures', async () => {
  const { phone } = await syncWithEntryResponse(() => createErrorResponse(500, 'internal_error'));
  await jest.advanceTimersByTimeAsync(3 * 60 * 60_000);

  acceptTimeEntries(phone);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getOutboxItems(phone)).toEqual([]);
});

test('a Stop of a timer that was already stopped becomes a notice and blocks nothing', async () => {
  const phone = await createSignedInPhone();
  const { outbox, sync } = phone.getUser();
  phone.server.on('POST /time-entries/*/stop', () =>
    createErrorResponse(409, 'timer_already_stopped'),
  );
  const { start, end } = buildTimeEntry();

  await outbox.enqueue('time.change', {
    action: 'stop',
    entry: buildTimer(),
    changes: { start, end, breakMin: 0 },
  });
  await enqueueTimeEntry(phone);
  await sync.run();

  expect(getOutboxItems(phone)).toMatchObject([{ state: 'notice', payload: { changes: { end } } }]);
});

test('500 queued items cost one request each and no pull in between', async () => {
  const phone = await createSignedInPhone();
  phone.goOffline();
  await Promise.all(Array.from({ length: 500 }, () => enqueueTimeEntry(phone)));
  await phone.getUser().sync.run();
  phone.server.on('POST /time-entries', ({ body }) => {
    phone.emitter.emit('sync:changed', { resource: 'timeEntries' });
    return { ...buildTimeEntry(), ...body };
  });
  phone.server.requests.length = 0;

  await reconnectAndSync(phone);
  await jest.advanceTimersByTimeAsync(0);

  const routes = phone.server.requests.map((request) => request.route);
  expect(routes.slice(0, 500)).toEqual(Array(500).fill('POST /time-entries'));
  expect(routes.length).toBeLessThan(510);
});
