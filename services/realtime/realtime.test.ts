import { createTestPhone } from '@/dev/testing/phone';
import { isOnline } from '@/services/connectivity';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a dropped socket counts as offline', async () => {
  const phone = createTestPhone();
  const { connectivity } = await phone.signIn();

  phone.emitter.drop();

  expect(isOnline(connectivity.getState())).toBe(false);
});

test('a socket that the server ends connects again with a refreshed token', async () => {
  const phone = createTestPhone();
  const { realtime } = await phone.signIn();
  phone.emitter.on('event', () => ({ value: 1 }));

  phone.emitter.refuse();
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.server.getRequests('POST /auth/refresh')).toHaveLength(1);
  await expect(realtime.send('event', {})).resolves.toEqual({ value: 1 });
});

test('nothing is emitted while the socket is down', async () => {
  const phone = createTestPhone();
  const { realtime } = await phone.signIn();
  phone.emitter.drop();

  await expect(realtime.send('event', {})).rejects.toMatchObject({ code: 'no_connection' });
  expect(phone.emitter.sentEvents).toEqual([]);
});

test('a missing acknowledgement is a timeout that can be retried', async () => {
  const { realtime } = await createTestPhone().signIn();

  await expect(realtime.send('event', {})).rejects.toMatchObject({
    code: 'timeout',
    isRefusal: false,
  });
});

test.each([
  ['not_found', true],
  ['validation_failed', true],
  ['rate_limited', false],
  ['service_unavailable', false],
])('an acknowledgement with %s has isRefusal %s', async (code, isRefusal) => {
  const phone = createTestPhone();
  const { realtime } = await phone.signIn();
  phone.emitter.on('event', () => ({ error: { code, detail: code } }));

  await expect(realtime.send('event', {})).rejects.toMatchObject({ code, isRefusal });
});
