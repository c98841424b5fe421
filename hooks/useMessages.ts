import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { OLDER_MESSAGES_PAGE_SIZE } from '@/constants/chat';
import { getLocalMessages, joinMessages } from '@/domain/messages';
import { fetchMessagePage, getMessagesQuery } from '@/services/queries/chat';
import type { Conversation, Message } from '@/types/chat';

import { useCurrentUser } from './useCurrentUser';
import { useUnsentItems } from './useOutbox';
import { useUserServices } from './useServices';

export interface MessageHistory {
  hasOlder: boolean;
  hasFailed: boolean;
  loadOlder(): void;
}

/**
 * The cached messages, plus those that the screen has loaded on scroll or that have left the cache
 * since it opened. The latter two are held only in this state.
 */
function useLoadedMessages(conversationId: string, cached: Message[] | undefined) {
  const context = useUserServices();
  const [loaded, setLoaded] = useState(cached ?? []);
  const [previousCached, setPreviousCached] = useState(cached);
  if (cached !== previousCached) {
    setPreviousCached(cached);
    setLoaded(cached?.length ? joinMessages(loaded, cached) : []);
  }

  const olderPage = useMutation({
    mutationFn: (beforeSequenceNumber: number) =>
      fetchMessagePage(context, conversationId, {
        beforeSequenceNumber,
        limit: OLDER_MESSAGES_PAGE_SIZE,
      }),
    onSuccess: (page) => setLoaded((current) => joinMessages(page, current)),
  });

  const firstNumber = loaded[0]?.sequenceNumber ?? 1;
  const history: MessageHistory = {
    hasOlder: firstNumber > 1,
    hasFailed: olderPage.isError,
    loadOlder() {
      if (firstNumber > 1 && !olderPage.isPending) olderPage.mutate(firstNumber);
    },
  };
  return { loaded, history };
}

/** A conversation's messages, unsent ones included. Unless `isComplete`, it has only those. */
export function useMessages(conversation: Conversation) {
  const context = useUserServices();
  const user = useCurrentUser();
  const items = useUnsentItems(['chat.send']);
  const hasMessages = conversation.lastMessage !== null;
  const query = useQuery({
    ...getMessagesQuery(context, conversation.id),
    enabled: hasMessages,
    // The screen only loads a chat that is not cached. Events and the pull keep it current.
    staleTime: 'static',
  });
  const { loaded, history } = useLoadedMessages(conversation.id, query.data);

  const messages = useMemo(
    () => getLocalMessages(conversation, loaded, items, user),
    [conversation, items, loaded, user],
  );
  return { messages, history, isComplete: !hasMessages || query.data !== undefined, query };
}
