import { stubChat } from '@/dev/testing/chat';
import { buildConversation, buildMessage, buildMessages } from '@/dev/testing/factories/chat';
import { buildOrder } from '@/dev/testing/factories/orders';
import { createTestPhone } from '@/dev/testing/phone';
import { createUploadedPhoto } from '@/domain/photos';
import { loadPhoto } from '@/services/photos/photoCache';
import { getMessagesQuery } from '@/services/queries/chat';
import { getCachedMessages } from '@/services/queries/chatUpdates';

async function signInWithMessages(messages) {
  const phone = createTestPhone();
  stubChat(phone, messages);
  const user = await phone.signIn();
  phone.server.requests.length = 0;
  return { phone, user };
}

it('keeps the messages of a chat that was never opened across a restart', async () => {
  const { phone } = await signInWithMessages(buildMessages(1, 3));

  phone.goOffline();
  await phone.restart();

  expect(getCachedMessages(phone.getUser(), 'team-north')).toEqual(buildMessages(1, 3));
});

it('makes no chat request when nothing has changed', async () => {
  const { phone, user } = await signInWithMessages(buildMessages(1, 3));

  await user.sync.run();

  const routes = phone.server.requests.map(({ route }) => route);
  expect(routes).toEqual(['GET /sync/versions', 'GET /orders']);
});

it('requests only the missed messages', async () => {
  const { phone, user } = await signInWithMessages(buildMessages(1, 3));
  stubChat(phone, buildMessages(1, 5));

  await user.sync.refresh();

  const requests = phone.server.getRequests('GET /conversations/*/messages');
  expect(requests).toMatchObject([{ params: { afterSequenceNumber: 2 } }]);
  expect(getCachedMessages(phone.getUser(), 'team-north')).toEqual(buildMessages(1, 5));
});

it('caches the newest 200 after 250 missed messages', async () => {
  const { phone, user } = await signInWithMessages(buildMessages(1, 3));
  stubChat(phone, buildMessages(1, 253));

  await user.sync.refresh();

  expect(getCachedMessages(phone.getUser(), 'team-north')).toEqual(buildMessages(54, 253));
});

it('replaces messages that a database restore has removed', async () => {
  const { phone, user } = await signInWithMessages(buildMessages(1, 2));
  const restoredMessages = [buildMessage(1), buildMessage(2, { id: 'other' }), buildMessage(3)];
  stubChat(phone, restoredMessages);

  await user.sync.refresh();

  expect(getCachedMessages(phone.getUser(), 'team-north')).toEqual(restoredMessages);
});

it('does not prefetch the read chat of a done order', async () => {
  const phone = createTestPhone({ orders: [buildOrder({ status: 'done' })] });
  stubChat(phone, buildMessages(1, 2), { id: 'order-1', kind: 'order', unreadCount: 0 });

  await phone.signIn();

  expect(phone.server.getRequests('GET /conversations/*/messages')).toEqual([]);
});

describe('when the user loses a conversation', () => {
  const lostMessage = buildMessage(1, { photoUrl: '/media/lost' });

  it('removes its messages for good', async () => {
    const { phone, user } = await signInWithMessages([lostMessage]);
    phone.server.on('GET /conversations', () => []);

    await user.sync.refresh();
    await phone.restart();

    expect(getCachedMessages(phone.getUser(), 'team-north')).toBeUndefined();
  });

  it('removes its photos and keeps those of other chats', async () => {
    const { phone, user } = await signInWithMessages([lostMessage]);
    const keptMessage = buildMessage(1, { conversationId: 'direct-1', photoUrl: '/media/kept' });
    const directChat = buildConversation({ id: 'direct-1', lastMessage: keptMessage });
    await user.cache.write(getMessagesQuery(user, 'direct-1').queryKey, () => [keptMessage]);
    const lostPath = await loadPhoto(user, createUploadedPhoto('/media/lost'), null);
    const keptPath = await loadPhoto(user, createUploadedPhoto('/media/kept'), null);
    phone.server.on('GET /conversations', () => [directChat]);

    await user.sync.refresh();

    expect(await user.files.exists(lostPath)).toBe(false);
    expect(await user.files.exists(keptPath)).toBe(true);
  });
});
