import { buildMachine } from '@/dev/testing/factories/accounts';
import {
  acceptTimeEntries,
  createSignedInPhone,
  enqueueTimeEntry,
  getOutboxItems,
  reconnectAndSync,
} from '@/dev/testing/outbox';
import type { TestPhone } from '@/dev/testing/phone';

const IDLE_PULL_ROUTES = ['GET /sync/versions', 'GET /orders'];

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T09:00:00Z') }));
afterEach(() => jest.useRealTimers());

async function createIdlePhone(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  await jest.advanceTimersByTimeAsync(0);
  phone.server.requests.length = 0;
  return phone;
}

const getRoutes = (phone: TestPhone) => phone.server.requests.map((request) => request.route);

test('a sync with nothing changed makes two requests', async () => {
  const phone = await createIdlePhone();

  await phone.getUser().sync.run();

  expect(getRoutes(phone)).toEqual(IDLE_PULL_ROUTES);
});

test('a sync with nothing changed does not rewrite the orders file', async () => {
  const phone = await createIdlePhone();
  const writeText = jest.spyOn(phone.adapters.files, 'writeText');

  await phone.getUser().sync.run();

  expect(writeText).not.toHaveBeenCalledWith(expect.stringContaining('orders'), expect.anything());
});

test('a changed version refetches that resource alone', async () => {
  const phone = await createIdlePhone();
  const { api, sync } = phone.getUser();
  const versions = await api.get<object>('/sync/versions');
  phone.server.on('GET /sync/versions', () => ({ ...versions, machines: '2' }));
  phone.server.requests.length = 0;

  await sync.run();

  expect(getRoutes(phone)).toEqual([...IDLE_PULL_ROUTES, 'GET /machines']);
});

test('a change whose fetch failed is fetched after a restart', async () => {
  const phone = await createIdlePhone();
  const versions = await phone.getUser().api.get<object>('/sync/versions');
  phone.server.on('GET /sync/versions', () => ({ ...versions, machines: '2' }));
  phone.server.on('GET /machines', () => Promise.reject(new Error('connection reset')));
  await phone.getUser().sync.run();

  phone.server.on('GET /machines', () => [buildMachine()]);
  await phone.restart();
  await phone.getUser().sync.run();

  expect(phone.getUser().cache.queryClient.getQueryData(['machines'])).toEqual([buildMachine()]);
});

test('a sync pushes before it pulls', async () => {
  const phone = await createIdlePhone();
  phone.goOffline();
  await enqueueTimeEntry(phone);

  await reconnectAndSync(phone);

  expect(getRoutes(phone).slice(0, 2)).toEqual(['POST /time-entries', 'GET /sync/versions']);
});

test('a pull that hangs does not delay a new item', async () => {
  const phone = await createIdlePhone();
  phone.server.on('GET /sync/versions', () => new Promise(() => undefined));
  await jest.advanceTimersByTimeAsync(60_000);

  await enqueueTimeEntry(phone);
  await jest.advanceTimersByTimeAsync(0);

  expect(getRoutes(phone)).toEqual(['GET /sync/versions', 'POST /time-entries']);
});

test.each<[string, (phone: TestPhone) => unknown]>([
  ['sync:changed', (phone) => phone.emitter.emit('sync:changed', { resource: 'orders' })],
  ['the foreground', (phone) => phone.adapters.device.subscribeToForeground.mock.lastCall[0]()],
  ['60 s without an event', () => jest.advanceTimersByTimeAsync(60_000)],
])('%s starts a pull', async (_name, trigger) => {
  const phone = await createIdlePhone();

  await trigger(phone);
  await jest.advanceTimersByTimeAsync(0);

  expect(getRoutes(phone)).toEqual(IDLE_PULL_ROUTES);
});

test('pull to refresh omits the cursor', async () => {
  const phone = await createIdlePhone();

  await phone.getUser().sync.refresh();

  expect(phone.server.getRequests('GET /orders')[0].params.since).toBeUndefined();
});

test('one pull a day omits the cursor', async () => {
  const phone = await createIdlePhone();
  jest.setSystemTime(new Date('2027-01-13T09:00:00Z'));

  await phone.getUser().sync.run();
  await phone.getUser().sync.run();

  const cursors = phone.server.getRequests('GET /orders').map(({ params }) => params.since);
  expect(cursors).toEqual([undefined, 'cursor-1']);
});

test('the queries of an order that left the list are removed', async () => {
  const phone = await createIdlePhone();
  const { cache, sync } = phone.getUser();
  cache.queryClient.setQueryData(['order', 'removed-order', 'progress'], []);

  await sync.run();

  expect(cache.queryClient.getQueryData(['order', 'removed-order', 'progress'])).toBeUndefined();
});

test('items saved during a short outage do not lengthen the retry delay', async () => {
  const phone = await createIdlePhone();
  phone.server.on('POST /time-entries', () => Promise.reject(new Error('connection refused')));
  for (let index = 0; index < 5; index += 1) {
    await enqueueTimeEntry(phone);
    await jest.advanceTimersByTimeAsync(0);
  }

  acceptTimeEntries(phone);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(getOutboxItems(phone)).toEqual([]);
});

test('a pull to refresh whose first request fails is completed by the retry', async () => {
  const phone = await createIdlePhone();
  const { api, sync } = phone.getUser();
  const versions = await api.get<object>('/sync/versions');
  phone.server.on('GET /sync/versions', () => Promise.reject(new Error('connection reset')));
  await sync.refresh();

  phone.server.on('GET /sync/versions', () => versions);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(phone.server.getRequests('GET /orders')[0].params.since).toBeUndefined();
});

test('a pull whose first read of a query is cancelled by a write reports no error', async () => {
  const phone = await createIdlePhone();
  const { cache, sync } = phone.getUser();
  cache.queryClient.removeQueries({ queryKey: ['machines'] });
  phone.server.on('GET /machines', () => new Promise(() => undefined));
  const run = sync.run();
  await jest.advanceTimersByTimeAsync(0);

  await cache.write(['machines'], () => []);
  await run;

  expect(sync.store.getState().errorCode).toBeNull();
});

test('the whole order list gets a longer timeout than a delta', async () => {
  const phone = await createIdlePhone();
  const request = jest.spyOn(phone.adapters.http, 'request');

  await phone.getUser().sync.run();
  await phone.getUser().sync.refresh();

  const configs = request.mock.calls.map(([config]) => config);
  const timeouts = configs.filter(({ url }) => url === '/orders').map(({ timeout }) => timeout);
  expect(timeouts).toEqual([20_000, 300_000]);
});

test('a pull whose refetch is cancelled by a write does not count as synced', async () => {
  const phone = await createIdlePhone();
  const { cache, sync } = phone.getUser();
  const { lastSyncedAt } = cache.queryClient.getQueryData(['pullState']);
  await cache.invalidate({ queryKey: ['machines'] });
  phone.server.on('GET /machines', () => new Promise(() => undefined));
  const run = sync.run();
  await jest.advanceTimersByTimeAsync(500);

  await cache.write(['machines'], () => [buildMachine()]);
  await run;

  expect(cache.queryClient.getQueryData(['pullState'])).toMatchObject({ lastSyncedAt });
});
