import { createUploadedPhoto } from '@/domain/photos';
import type { UserContext } from '@/services/context';
import { removePhotosWithoutOrder } from '@/services/photos/photoCache';
import {
  getConversationsQuery,
  getMessagesQuery,
  MESSAGES_KEY_PREFIX,
} from '@/services/queries/chat';
import { getCachedMessages, hasNewestMessages } from '@/services/queries/chatUpdates';
import type { Conversation } from '@/types/chat';
import type { Order } from '@/types/models';

/** Removes the messages and photos of the conversations that the user has lost access to. */
async function evictLostConversations(
  context: UserContext,
  conversations: Conversation[],
  orders: Order[],
): Promise<void> {
  const queryCache = context.cache.queryClient.getQueryCache();
  const keptIds = new Set<unknown>([...conversations, ...orders].map(({ id }) => id));
  const lostQueries = queryCache.findAll({
    queryKey: [MESSAGES_KEY_PREFIX],
    predicate: ({ queryKey, state }) => state.data !== undefined && !keptIds.has(queryKey[1]),
  });
  if (lostQueries.length === 0) return;

  // The photos of an order's chat are removed with the order.
  const keptPhotos = conversations
    .flatMap(({ id }) => getCachedMessages(context, id) ?? [])
    .flatMap(({ photoUrl }) => (photoUrl ? [createUploadedPhoto(photoUrl)] : []));
  await removePhotosWithoutOrder(context, keptPhotos);
  lostQueries.forEach((query) => queryCache.remove(query));
}

/** Keeps the newest messages available offline. Makes no request when no chat has changed. */
export async function pullChat(context: UserContext, orders: Order[]): Promise<void> {
  const { queryClient } = context.cache;
  const conversations = await queryClient.fetchQuery(getConversationsQuery(context));
  await evictLostConversations(context, conversations, orders);

  const doneIds = new Set(orders.filter(({ status }) => status === 'done').map(({ id }) => id));
  // Done orders accumulate for years, so their chats load on first use unless something is unread.
  const neededConversations = conversations.filter(
    ({ id, lastMessage, unreadCount }) =>
      getCachedMessages(context, id) || (lastMessage && (unreadCount > 0 || !doneIds.has(id))),
  );
  // One request at a time leaves a weak connection free for the outbox.
  for (const { id } of neededConversations) {
    if (hasNewestMessages(context, id)) continue;
    await queryClient.fetchQuery({ ...getMessagesQuery(context, id), staleTime: 0 });
  }
}
