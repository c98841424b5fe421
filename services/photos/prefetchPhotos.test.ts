import { buildOrder, buildProgressEntry } from '@/dev/testing/factories/orders';
import { createTestPhone } from '@/dev/testing/phone';
import { createUploadedPhoto } from '@/domain/photos';

import { getCachePath } from './photoCache';
import { prefetchPhotos } from './prefetchPhotos';

const PHOTO_URL = '/media/photo-1';

test.each([
  [true, true],
  [false, false],
])('with isUnmetered %p, a progress photo is saved: %p', async (isUnmetered, expected) => {
  const phone = createTestPhone({ orders: [buildOrder()] });
  phone.adapters.network.setState({ isUnmetered });
  phone.server.on('GET /orders/*/progress', () => [buildProgressEntry({ photoUrls: [PHOTO_URL] })]);
  const user = await phone.signIn();

  await prefetchPhotos(user);

  const path = getCachePath(user, createUploadedPhoto(PHOTO_URL), 'order-1');
  expect(await user.files.exists(path)).toBe(expected);
});
