import { stubChat } from '@/dev/testing/chat';
import { buildMessage, buildMessages } from '@/dev/testing/factories/chat';
import { createTestPhone } from '@/dev/testing/phone';
import { getConversationsQuery } from '@/services/queries/chat';
import { findCachedConversation, getCachedMessages } from '@/services/queries/chatUpdates';

import { subscribeToChatEvents } from './chatEvents';

/** Subscribes with a `receiveEvent` that resolves when the event has been handled. */
async function subscribeWithMessages(messages) {
  const phone = createTestPhone();
  stubChat(phone, messages);
  const user = await phone.signIn();
  const listeners = new Map();
  const requestSync = jest.fn();
  const realtime = { subscribe: (name, listener) => listeners.set(name, listener) };
  subscribeToChatEvents({ ...user, realtime }, requestSync);
  return { user, requestSync, receiveEvent: (name, payload) => listeners.get(name)(payload) };
}

it.each([0, 2])('caches the message after %i others without a request', async (count) => {
  const { user, requestSync, receiveEvent } = await subscribeWithMessages(buildMessages(1, count));

  await receiveEvent('message:new', buildMessage(count + 1));

  expect(getCachedMessages(user, 'team-north')).toEqual(buildMessages(1, count + 1));
  expect(requestSync).not.toHaveBeenCalled();
});

it('pulls on a gap in the sequence numbers', async () => {
  const { requestSync, receiveEvent } = await subscribeWithMessages(buildMessages(1, 2));

  await receiveEvent('message:new', buildMessage(4));

  expect(requestSync).toHaveBeenCalledTimes(1);
});

it('pulls for a message of an unlisted conversation', async () => {
  const { requestSync, receiveEvent } = await subscribeWithMessages([]);

  await receiveEvent('message:new', buildMessage(1, { conversationId: 'direct-1' }));

  expect(requestSync).toHaveBeenCalledTimes(1);
});

it('pulls again when a message interrupts a refetch of the list', async () => {
  const { user, requestSync, receiveEvent } = await subscribeWithMessages([]);
  await user.cache.invalidate({ queryKey: getConversationsQuery(user).queryKey });

  await receiveEvent('message:new', buildMessage(1));

  expect(requestSync).toHaveBeenCalledTimes(1);
});

it('clears the unread count when the user reads on another phone', async () => {
  const { user, receiveEvent } = await subscribeWithMessages(buildMessages(1, 2));
  const cursor = { conversationId: 'team-north', userId: user.userId, sequenceNumber: 2 };

  await receiveEvent('message:read', cursor);

  expect(findCachedConversation(user, 'team-north').unreadCount).toBe(0);
});
