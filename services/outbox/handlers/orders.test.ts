import { createErrorResponse } from '@/dev/testing/adapters/stubServer';
import { buildOrder, buildOrderFields, buildProgressPayload } from '@/dev/testing/factories/orders';
import { stubProgressWrites } from '@/dev/testing/orderStubs';
import { createTestPhone } from '@/dev/testing/phone';
import { importPhoto } from '@/services/photos/importPhoto';
import { loadPhoto } from '@/services/photos/photoCache';
import { getOrderListQuery } from '@/services/queries/orderList';

async function createOfflinePhone(orders = [buildOrder()]) {
  const phone = createTestPhone({ orders });
  stubProgressWrites(phone.server);
  await phone.signIn();
  phone.goOffline();
  return phone;
}

async function reconnect(phone) {
  phone.goOnline();
  await phone.getUser().sync.run();
}

function enqueueUpdate(phone, changes, rev = '1') {
  const payload = { orderId: 'order-1', orderTitle: 'Spruce thinning', rev, changes };
  return phone.getUser().outbox.enqueue('order.update', payload);
}

async function enqueueProgress(phone, photoCount, fields = {}) {
  const user = phone.getUser();
  const photos = await Promise.all(
    Array.from({ length: photoCount }, () => importPhoto(phone.adapters, user, 'file:///a.jpg')),
  );
  await user.outbox.enqueue('progress.create', buildProgressPayload(fields, photos));
  return photos;
}

function getCachedOrder(phone) {
  const user = phone.getUser();
  return user.cache.queryClient.getQueryData(getOrderListQuery(user).queryKey).orders[0];
}

const getItems = (phone) => phone.getUser().outbox.store.getState().items;
const getSentRevs = ({ server }) =>
  server.getRequests('PATCH /orders/*').map(({ body }) => body.rev);
const getUploadIds = ({ server }) =>
  server.getRequests('POST /media').map(({ body }) => body.get('id'));

describe('order edits', () => {
  test('each edit is sent with the rev that the previous one produced', async () => {
    const phone = await createOfflinePhone();
    phone.server.on('PATCH /orders/*', ({ body }) => {
      const rev = String(Number(body.rev) + 1);
      return { ...buildOrder(), rev, currentRev: rev };
    });
    for (const title of ['A', 'B', 'C']) await enqueueUpdate(phone, { title });

    await reconnect(phone);

    expect(getSentRevs(phone)).toEqual(['1', '2', '3']);
  });

  test("a replay passes on the rev that it produced, not that of someone else's edit", async () => {
    const phone = await createOfflinePhone();
    phone.server.on('PATCH /orders/*', () => ({ ...buildOrder(), rev: '2', currentRev: '3' }));
    for (const title of ['A', 'B']) await enqueueUpdate(phone, { title });

    await reconnect(phone);

    expect(getSentRevs(phone)).toEqual(['1', '2']);
  });

  test('a replay caches the current rev', async () => {
    const phone = await createOfflinePhone();
    phone.server.on('PATCH /orders/*', () => ({ ...buildOrder(), rev: '2', currentRev: '3' }));
    await enqueueUpdate(phone, { title: 'A' });

    await reconnect(phone);

    expect(getCachedOrder(phone).rev).toBe('3');
  });

  test("a stale edit becomes a notice, and the server's order is cached", async () => {
    const phone = await createOfflinePhone();
    const order = buildOrder({ title: 'Changed by the office', rev: '2' });
    phone.server.on('PATCH /orders/*', () => createErrorResponse(409, 'stale_rev', { order }));
    await enqueueUpdate(phone, { title: 'Mine' });

    await reconnect(phone);

    expect(getItems(phone)).toMatchObject([{ state: 'notice' }]);
    expect(getCachedOrder(phone)).toEqual(order);
  });

  test('an edit by a user who was unassigned does not block their progress', async () => {
    const phone = await createOfflinePhone();
    phone.server.on('PATCH /orders/*', () => createErrorResponse(404, 'not_found'));
    await enqueueUpdate(phone, { status: 'in_progress' });
    await enqueueProgress(phone, 0);

    await reconnect(phone);

    expect(getItems(phone)).toMatchObject([{ kind: 'order.update', state: 'notice' }]);
  });

  test('an edit that was applied before the unassignment leaves no notice', async () => {
    const phone = await createOfflinePhone();
    phone.server.on('PATCH /orders/*', () => createErrorResponse(409, 'already_applied'));
    await enqueueUpdate(phone, { status: 'in_progress' });

    await reconnect(phone);

    expect(getItems(phone)).toEqual([]);
  });
});

