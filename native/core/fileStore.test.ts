import { File } from 'expo-file-system';

import { fileStore } from './fileStore';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

test('text is read back from a directory that the write created', async () => {
  await fileStore.writeText('read/nested/file.json', 'Rückegasse');

  expect(await fileStore.readText('read/nested/file.json')).toBe('Rückegasse');
});

test('a write replaces the file', async () => {
  await fileStore.writeText('replace/file.json', 'old');

  await fileStore.writeText('replace/file.json', 'new');

  expect(await fileStore.readText('replace/file.json')).toBe('new');
});

test('list names the entries directly inside a directory', async () => {
  await fileStore.writeText('list/file.json', '');
  await fileStore.writeText('list/nested/other.json', '');

  expect((await fileStore.list('list')).sort()).toEqual(['file.json', 'nested']);
});

test('a missing directory lists as empty', async () => {
  expect(await fileStore.list('missing')).toEqual([]);
});

test.each(['remove', 'remove/file.json'])('removing %s deletes the file', async (path) => {
  await fileStore.writeText('remove/file.json', '');

  await fileStore.remove(path);

  expect(await fileStore.exists('remove/file.json')).toBe(false);
});

test('an interrupted download leaves no file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    (destination as File).write('partial');
    throw new Error('connection reset');
  });
  const options = { headers: {}, signal: new AbortController().signal };

  await expect(
    fileStore.download('https://server.example.org/x', 'download/x', options),
  ).rejects.toThrow();
  expect(await fileStore.exists('download/x')).toBe(false);
});

test('an upload names the file by its current URI', async () => {
  expect(await fileStore.getUploadPart('unsent/photo.jpg', 'image/jpeg')).toEqual({
    uri: await fileStore.getUri('unsent/photo.jpg'),
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
