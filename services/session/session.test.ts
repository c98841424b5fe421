import { createErrorResponse, StubResponse } from '@/dev/testing/adapters/stubServer';
import { buildUser } from '@/dev/testing/factories/accounts';
import {
  createSignedInPhone,
  enqueueTimeEntry,
  getOutboxItems,
  getSentEntryIds,
} from '@/dev/testing/outbox';
import { createTestPhone, stubAccount, type TestPhone } from '@/dev/testing/phone';
import { countOtherUsersItems } from '@/services/outbox/outbox';
import { runBackgroundSync } from '@/services/services';

const getSessionState = (phone: TestPhone) => phone.services.session.store.getState();

/** Runs a sync and waits for the sign-out that it may have caused. */
async function syncAndSettle(phone: TestPhone): Promise<void> {
  await phone.getUser().sync.run();
  await phone.services.session.restore();
}

async function createSignedOutPhoneWithUnsentEntry() {
  const phone = await createSignedInPhone();
  phone.goOffline();
  const entry = await enqueueTimeEntry(phone);
  await phone.services.session.signOut();
  phone.goOnline();
  return { phone, entry };
}

describe('starting', () => {
  test('the stored session opens while no request is answered', async () => {
    const phone = await createSignedInPhone();
    phone.server.on('GET /sync/versions', () => new Promise(() => undefined));

    await phone.restart();

    expect(phone.getUser().cache.queryClient.getQueryData(['me'])).toEqual(buildUser());
  });

  test('tokens that survived a reinstall are cleared', async () => {
    const phone = createTestPhone();
    await phone.adapters.secureStore.setItem('refreshToken', 'left-over');

    await phone.services.session.restore();

    expect(await phone.adapters.secureStore.getItem('refreshToken')).toBeNull();
  });

  test('the background task and the open app share one processor', async () => {
    const phone = await createSignedInPhone();

    const entry = await enqueueTimeEntry(phone);
    await Promise.all([runBackgroundSync(phone.services), phone.getUser().sync.run()]);

    expect(getSentEntryIds(phone)).toEqual([entry.id]);
  });
});

describe('the server ends the session', () => {
  test('with a 403 inactive', async () => {
    const phone = await createSignedInPhone();
    phone.server.on('GET /sync/versions', () => createErrorResponse(403, 'inactive'));

    await syncAndSettle(phone);

    expect(getSessionState(phone)).toMatchObject({ user: null, endReason: 'inactive' });
  });

  test('with a 401 from the refresh', async () => {
    const phone = await createSignedInPhone();
    phone.server.on('GET /sync/versions', () => createErrorResponse(401, 'unauthorized'));
    phone.server.on('POST /auth/refresh', () => createErrorResponse(401, 'unauthorized'));

    await syncAndSettle(phone);

    expect(getSessionState(phone)).toMatchObject({ user: null, endReason: 'expired' });
  });

  test.each([
    ['a 503', createErrorResponse(503, 'service_unavailable')],
    ["a captive portal's 401", new StubResponse(401, { code: 'unauthorized' }, {})],
  ])('not with %s from the refresh', async (_name, response) => {
    const phone = await createSignedInPhone();
    phone.server.on('GET /sync/versions', () => createErrorResponse(401, 'unauthorized'));
    phone.server.on('POST /auth/refresh', () => response);

    await syncAndSettle(phone);

    expect(getSessionState(phone).user).not.toBeNull();
  });

  test('and the item that met the deactivation stays on the phone', async () => {
    const phone = await createSignedInPhone();
    phone.server.on('POST /time-entries', () => createErrorResponse(403, 'inactive'));
    const { sync } = phone.getUser();

    await enqueueTimeEntry(phone);
    await sync.run();

    expect(await countOtherUsersItems(phone.adapters.storage, null)).toBe(1);
  });
});

describe('signing out', () => {
  test('removes the cache', async () => {
    const phone = await createSignedInPhone();
    const { directories } = phone.getUser();

    await phone.services.session.signOut();

    expect(await phone.adapters.files.exists(directories.cache)).toBe(false);
  });

  test("hides the user's toast", async () => {
    const { services } = await createSignedInPhone();
    services.toasts.show({ message: '8:00 h booked', tone: 'success' });

    await services.session.signOut();

    expect(services.toasts.store.getState().toast).toBeNull();
  });

  test('removes the tokens', async () => {
    const phone = await createSignedInPhone();

    await phone.services.session.signOut();

    expect(await phone.adapters.secureStore.getAllKeys()).toEqual([]);
  });

  test('keeps unsent items, which go out at the next sign-in', async () => {
    const { phone, entry } = await createSignedOutPhoneWithUnsentEntry();

    await phone.signIn();

    expect(getSentEntryIds(phone)).toEqual([entry.id]);
  });
});

describe('on a shared phone the next user', () => {
  async function signInNextUser(): Promise<TestPhone> {
    const { phone } = await createSignedOutPhoneWithUnsentEntry();
    stubAccount(phone.server, buildUser({ id: 'user-marek' }));
    await phone.signIn();
    return phone;
  }

  test("does not send the first user's items", async () => {
    expect(getSentEntryIds(await signInNextUser())).toEqual([]);
  });

  test("does not see the first user's items", async () => {
    expect(getOutboxItems(await signInNextUser())).toEqual([]);
  });

  test("learns the count of the first user's items", async () => {
    const phone = await signInNextUser();

    expect(await countOtherUsersItems(phone.adapters.storage, 'user-marek')).toBe(1);
  });
});
