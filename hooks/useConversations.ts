import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { buildChatList } from '@/domain/chatList';
import { applyReadCursor, createOrderConversation } from '@/domain/conversations';
import { getConversationsQuery } from '@/services/queries/chat';
import { cacheConversation } from '@/services/queries/chatUpdates';
import type { Conversation } from '@/types/chat';
import type { Schemas } from '@/types/models';

import { useCurrentUser } from './useCurrentUser';
import { useOrder, useOrders } from './useOrders';
import { useUnsentItems } from './useOutbox';
import { useUserServices } from './useServices';

/** The server's list with the unsent read cursors applied. */
function useListedConversations() {
  const context = useUserServices();
  const { userId } = context;
  const query = useQuery(getConversationsQuery(context));
  const readItems = useUnsentItems(['chat.read']);

  const conversations = useMemo(
    () =>
      query.data?.map((conversation) =>
        readItems
          .filter(({ payload }) => payload.conversationId === conversation.id)
          .reduce(
            (result, { payload }) => applyReadCursor(result, { ...payload, userId }, userId),
            conversation,
          ),
      ),
    [query.data, readItems, userId],
  );
  return { conversations, query };
}

/** The unread messages of one conversation, or of all. */
export function useUnreadCount(conversationId?: string): number {
  const { conversations = [] } = useListedConversations();
  return conversations
    .filter(({ id }) => conversationId === undefined || id === conversationId)
    .reduce((sum, { unreadCount }) => sum + unreadCount, 0);
}

/** `entries` is undefined until the list has loaded once. */
export function useChatList() {
  const { conversations, query } = useListedConversations();
  const { orders } = useOrders();
  const items = useUnsentItems(['chat.send']);
  const user = useCurrentUser();

  const entries = useMemo(
    () => conversations && buildChatList(conversations, orders ?? [], items, user),
    [conversations, items, orders, user],
  );
  return { entries, query };
}

/** `conversation` is undefined while the list is not loaded, and when the user is not a member. */
export function useConversation(conversationId: string) {
  const { conversations, query } = useListedConversations();
  const { order } = useOrder(conversationId);
  const listed = conversations?.find(({ id }) => id === conversationId);
  const isListLoaded = conversations !== undefined;

  const conversation = useMemo(
    () => listed ?? (isListLoaded && order ? createOrderConversation(order) : undefined),
    [isListLoaded, listed, order],
  );
  return { conversation, order, query };
}

/** Returns a function that finds the direct chat with a colleague. Only creating one needs signal. */
export function useDirectConversationId(): (colleagueId: string) => Promise<string> {
  const context = useUserServices();

  return async (colleagueId) => {
    const existing = context.cache.queryClient
      .getQueryData(getConversationsQuery(context).queryKey)
      ?.find(({ kind, memberIds }) => kind === 'direct' && memberIds.includes(colleagueId));
    if (existing) return existing.id;

    const body: Schemas['ConversationCreate'] = { userId: colleagueId };
    const conversation = await context.api.post<Conversation>('/conversations', body);
    await cacheConversation(context, conversation);
    return conversation.id;
  };
}
