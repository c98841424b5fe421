import { createErrorResponse } from '@/dev/testing/adapters/stubServer';
import { buildOrder } from '@/dev/testing/factories/orders';
import {
  buildInstant,
  buildInterval,
  buildTimeEntry,
  buildTimer,
} from '@/dev/testing/factories/time';
import { createTimePhone, getQueuedPayloads } from '@/dev/testing/timePhone';
import { repairTimeItem } from '@/services/outbox/repairTimeItem';

beforeEach(() => jest.useFakeTimers({ now: new Date(buildInstant('16:00')), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

const getCached = (phone, ...key) => phone.getUser().cache.queryClient.getQueryData(key);
const getCachedWeek = (phone, week) => getCached(phone, 'timeEntries', 'week', week);
const getItems = (phone) => phone.getUser().outbox.store.getState().items;

async function sendChanges(phone, ...changes) {
  const { outbox, sync } = phone.getUser();
  for (const change of changes) await outbox.enqueue('time.change', change);
  await sync.run();
}

function buildStop(entry) {
  return { action: 'stop', entry, changes: { ...buildInterval('08:00', '12:00'), breakMin: 0 } };
}

test('a confirmed entry is in its cached week after a restart without signal', async () => {
  const phone = await createTimePhone();
  const entry = buildTimeEntry();
  phone.server.on('POST /time-entries', () => entry);

  await sendChanges(phone, { action: 'create', entry });
  phone.goOffline();
  await phone.restart();

  expect(getCachedWeek(phone, '2027-W02')).toEqual([entry]);
});

test('a confirmed move takes the entry out of its former week', async () => {
  const entry = buildTimeEntry();
  const phone = await createTimePhone({ entries: [entry] });
  const changes = buildInterval('08:00', '12:00', '2027-01-08');
  phone.server.on('PATCH /time-entries/*', () => ({ ...entry, ...changes }));

  await sendChanges(phone, { action: 'update', entry, changes });

  expect(getCachedWeek(phone, '2027-W02')).toEqual([]);
  expect(getCachedWeek(phone, '2027-W01')).toMatchObject([{ id: entry.id }]);
});

test('a confirmed stop turns the cached timer into an entry', async () => {
  const timer = buildTimer();
  const phone = await createTimePhone({ entries: [timer] });
  phone.server.on('POST /time-entries/*/stop', () => buildTimeEntry({ id: timer.id }));

  await sendChanges(phone, buildStop(timer));

  expect(getCached(phone, 'timeEntries', 'running')).toBeNull();
  expect(getCachedWeek(phone, '2027-W02')).toMatchObject([{ id: timer.id, durationMin: 240 }]);
});

test('a stop of a stopped timer becomes a notice, and the timer does not run on', async () => {
  const timer = buildTimer();
  const phone = await createTimePhone({ entries: [timer] });
  phone.server.on('POST /time-entries/*/stop', () =>
    createErrorResponse(409, 'timer_already_stopped'),
  );

  await sendChanges(phone, buildStop(timer));

  expect(getItems(phone)).toMatchObject([{ state: 'notice' }]);
  expect(getCached(phone, 'timeEntries', 'running')).toBeNull();
});

test('a confirmed timer starts its cached open order', async () => {
  const phone = await createTimePhone({ orders: [buildOrder({ status: 'open' })] });
  const timer = buildTimer();
  phone.server.on('POST /time-entries', () => timer);

  await sendChanges(phone, { action: 'create', entry: timer });

  expect(getCached(phone, 'orders').orders).toMatchObject([{ status: 'in_progress' }]);
});

test('a resubmitted entry leaves the cached returned entries', async () => {
  const entry = buildTimeEntry({ status: 'returned' });
  const phone = await createTimePhone({ entries: [entry] });
  phone.server.on('POST /time-entries/submit-week', () => [{ ...entry, status: 'submitted' }]);

  await sendChanges(phone, { action: 'submit', week: '2027-W02', entryIds: [entry.id] });

  expect(getCached(phone, 'timeEntries', 'returned')).toEqual([]);
});

test('the week of an old returned entry is fetched for offline use', async () => {
  const entry = buildTimeEntry({
    ...buildInterval('08:00', '12:00', '2026-11-18'),
    status: 'returned',
  });

  const phone = await createTimePhone({ entries: [entry] });

  expect(getCachedWeek(phone, '2026-W47')).toEqual([entry]);
});

describe('after a refused timer start', () => {
  const timer = buildTimer();
  const submission = { action: 'submit', week: '2027-W02', entryIds: [timer.id] };

  async function createRefusedPhone() {
    const phone = await createTimePhone();
    phone.server.on('POST /time-entries', () => createErrorResponse(409, 'timer_already_running'));
    await sendChanges(phone, { action: 'create', entry: timer }, buildStop(timer), submission);
    phone.goOffline();
    return phone;
  }

  test('discarding it takes its stop along and keeps the submission', async () => {
    const phone = await createRefusedPhone();

    await phone.getUser().outbox.discard(getItems(phone)[0].id);

    expect(getQueuedPayloads(phone)).toEqual([submission]);
  });

  test('a repair that is interrupted keeps the hours in the refused item', async () => {
    const phone = await createRefusedPhone();
    const [start, stop] = getItems(phone);
    const change = { action: 'create', entry: buildTimeEntry({ id: timer.id }) };
    jest.spyOn(phone.adapters.storage, 'removeItem').mockRejectedValueOnce(new Error('Killed'));

    const repair = { itemId: start.id, supersededItemIds: [stop.id] };
    await expect(repairTimeItem(phone.getUser().outbox, repair, change)).rejects.toThrow();
    await phone.restart();

    expect(getItems(phone)[0]).toMatchObject({ state: 'refused', payload: change });
  });
});
