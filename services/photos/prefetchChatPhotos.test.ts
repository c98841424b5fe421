import { stubChat } from '@/dev/testing/chat';
import { buildMember, buildMessage } from '@/dev/testing/factories/chat';
import { createTestPhone } from '@/dev/testing/phone';
import { createUploadedPhoto } from '@/domain/photos';

import { getCachePath } from './photoCache';

it('saves the photo of an unread message and not that of a read one', async () => {
  const phone = createTestPhone();
  const urls = ['/media/read', '/media/unread'];
  const messages = urls.map((photoUrl, index) => buildMessage(index + 1, { photoUrl }));
  stubChat(phone, messages, { members: [buildMember('Jonas', { readSequenceNumber: 1 })] });
  const user = await phone.signIn();

  await user.offlineFiles.prefetch();

  const paths = urls.map((url) => getCachePath(user, createUploadedPhoto(url), null));
  expect(await Promise.all(paths.map(user.files.exists))).toEqual([false, true]);
});
