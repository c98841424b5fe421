import type { LocalPhoto } from '../photos';

interface ConversationReference {
  conversationId: string;
  /** Names the conversation on the Sync screen, also after the user has lost access to it. */
  conversationTitle: string;
}

/** Maps each kind of outbox item to its payload. */
export interface ChatPayloads {
  /** The item's `id` and `createdAt` are the message's `id` and `sentAt`. */
  'chat.send': ConversationReference & {
    orderId: string | null;
    text: string | null;
    photo: LocalPhoto | null;
  };
  'chat.read': ConversationReference & { sequenceNumber: number };
}
