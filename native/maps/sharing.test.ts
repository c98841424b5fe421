import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

const mockCopy = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  function Entry(...parts) {
    const uri = parts.map((part) => part.uri ?? part).join('/');
    return { uri, create() {}, copy: (target) => mockCopy(uri, target.uri) };
  }
  return { Paths: { cache: 'file:///cache' }, Directory: Entry, File: Entry };
});

test('a copy with the document name is shared', async () => {
  await sharing.shareFile('file:///documents/1.csv', { name: 'Polter.csv', mimeType: 'text/csv' });

  expect(mockCopy).toHaveBeenCalledWith(
    'file:///documents/1.csv',
    'file:///cache/shared/Polter.csv',
  );
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/shared/Polter.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});
