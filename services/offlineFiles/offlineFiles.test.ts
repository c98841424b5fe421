import { buildDocument, buildOrderMap, MEGABYTE } from '@/dev/testing/factories/maps';
import { buildOrder } from '@/dev/testing/factories/orders';
import { createTestPhone } from '@/dev/testing/phone';

import { listSavedPaths } from './remoteFiles';

const ORDER = buildOrder();
const NO_TILES = buildOrderMap({ tiles: [] });

function createTiles(count) {
  return Array.from({ length: count }, (_, x) => ({ z: 15, x, y: 7 }));
}

function createPhone({ orders = [ORDER], documents = [], map = NO_TILES }) {
  const phone = createTestPhone({ orders });
  phone.server.on('GET /orders/*/documents', () => documents);
  phone.server.on('GET /orders/*/map', () => map);
  const download = jest.spyOn(phone.adapters.files, 'download');
  return { phone, download };
}

async function syncFiles(phone) {
  if (!phone.services.session.store.getState().user) await phone.signIn();
  await phone.getUser().sync.refresh();
  await phone.getUser().offlineFiles.prefetch();
}

function setOrders(phone, orders) {
  phone.server.on('GET /orders', () => ({ orders, removedOrderIds: [], cursor: 'cursor-2' }));
}

async function listSavedFiles(phone) {
  const paths = await listSavedPaths(phone.getUser());
  return paths.map((path) => path.split('/cache/')[1]);
}

describe('prefetch', () => {
  test('the documents and tiles of an unfinished order are saved', async () => {
    const map = buildOrderMap({ tiles: createTiles(1) });
    const { phone } = createPhone({ documents: [buildDocument()], map });

    await syncFiles(phone);

    expect(await listSavedFiles(phone)).toEqual([
      'documents/document-1.pdf',
      'tiles/version-1/15/0/7',
    ]);
  });

  test('nothing is saved for a done order', async () => {
    const orders = [buildOrder({ status: 'done' })];
    const { phone } = createPhone({ orders, documents: [buildDocument()], map: buildOrderMap() });

    await syncFiles(phone);

    expect(await listSavedFiles(phone)).toEqual([]);
  });

  test.each([
    ['5 MB on mobile data', 5 * MEGABYTE, false, 1],
    ['over 5 MB on mobile data', 5 * MEGABYTE + 1, false, 0],
    ['50 MB on Wi-Fi', 50 * MEGABYTE, true, 1],
    ['over 50 MB on Wi-Fi', 50 * MEGABYTE + 1, true, 0],
  ])('a document of %s', async (_, sizeBytes, isUnmetered, expectedCount) => {
    const { phone } = createPhone({ documents: [buildDocument({ sizeBytes })] });
    phone.adapters.network.setState({ isUnmetered });

    await syncFiles(phone);

    expect(await listSavedFiles(phone)).toHaveLength(expectedCount);
  });

  test('a tile that two orders share is downloaded once', async () => {
    const orders = [buildOrder({ id: 'order-a' }), buildOrder({ id: 'order-b' })];
    const { phone, download } = createPhone({ orders, map: buildOrderMap() });

    await syncFiles(phone);

    expect(download).toHaveBeenCalledTimes(1);
  });

  test('saved files are not downloaded again after a restart', async () => {
    const { phone, download } = createPhone({ documents: [buildDocument()], map: buildOrderMap() });
    await syncFiles(phone);

    await phone.restart();
    await syncFiles(phone);

    expect(download).toHaveBeenCalledTimes(2);
  });

  test('a file that always fails does not hold up the others', async () => {
    const documents = [buildDocument({ id: 'broken' }), buildDocument({ id: 'intact' })];
    const { phone, download } = createPhone({ documents });
    download.mockImplementation(async (url, path) => {
      if (url.endsWith('broken')) throw new Error('404');
      await phone.adapters.files.writeText(path, url);
    });

    await syncFiles(phone);

    expect(await listSavedFiles(phone)).toEqual(['documents/intact.pdf']);
  });

  test('downloading stops when the signal is lost', async () => {
    const { phone, download } = createPhone({ map: buildOrderMap({ tiles: createTiles(100) }) });
    download.mockImplementation(async () => {
      phone.goOffline();
      throw new Error('Network is unreachable');
    });

    await syncFiles(phone);

    expect(download).toHaveBeenCalledTimes(6);
  });

  test('a failed download is repeated after the next pull', async () => {
    const { phone, download } = createPhone({ documents: [buildDocument()] });
    download.mockRejectedValue(new Error('Connection reset'));
    await syncFiles(phone);

    download.mockRestore();
    await syncFiles(phone);

    expect(await listSavedFiles(phone)).toEqual(['documents/document-1.pdf']);
  });
});

describe('eviction', () => {
  test.each([
    ['done', [{ ...ORDER, status: 'done' }]],
    ['removed', []],
  ])('the files of an order that is %s are deleted', async (_, orders) => {
    const { phone } = createPhone({ documents: [buildDocument()], map: buildOrderMap() });
    await syncFiles(phone);

    setOrders(phone, orders);
    await syncFiles(phone);

    expect(await listSavedFiles(phone)).toEqual([]);
  });

  test('a tile stays while another order needs it', async () => {
    const orders = [buildOrder({ id: 'order-a' }), buildOrder({ id: 'order-b' })];
    const { phone, download } = createPhone({ orders, map: buildOrderMap() });
    await syncFiles(phone);

    setOrders(phone, [orders[1]]);
    await syncFiles(phone);

    expect(await listSavedFiles(phone)).toHaveLength(1);
    expect(download).toHaveBeenCalledTimes(1);
  });

  test('a new tile set replaces the saved one', async () => {
    const map = buildOrderMap({ tiles: createTiles(1) });
    const { phone } = createPhone({ map });
    await syncFiles(phone);

    phone.server.on('GET /orders/*/map', () => ({ ...map, tileSetVersion: 'version-2' }));
    await syncFiles(phone);

    expect(await listSavedFiles(phone)).toEqual(['tiles/version-2/15/0/7']);
  });

  test('a large document that was saved on Wi-Fi stays on mobile data', async () => {
    const { phone } = createPhone({ documents: [buildDocument({ sizeBytes: 20 * MEGABYTE })] });
    phone.adapters.network.setState({ isUnmetered: true });
    await syncFiles(phone);

    phone.adapters.network.setState({ isUnmetered: false });
    await syncFiles(phone);

    expect(await listSavedFiles(phone)).toHaveLength(1);
  });

  test('nothing is deleted while a screen has suspended eviction', async () => {
    const { phone } = createPhone({ documents: [buildDocument()] });
    await syncFiles(phone);

    phone.getUser().offlineFiles.suspendEviction();
    setOrders(phone, []);
    await syncFiles(phone);

    expect(await listSavedFiles(phone)).toHaveLength(1);
  });
});
