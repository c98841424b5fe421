import { applyMessage, applyReadCursor } from '@/domain/conversations';
import { appendMessage } from '@/domain/messages';
import type { UserContext } from '@/services/context';
import type { Conversation, Message, ReadCursor } from '@/types/chat';

import { getConversationsQuery, getMessagesQuery } from './chat';

export function findCachedConversation(
  context: UserContext,
  conversationId: string,
): Conversation | undefined {
  const { queryKey } = getConversationsQuery(context);
  return context.cache.queryClient.getQueryData(queryKey)?.find(({ id }) => id === conversationId);
}

/** False if the conversation is not listed, or its last message is not the last cached one. */
export function hasNewestMessages(context: UserContext, conversationId: string): boolean {
  const conversation = findCachedConversation(context, conversationId);
  const { queryKey } = getMessagesQuery(context, conversationId);
  const lastCached = context.cache.queryClient.getQueryData(queryKey)?.at(-1);
  return conversation !== undefined && conversation.lastMessage?.id === lastCached?.id;
}

async function updateCachedConversation(
  context: UserContext,
  conversationId: string,
  update: (conversation: Conversation) => Conversation,
): Promise<void> {
  // A write would cancel the request that is about to list the conversation.
  if (!findCachedConversation(context, conversationId)) return;
  await context.cache.write(getConversationsQuery(context).queryKey, (conversations) =>
    conversations?.map((other) => (other.id === conversationId ? update(other) : other)),
  );
}

export function cacheConversation(context: UserContext, conversation: Conversation): Promise<void> {
  return context.cache.write(getConversationsQuery(context).queryKey, (conversations = []) => [
    ...conversations.filter(({ id }) => id !== conversation.id),
    conversation,
  ]);
}

/** Applies a message from an event or an acknowledgement. Applying it twice changes nothing. */
export async function cacheMessage(context: UserContext, message: Message): Promise<void> {
  const { conversationId } = message;
  const { queryKey } = getMessagesQuery(context, conversationId);
  const cached = context.cache.queryClient.getQueryData(queryKey);
  // A write would cancel the request that loads the first messages.
  const isLoaded = cached !== undefined || message.sequenceNumber === 1;
  await Promise.all([
    isLoaded && context.cache.write(queryKey, (messages) => appendMessage(messages, message)),
    updateCachedConversation(context, conversationId, (conversation) =>
      applyMessage(conversation, message, context.userId),
    ),
  ]);
}

export function cacheReadCursor(context: UserContext, cursor: ReadCursor): Promise<void> {
  return updateCachedConversation(context, cursor.conversationId, (conversation) =>
    applyReadCursor(conversation, cursor, context.userId),
  );
}
