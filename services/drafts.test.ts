import { createMemoryStorage } from '@/dev/testing/adapters/storage';

import { openDrafts } from './drafts';

async function createStorageWithDraft() {
  const storage = createMemoryStorage();
  const drafts = await openDrafts(storage, 'user-a');
  await drafts.set('form', { recordId: 'record-1', value: { note: 'Polter am Weg' } });
  return { storage, drafts };
}

test('a draft survives a restart', async () => {
  const { storage } = await createStorageWithDraft();

  expect((await openDrafts(storage, 'user-a')).get('form')).toEqual({ note: 'Polter am Weg' });
});

test('another user does not see the draft', async () => {
  const { storage } = await createStorageWithDraft();

  expect((await openDrafts(storage, 'user-b')).get('form')).toBeUndefined();
});

test('a removed draft stays removed after a restart', async () => {
  const { storage, drafts } = await createStorageWithDraft();

  await drafts.remove('form');

  expect((await openDrafts(storage, 'user-a')).get('form')).toBeUndefined();
});

test('a draft stays when other records are in the outbox', async () => {
  const { drafts } = await createStorageWithDraft();

  await drafts.removeSaved(['record-2']);

  expect(drafts.get('form')).toEqual({ note: 'Polter am Weg' });
});
