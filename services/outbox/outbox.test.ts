import { createErrorResponse } from '@/dev/testing/adapters/stubServer';
import { buildTimeEntry } from '@/dev/testing/factories/time';
import {
  acceptTimeEntries,
  createSignedInPhone,
  enqueueTimeEntry,
  getOutboxItems,
  getSentEntryIds,
  reconnectAndSync,
} from '@/dev/testing/outbox';

import { findDependentItems } from './queues';

/** A phone whose first entry was refused and whose second entry waits behind it. */
async function createPhoneWithRefusal() {
  const phone = await createSignedInPhone();
  phone.goOffline();
  const refusedEntry = await enqueueTimeEntry(phone);
  const laterEntry = await enqueueTimeEntry(phone);
  phone.server.on('POST /time-entries', () => createErrorResponse(409, 'time_entry_overlap'));
  await reconnectAndSync(phone);
  acceptTimeEntries(phone);
  phone.server.requests.length = 0;
  return {
    phone,
    ...phone.getUser(),
    refusedItem: getOutboxItems(phone)[0],
    refusedEntry,
    laterEntry,
  };
}

describe('storing', () => {
  test('an item is one storage key with its owner, format version and sequence number', async () => {
    const phone = await createSignedInPhone();
    phone.goOffline();

    await enqueueTimeEntry(phone);

    const [{ id }] = getOutboxItems(phone);
    const json = await phone.adapters.storage.getItem(`outbox:user-jonas:${id}`);
    expect(JSON.parse(json)).toMatchObject({
      id,
      ownerId: 'user-jonas',
      formatVersion: 1,
      sequenceNumber: 1,
    });
  });

  test('a storage error rejects the save and adds no item', async () => {
    const phone = await createSignedInPhone();
    jest.spyOn(phone.adapters.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(enqueueTimeEntry(phone)).rejects.toMatchObject({ code: 'storage_full' });
    expect(getOutboxItems(phone)).toEqual([]);
  });

  test('items survive a restart and are sent in the order of saving', async () => {
    const phone = await createSignedInPhone();
    phone.goOffline();
    const entries = await Promise.all(Array.from({ length: 12 }, () => enqueueTimeEntry(phone)));

    await phone.restart();
    await reconnectAndSync(phone);

    expect(getSentEntryIds(phone)).toEqual(entries.map((entry) => entry.id));
  });
});

describe('after a refusal', () => {
  test('Retry sends the item and those behind it', async () => {
    const { phone, outbox, sync, refusedItem, refusedEntry, laterEntry } =
      await createPhoneWithRefusal();

    await outbox.retry(refusedItem.id);
    await sync.run();

    expect(getSentEntryIds(phone)).toEqual([refusedEntry.id, laterEntry.id]);
  });

  test('an edited item keeps its position', async () => {
    const { phone, outbox, sync, refusedItem, laterEntry } = await createPhoneWithRefusal();
    const editedEntry = buildTimeEntry();

    await outbox.replace(refusedItem.id, 'time.change', { action: 'create', entry: editedEntry });
    await sync.run();

    expect(getSentEntryIds(phone)).toEqual([editedEntry.id, laterEntry.id]);
  });

  test('Discard lets the rest of the queue go out', async () => {
    const { phone, outbox, sync, refusedItem, laterEntry } = await createPhoneWithRefusal();

    await outbox.discard(refusedItem.id);
    await sync.run();

    expect(getSentEntryIds(phone)).toEqual([laterEntry.id]);
  });

  test('the dependent items are those that need the refused record', async () => {
    const { phone, outbox, refusedItem, refusedEntry } = await createPhoneWithRefusal();
    const deletion = { action: 'delete', entry: refusedEntry } as const;
    await outbox.enqueue('time.change', deletion);

    const dependentItems = findDependentItems(getOutboxItems(phone), refusedItem);

    expect(dependentItems.map((item) => item.payload)).toEqual([deletion]);
  });

  test('Discard also removes the dependent items', async () => {
    const { phone, outbox, refusedItem, refusedEntry, laterEntry } = await createPhoneWithRefusal();
    phone.goOffline();
    await outbox.enqueue('time.change', { action: 'delete', entry: refusedEntry });

    await outbox.discard(refusedItem.id);

    expect(getOutboxItems(phone)).toMatchObject([{ payload: { entry: laterEntry } }]);
  });

  test('a restart keeps the item and its reason', async () => {
    const { phone } = await createPhoneWithRefusal();

    await phone.restart();

    expect(getOutboxItems(phone)[0]).toMatchObject({
      state: 'refused',
      errorCode: 'time_entry_overlap',
    });
  });
});

test('an item that the server may have stored cannot be discarded', async () => {
  const phone = await createSignedInPhone();
  phone.server.on('POST /time-entries', () => createErrorResponse(500, 'internal_error'));
  await enqueueTimeEntry(phone);
  await phone.getUser().sync.run();

  await phone.getUser().outbox.discard(getOutboxItems(phone)[0].id);

  expect(getOutboxItems(phone)).toHaveLength(1);
});