describe('progress', () => {
  test("progress waits while its order's creation is refused", async () => {
    const phone = await createOfflinePhone([]);
    phone.server.on('POST /orders', () => createErrorResponse(422, 'unknown_assignee'));
    const payload = { orderId: 'order-1', fields: buildOrderFields() };
    await phone.getUser().outbox.enqueue('order.create', payload);
    await enqueueProgress(phone, 0);

    await reconnect(phone);

    expect(phone.server.getRequests('POST /progress')).toEqual([]);
  });

  test('confirmed progress updates the cached order before any pull delivers it', async () => {
    const phone = await createOfflinePhone();
    await enqueueProgress(phone, 0, { volumeM3: 25 });

    await reconnect(phone);

    expect(getCachedOrder(phone)).toMatchObject({ status: 'in_progress', progressPct: 13 });
  });

  test("an outdated timeline does not replace the order's totals", async () => {
    const phone = await createOfflinePhone([buildOrder({ doneVolumeM3: 90 })]);
    await phone.getUser().cache.invalidate({ queryKey: ['order', 'order-1'] });
    await enqueueProgress(phone, 0, { volumeM3: null });

    await reconnect(phone);

    expect(getCachedOrder(phone).doneVolumeM3).toBe(90);
  });

  test('an upload that fails at photo 7 of 10 resumes there after a restart', async () => {
    const phone = await createOfflinePhone();
    const photoIds = (await enqueueProgress(phone, 10)).map((photo) => photo.id);
    phone.server.on('POST /media', ({ body }) => {
      if (body.get('id') !== photoIds[6]) return { url: `/media/${body.get('id')}` };
      phone.goOffline();
      throw new Error('Connection lost');
    });
    await reconnect(phone);
    await phone.restart();
    stubProgressWrites(phone.server);

    await reconnect(phone);

    expect(getUploadIds(phone)).toEqual([...photoIds.slice(0, 7), ...photoIds.slice(6)]);
    expect(phone.server.getRequests('POST /progress')).toMatchObject([
      { body: { photoUrls: photoIds.map((id) => `/media/${id}`) } },
    ]);
  });

  test('a failed upload keeps the item queued and shows a toast', async () => {
    const phone = await createOfflinePhone();
    phone.server.on('POST /media', () => createErrorResponse(503, 'service_unavailable'));
    await enqueueProgress(phone, 1);

    await reconnect(phone);

    expect(getItems(phone)).toMatchObject([{ state: 'unconfirmed' }]);
    expect(phone.services.toasts.store.getState().toast.message).toMatch(/^Upload failed/);
  });

  test('an upload that fails while the server is unreachable shows no toast', async () => {
    const phone = await createOfflinePhone();
    phone.server.on('POST /media', () => Promise.reject(new Error('no signal')));
    await enqueueProgress(phone, 1);
    phone.getUser().connectivity.setState({ isServerReachable: false });
    phone.server.on('GET /sync/versions', () => Promise.reject(new Error('no signal')));

    await reconnect(phone);

    expect(getUploadIds(phone)).not.toEqual([]);
    expect(phone.services.toasts.store.getState().toast).toBeNull();
  });

  test('a refused upload shows no toast that promises another attempt', async () => {
    const phone = await createOfflinePhone();
    phone.server.on('POST /media', () => createErrorResponse(422, 'invalid_image'));
    await enqueueProgress(phone, 1);

    await reconnect(phone);

    expect(getItems(phone)).toMatchObject([{ state: 'refused' }]);
    expect(phone.services.toasts.store.getState().toast).toBeNull();
  });

  test('a missing photo file is a refusal, so that the user can edit the entry', async () => {
    const phone = await createOfflinePhone();
    const [photo] = await enqueueProgress(phone, 1);
    await phone.adapters.files.remove(photo.path);

    await reconnect(phone);

    expect(getItems(phone)).toMatchObject([{ state: 'refused', errorCode: 'invalid_image' }]);
  });

  test('a sent photo moves from the unsent directory to the cache', async () => {
    const phone = await createOfflinePhone();
    const [photo] = await enqueueProgress(phone, 1);

    await reconnect(phone);

    const user = phone.getUser();
    expect(await user.files.list(user.directories.unsent)).toEqual([]);
    expect(await loadPhoto(user, photo, 'order-1')).toContain(user.directories.cache);
  });

  test('cached photos are removed when their order leaves the list', async () => {
    const phone = await createOfflinePhone();
    const [photo] = await enqueueProgress(phone, 1);
    await reconnect(phone);
    const user = phone.getUser();
    const cachePath = await loadPhoto(user, photo, 'order-1');
    phone.server.on('GET /orders', () => ({
      orders: [],
      removedOrderIds: ['order-1'],
      cursor: '2',
    }));

    await user.sync.run();

    expect(await user.files.exists(cachePath)).toBe(false);
  });
});
