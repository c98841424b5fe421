import { CACHED_MESSAGE_COUNT } from '@/constants/chat';
import type { Conversation, LocalMessage, Message } from '@/types/chat';
import type { CurrentUser } from '@/types/models';
import type { OutboxItem } from '@/types/outbox';

import { getRecipients } from './conversations';
import { createUploadedPhoto } from './photos';

type Author = Pick<CurrentUser, 'id' | 'displayName'>;

/** Joins two ascending runs. If messages are missing between them, only `newer` remains. */
export function joinMessages(older: Message[], newer: Message[]): Message[] {
  const firstNumber = newer[0]?.sequenceNumber;
  if (firstNumber === undefined) return older;
  const preceding = older.filter(({ sequenceNumber }) => sequenceNumber < firstNumber);
  return preceding.at(-1)?.sequenceNumber === firstNumber - 1 ? [...preceding, ...newer] : newer;
}

/** Appends only the next message in sequence, so that the cached run never has a gap. */
export function appendMessage(
  messages: Message[] | undefined,
  message: Message,
): Message[] | undefined {
  const lastNumber = messages?.at(-1)?.sequenceNumber ?? 0;
  if (message.sequenceNumber !== lastNumber + 1) return messages;
  return [...(messages ?? []), message].slice(-CACHED_MESSAGE_COUNT);
}

function convertMessage(message: Message, conversation: Conversation, user: Author): LocalMessage {
  const { photoUrl, ...fields } = message;
  const content = { ...fields, photo: photoUrl ? createUploadedPhoto(photoUrl) : null, item: null };
  if (message.senderId !== user.id) return { ...content, status: null, readerNames: [] };

  const recipients = getRecipients(conversation, user.id);
  const readerNames = recipients
    .filter((member) => member.readSequenceNumber >= message.sequenceNumber)
    .map((member) => member.displayName);
  const isRead = recipients.length > 0 && readerNames.length === recipients.length;
  return { ...content, status: isRead ? 'read' : 'sent', readerNames };
}

function convertItem(item: OutboxItem<'chat.send'>, user: Author): LocalMessage {
  return {
    id: item.id,
    senderId: user.id,
    senderName: user.displayName,
    text: item.payload.text,
    photo: item.payload.photo,
    sentAt: item.createdAt,
    sequenceNumber: null,
    status: item.state === 'waiting' ? 'sending' : 'failed',
    readerNames: [],
    item,
  };
}

/** The server's messages in its order, followed by the conversation's unsent ones. */
export function getLocalMessages(
  conversation: Conversation,
  messages: Message[],
  items: OutboxItem<'chat.send'>[],
  user: Author,
): LocalMessage[] {
  // After a lost acknowledgement, a message is both on the server and in the outbox.
  const storedIds = new Set(messages.map((message) => message.id));
  const unsentItems = items.filter(
    ({ id, payload }) => payload.conversationId === conversation.id && !storedIds.has(id),
  );
  return [
    ...messages.map((message) => convertMessage(message, conversation, user)),
    ...unsentItems.map((item) => convertItem(item, user)),
  ];
}
