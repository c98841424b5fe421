import { buildUser } from '@/dev/testing/factories/accounts';
import { buildConversation, buildMessage, buildSendPayload } from '@/dev/testing/factories/chat';
import { buildOrder, buildOutboxItem } from '@/dev/testing/factories/orders';

import { buildChatList } from './chatList';

function buildChat(id, sentAt, unreadCount = 0) {
  return buildConversation({ id, unreadCount, lastMessage: buildMessage(1, { sentAt }) });
}

function listIds({ conversations = [], orders = [], items = [] }) {
  const entries = buildChatList(conversations, orders, items, buildUser());
  return entries.map(({ conversation }) => conversation.id);
}

const recentChat = buildChat('recent', '2027-01-11T09:00:00Z');
const oldChat = buildChat('old', '2027-01-04T09:00:00Z');

it('orders chats by their last message, with empty ones last', () => {
  const conversations = [buildConversation({ id: 'empty' }), oldChat, recentChat];

  expect(listIds({ conversations })).toEqual(['recent', 'old', 'empty']);
});

it('puts an unread chat above a more recent one', () => {
  const conversations = [recentChat, { ...oldChat, unreadCount: 1 }];

  expect(listIds({ conversations })).toEqual(['old', 'recent']);
});

it('counts an unsent message as the last one', () => {
  const items = [buildOutboxItem('chat.send', buildSendPayload({ conversationId: 'old' }))];

  expect(listIds({ conversations: [recentChat, oldChat], items })).toEqual(['old', 'recent']);
});

it('adds the chat of an order that the server does not know yet', () => {
  expect(listIds({ orders: [buildOrder()] })).toEqual(['order-1']);
});

it('omits the empty chat of a done order', () => {
  expect(listIds({ orders: [buildOrder({ status: 'done' })] })).toEqual([]);
});
