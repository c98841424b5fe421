import type { Schemas } from './models';
import type { OutboxItem } from './outbox';
import type { LocalPhoto, Photo } from './photos';

export type Conversation = Schemas['Conversation'];
export type Message = Schemas['Message'];
export type ReadCursor = Schemas['MessageReadEvent'];

export type MessageStatus = 'sending' | 'sent' | 'read' | 'failed';

/** A message from the server or from the outbox, as the screens show it. */
export interface LocalMessage {
  id: string;
  senderId: string;
  senderName: string;
  text: string | null;
  photo: Photo | null;
  sentAt: string;
  /** Null until the server has numbered the message. */
  sequenceNumber: number | null;
  /** Null for the messages of other users. */
  status: MessageStatus | null;
  /** The other members who have read the user's own message. */
  readerNames: string[];
  /** Set while the message is in the outbox. */
  item: OutboxItem<'chat.send'> | null;
}

export interface MessageDraft {
  text: string;
  photos: LocalPhoto[];
}
