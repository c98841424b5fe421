// The outbox on the phone's file store, with Expo's in-memory file system below it.
import { Directory, File, Paths } from 'expo-file-system';

import { buildOrder, buildProgressPayload } from '@/dev/testing/factories/orders';
import { stubProgressWrites } from '@/dev/testing/orderStubs';
import { createTestPhone } from '@/dev/testing/phone';
import { fileStore } from '@/native/core/fileStore';
import { importPhoto } from '@/services/photos/importPhoto';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

afterEach(() => jest.restoreAllMocks());

async function createPhoneWithQueuedPhoto() {
  const phone = createTestPhone({ orders: [buildOrder()] });
  Object.assign(phone.adapters.files, fileStore, {
    // Reads the file as React Native's networking does when it sends the form.
    async getUploadPart(path, mimeType) {
      const { uri } = await fileStore.getUploadPart(path, mimeType);
      return new Blob([await new File(uri).text()]);
    },
  });
  phone.adapters.compressPhoto.mockImplementation(async () => {
    const compressedFile = new File(Paths.cache, 'compressed.jpg');
    compressedFile.write('JPEG bytes');
    return compressedFile.uri;
  });
  stubProgressWrites(phone.server);

  const user = await phone.signIn();
  phone.goOffline();
  const photo = await importPhoto(phone.adapters, user, 'file:///capture.jpg');
  await user.outbox.enqueue('progress.create', buildProgressPayload({}, [photo]));
  return phone;
}

async function uploadAfterRestart(phone) {
  await phone.restart();
  phone.goOnline();
  await phone.getUser().sync.run();
  const uploads = phone.server.getRequests('POST /media');
  return Promise.all(uploads.map(({ body }) => body.get('file').text()));
}

test('a queued photo survives a purged cache directory', async () => {
  const phone = await createPhoneWithQueuedPhoto();

  Paths.cache.list().forEach((entry) => entry.delete());

  expect(await uploadAfterRestart(phone)).toEqual(['JPEG bytes']);
});

test('a queued photo survives a moved document directory', async () => {
  const phone = await createPhoneWithQueuedPhoto();
  const newContainer = new Directory('file:///new-container/');
  newContainer.create({ intermediates: true });
  const movedDirectory = new Directory(newContainer, Paths.document.name);

  await Paths.document.move(newContainer);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  expect(await uploadAfterRestart(phone)).toEqual(['JPEG bytes']);
});
