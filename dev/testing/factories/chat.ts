import type { Conversation, Message } from '@/types/chat';
import type { ChatPayloads } from '@/types/outbox/chat';

type Member = Conversation['members'][number];

/** Message number `sequenceNumber` of the team channel, from Anna. */
export function buildMessage(sequenceNumber = 1, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${sequenceNumber}`,
    conversationId: 'team-north',
    senderId: 'user-anna',
    senderName: 'Anna Keller',
    text: `Text ${sequenceNumber}`,
    photoUrl: null,
    sentAt: '2027-01-11T08:12:00Z',
    sequenceNumber,
    ...overrides,
  };
}

export function buildMessages(firstNumber: number, lastNumber: number): Message[] {
  const length = lastNumber - firstNumber + 1;
  return Array.from({ length }, (_, index) => buildMessage(firstNumber + index));
}

export function buildMember(name: string, overrides: Partial<Member> = {}): Member {
  const userId = `user-${name.toLowerCase()}`;
  return { userId, displayName: name, active: true, readSequenceNumber: 0, ...overrides };
}

/** The team channel of Anna and Jonas. */
export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  const members = overrides.members ?? [buildMember('Anna'), buildMember('Jonas')];
  return {
    id: 'team-north',
    kind: 'team',
    orderId: null,
    title: 'Rotte Nord',
    memberIds: members.map(({ userId }) => userId),
    members,
    lastMessage: null,
    lastMessageAt: overrides.lastMessage?.sentAt ?? null,
    unreadCount: 0,
    ...overrides,
  };
}

export function buildSendPayload(
  overrides: Partial<ChatPayloads['chat.send']> = {},
): ChatPayloads['chat.send'] {
  return {
    conversationId: 'team-north',
    conversationTitle: 'Rotte Nord',
    orderId: null,
    text: 'I need diesel.',
    photo: null,
    ...overrides,
  };
}
