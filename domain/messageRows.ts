import type { LocalMessage } from '@/types/chat';

import { getLocalDate, type LocalDate } from './calendar';

/** A message and the separators above it. */
export interface MessageRow {
  message: LocalMessage;
  /** Set for the first message of a day. */
  date: LocalDate | null;
  isFirstUnread: boolean;
  /** True for the first of one sender's consecutive messages, which shows the sender's name. */
  isFirstOfSender: boolean;
}

function findFirstUnread(messages: LocalMessage[], readSequenceNumber: number) {
  // The first unread message may be among the older ones that are not loaded.
  if ((messages[0]?.sequenceNumber ?? 0) > readSequenceNumber + 1) return undefined;
  return messages.find(
    ({ status, sequenceNumber }) => status === null && (sequenceNumber ?? 0) > readSequenceNumber,
  );
}

/** With `readSequenceNumber` null, no row is marked as the first unread one. */
export function buildMessageRows(
  messages: LocalMessage[],
  readSequenceNumber: number | null,
  timeZone: string,
): MessageRow[] {
  const firstUnread =
    readSequenceNumber === null ? undefined : findFirstUnread(messages, readSequenceNumber);
  const dates = messages.map((message) => getLocalDate(message.sentAt, timeZone));

  return messages.map((message, index) => {
    const date = dates[index] === dates[index - 1] ? null : (dates[index] ?? null);
    const isFirstUnread = message === firstUnread;
    const hasSameSender = message.senderId === messages[index - 1]?.senderId;
    return {
      message,
      date,
      isFirstUnread,
      isFirstOfSender: !hasSameSender || date !== null || isFirstUnread,
    };
  });
}
