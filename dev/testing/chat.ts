import type { Conversation, Message } from '@/types/chat';
import type { Schemas } from '@/types/models';

import { buildConversation, buildMessage } from './factories/chat';
import type { TestPhone } from './phone';

/** Serves one conversation with `messages`, all unread, and acknowledges the chat events. */
export function stubChat(
  { server, emitter }: TestPhone,
  messages: Message[] = [],
  overrides: Partial<Conversation> = {},
): void {
  const lastMessage = messages.at(-1) ?? null;
  server.on('GET /conversations', () => [
    buildConversation({ lastMessage, unreadCount: messages.length, ...overrides }),
  ]);
  server.on('GET /conversations/*/messages', ({ params }) => {
    const limit = Number(params.limit ?? 200);
    const end = Number(params.beforeSequenceNumber ?? messages.length + 1) - 1;
    const start = Number(params.afterSequenceNumber ?? Math.max(0, end - limit));
    return messages.slice(start, Math.min(end, start + limit));
  });

  let lastNumber = messages.length;
  emitter.on('message:send', (body: Schemas['MessageSend']) => {
    lastNumber += 1;
    return { message: buildMessage(lastNumber, { ...body, senderId: 'user-jonas' }) };
  });
  emitter.on('message:read', () => ({}));
}

export function getSentPayloads({ emitter }: TestPhone, eventName: string): unknown[] {
  return emitter.sentEvents.filter(({ name }) => name === eventName).map(({ payload }) => payload);
}
