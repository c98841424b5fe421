import type { Conversation, LocalMessage } from '@/types/chat';
import type { CurrentUser, Order } from '@/types/models';
import type { OutboxItem } from '@/types/outbox';

import { createOrderConversation } from './conversations';
import { getLocalMessages } from './messages';

export interface ChatListEntry {
  conversation: Conversation;
  /** Includes unsent messages. */
  lastMessage: LocalMessage | null;
  orderNumber: string | null;
}

const KIND_RANKS = { team: 0, direct: 1, order: 2 };

function getActivityTime({ lastMessage }: ChatListEntry): number {
  return lastMessage ? Date.parse(lastMessage.sentAt) : 0;
}

function compareEntries(first: ChatListEntry, second: ChatListEntry): number {
  // A message written offline arrives with an old time, which must not bury an unread chat.
  return (
    Math.sign(second.conversation.unreadCount) - Math.sign(first.conversation.unreadCount) ||
    getActivityTime(second) - getActivityTime(first) ||
    KIND_RANKS[first.conversation.kind] - KIND_RANKS[second.conversation.kind]
  );
}

/** Unread chats first, then by last message. Adds the order chats that the server does not list yet. */
export function buildChatList(
  conversations: Conversation[],
  orders: Order[],
  items: OutboxItem<'chat.send'>[],
  user: CurrentUser,
): ChatListEntry[] {
  const listedIds = new Set(conversations.map(({ id }) => id));
  const idsWithItems = new Set(items.map(({ payload }) => payload.conversationId));
  const orderNumbers = new Map(orders.map(({ id, number }) => [id, number]));
  const unlistedConversations = orders
    .filter(({ id, status }) => !listedIds.has(id) && (status !== 'done' || idsWithItems.has(id)))
    .map(createOrderConversation);

  return [...conversations, ...unlistedConversations]
    .map((conversation) => {
      const messages = conversation.lastMessage ? [conversation.lastMessage] : [];
      return {
        conversation,
        lastMessage: getLocalMessages(conversation, messages, items, user).at(-1) ?? null,
        orderNumber: orderNumbers.get(conversation.id) ?? null,
      };
    })
    .sort(compareEntries);
}
