// A write's response can be older than what a pull has cached meanwhile.
import { buildUser } from '@/dev/testing/factories/accounts';
import { buildOrder, buildOrderFields } from '@/dev/testing/factories/orders';
import { buildTimeEntry } from '@/dev/testing/factories/time';
import { createTestPhone } from '@/dev/testing/phone';
import { getWeek } from '@/domain/calendar';

beforeEach(() => jest.useFakeTimers({ now: new Date(buildTimeEntry().start) }));
afterEach(() => jest.useRealTimers());

const completeSync = () => jest.advanceTimersByTimeAsync(0);
const getCachedData = (phone, queryKey) => phone.getUser().cache.queryClient.getQueryData(queryKey);

async function createIdlePhone(orders = []) {
  const phone = createTestPhone({ orders });
  await phone.signIn();
  await completeSync();
  return phone;
}

/** Returns the function that lets the next request of `route` return its argument. */
function holdResponse(phone, route) {
  let respond;
  phone.server.on(route, () => new Promise((resolve) => (respond = resolve)));
  return async (response) => {
    respond(response);
    await completeSync();
  };
}

/** Makes `change` the only difference between `cursor-1` and `cursor-2`. */
function stubOrderDelta(phone, change) {
  phone.server.on('GET /orders', ({ params }) => ({
    orders: [],
    removedOrderIds: [],
    ...(params.since === 'cursor-1' && change),
    cursor: 'cursor-2',
  }));
}

test('an approval that is pulled before the response of the submission stays cached', async () => {
  const phone = await createIdlePhone();
  const { api, outbox, sync } = phone.getUser();
  const entry = buildTimeEntry();
  const week = getWeek(entry.start, 'Europe/Berlin');
  const versions = await api.get('/sync/versions');
  const respondToPull = holdResponse(phone, 'GET /sync/versions');
  const respondToSubmission = holdResponse(phone, 'POST /time-entries/submit-week');
  void sync.run();
  await completeSync();
  await outbox.enqueue('time.change', { action: 'submit', week, entryIds: [entry.id] });
  await completeSync();

  phone.server.on('GET /sync/versions', () => ({ ...versions, timeEntries: '2' }));
  phone.server.on('GET /time-entries', () => [{ ...entry, status: 'approved' }]);
  await respondToPull({ ...versions, timeEntries: '2' });
  await respondToSubmission([{ ...entry, status: 'submitted' }]);

  expect(getCachedData(phone, ['timeEntries', 'week', week])[0].status).toBe('approved');
});

test('a profile edit that another device reverts before the pull leaves the cache', async () => {
  const phone = await createIdlePhone();
  phone.server.on('PATCH /me', () => buildUser({ emergencyContact: 'Reverted' }));

  await phone.getUser().outbox.enqueue('profile.update', { emergencyContact: 'Reverted' });
  await completeSync();

  expect(getCachedData(phone, ['me'])).toEqual(buildUser());
});

test('an order that is unassigned before its creation is replayed leaves the list', async () => {
  const phone = await createIdlePhone();
  const { outbox, sync } = phone.getUser();
  const order = buildOrder();
  phone.server.on('POST /orders', () => Promise.reject(new Error('response lost')));
  stubOrderDelta(phone, { removedOrderIds: [order.id] });
  await outbox.enqueue('order.create', { orderId: order.id, fields: buildOrderFields() });
  await completeSync();

  phone.server.on('POST /orders', () => ({ ...order, currentRev: '2' }));
  await sync.run();

  expect(getCachedData(phone, ['orders']).orders).toEqual([]);
});

test("an office edit that is pulled before an earlier edit's response stays cached", async () => {
  const order = buildOrder();
  const phone = await createIdlePhone([order]);
  const { outbox, sync } = phone.getUser();
  const respondToPull = holdResponse(phone, 'GET /orders');
  const respondToEdit = holdResponse(phone, 'PATCH /orders/*');
  void sync.run();
  await completeSync();
  const changes = { title: 'Field' };
  await outbox.enqueue('order.update', { orderId: order.id, orderTitle: '', rev: '1', changes });
  await completeSync();

  const orders = [{ ...order, title: 'Office', rev: '3' }];
  stubOrderDelta(phone, { orders });
  await respondToPull({ orders, removedOrderIds: [], cursor: 'cursor-2' });
  await respondToEdit({ ...order, ...changes, rev: '2', currentRev: '2' });

  expect(getCachedData(phone, ['orders']).orders).toEqual(orders);
});
