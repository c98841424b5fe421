import type { Conversation, Message, ReadCursor } from '@/types/chat';
import type { Order } from '@/types/models';

function getLastSequenceNumber({ lastMessage }: Conversation): number {
  return lastMessage?.sequenceNumber ?? 0;
}

export function getReadSequenceNumber({ members }: Conversation, userId: string): number {
  return members.find((member) => member.userId === userId)?.readSequenceNumber ?? 0;
}

/** The active members other than `userId`. A deactivated member never reads a message. */
export function getRecipients({ members }: Conversation, userId: string): Conversation['members'] {
  return members.filter((member) => member.active && member.userId !== userId);
}

/** Returns `conversation` as `userId` sees it after `message`. A known message changes nothing. */
export function applyMessage(
  conversation: Conversation,
  message: Message,
  userId: string,
): Conversation {
  if (message.sequenceNumber <= getLastSequenceNumber(conversation)) return conversation;
  return {
    ...conversation,
    lastMessage: message,
    lastMessageAt: message.sentAt,
    unreadCount: conversation.unreadCount + (message.senderId === userId ? 0 : 1),
  };
}

/** Returns `conversation` as `userId` sees it after a member's cursor moved. It never moves back. */
export function applyReadCursor(
  conversation: Conversation,
  cursor: ReadCursor,
  userId: string,
): Conversation {
  const { sequenceNumber } = cursor;
  if (sequenceNumber <= getReadSequenceNumber(conversation, cursor.userId)) return conversation;
  const members = conversation.members.map((member) =>
    member.userId === cursor.userId ? { ...member, readSequenceNumber: sequenceNumber } : member,
  );
  if (cursor.userId !== userId) return { ...conversation, members };

  // An upper bound if own messages follow the cursor. The next pull brings the exact count.
  const laterCount = Math.max(0, getLastSequenceNumber(conversation) - sequenceNumber);
  return { ...conversation, members, unreadCount: Math.min(conversation.unreadCount, laterCount) };
}

/** The chat of an order that the server does not list: it was created offline, or is done. */
export function createOrderConversation(order: Order): Conversation {
  return {
    id: order.id,
    kind: 'order',
    orderId: order.id,
    title: order.title,
    memberIds: order.assigneeIds,
    members: [],
    lastMessage: null,
    lastMessageAt: null,
    unreadCount: 0,
  };
}
