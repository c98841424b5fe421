import { launchImageLibraryAsync } from 'expo-image-picker';

import { pickPhotos } from './pickPhotos';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

test('the picker offers up to maxCount images and returns their URIs', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a.jpg' }],
  });

  expect(await pickPhotos(3)).toEqual(['file:///a.jpg']);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: 'images', selectionLimit: 3 }),
  );
});

test('cancelling returns no URI', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhotos(3)).toEqual([]);
});
