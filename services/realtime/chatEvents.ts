import type { UserContext } from '@/services/context';
import { getConversationsQuery } from '@/services/queries/chat';
import { cacheMessage, cacheReadCursor, hasNewestMessages } from '@/services/queries/chatUpdates';
import type { Message, ReadCursor } from '@/types/chat';

/** Applies chat events to the cache. They cause a request only if they show that data is missing. */
export function subscribeToChatEvents(context: UserContext, requestSync: () => void): void {
  const { realtime, cache } = context;

  /** True if writing the event has cancelled a refetch of the list. */
  function isListOutdated(): boolean {
    const { queryKey } = getConversationsQuery(context);
    return cache.queryClient.getQueryState(queryKey)?.isInvalidated ?? true;
  }

  realtime.subscribe('message:new', async (message: Message) => {
    await cacheMessage(context, message);
    if (isListOutdated() || !hasNewestMessages(context, message.conversationId)) requestSync();
  });

  realtime.subscribe('message:read', async (cursor: ReadCursor) => {
    await cacheReadCursor(context, cursor);
    if (isListOutdated()) requestSync();
  });
}
