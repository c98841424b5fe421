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

export function getCachedMessages(
  context: UserContext,
  conversationId: string,
): Message[] | undefined {
  return context.cache.queryClient.getQueryData(getMessagesQuery(context, conversationId).queryKey);
}

/** False if the conversation is not listed, or its last message is not the last cached one. */
export function hasNewestMessages(context: UserContext, conversationId: string): boolean {
  const conversation = findCachedConversation(context, conversationId);
  const lastCached = getCachedMessages(context, conversationId)?.at(-1);
  return conversation !== undefined && conversation.lastMessage?.id === lastCached?.id;
}

async function updateCachedConversation(
  context: UserContext,
  conversationId: string,
  update: (conversation: Conversation) => Conversation,
): Promise<void> {
  const cached = findCachedConversation(context, conversationId);
  // A write cancels a refetch of the list, so it is made only for a change.
  if (!cached || update(cached) === cached) return;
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
  const cached = getCachedMessages(context, conversationId);
  // After a gap, a write would cancel the request that loads the missing messages.
  const isNext = appendMessage(cached, message) !== cached;
  await Promise.all([
    isNext && context.cache.write(queryKey, (messages) => appendMessage(messages, message)),
    updateCachedConversation(context, conversationId, (conversation) =>
      applyMessage(conversation, message, context.userId),
    ),
  ]);
}

/** Also loads the messages that are missing before `message`, without which it cannot be shown. */
export async function cacheSentMessage(context: UserContext, message: Message): Promise<void> {
  const { cache } = context;
  const query = getMessagesQuery(context, message.conversationId);
  await cacheMessage(context, message);
  const lastCached = getCachedMessages(context, message.conversationId)?.at(-1);
  if (lastCached && lastCached.sequenceNumber >= message.sequenceNumber) return;

  await cache.invalidate({ queryKey: query.queryKey });
  const messages = await cache.queryClient.fetchQuery(query);
  // Resolves when they are on disk.
  await cache.write(query.queryKey, (current) => current ?? messages);
}

export function cacheReadCursor(context: UserContext, cursor: ReadCursor): Promise<void> {
  return updateCachedConversation(context, cursor.conversationId, (conversation) =>
    applyReadCursor(conversation, cursor, context.userId),
  );
}
