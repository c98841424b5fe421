import { queryOptions } from '@tanstack/react-query';

import { CACHED_MESSAGE_COUNT } from '@/constants/chat';
import { joinMessages } from '@/domain/messages';
import type { UserContext } from '@/services/context';
import type { Conversation, Message } from '@/types/chat';

/** Omits the version name `conversations`: a change in one chat must not outdate all others. */
export const MESSAGES_KEY_PREFIX = 'messages';

interface MessagePage {
  beforeSequenceNumber?: number;
  afterSequenceNumber?: number;
  limit?: number;
}

export function getConversationsQuery({ api }: UserContext) {
  return queryOptions({
    queryKey: ['conversations'],
    queryFn: () => api.get<Conversation[]>('/conversations'),
  });
}

export function fetchMessagePage(
  { api }: UserContext,
  conversationId: string,
  page: MessagePage = {},
): Promise<Message[]> {
  return api.get<Message[]>(`/conversations/${conversationId}/messages`, page);
}

/** Requests only what follows `cached`, unless that is a whole page or no longer fits onto it. */
async function fetchNewestMessages(
  context: UserContext,
  conversationId: string,
  cached: Message[] = [],
): Promise<Message[]> {
  const lastCached = cached.at(-1);
  if (lastCached) {
    // The page starts with the last cached message, which differs after a database restore.
    const afterSequenceNumber = lastCached.sequenceNumber - 1;
    const page = await fetchMessagePage(context, conversationId, { afterSequenceNumber });
    if (page[0]?.id === lastCached.id && page.length < CACHED_MESSAGE_COUNT) {
      return joinMessages(cached, page).slice(-CACHED_MESSAGE_COUNT);
    }
  }
  return fetchMessagePage(context, conversationId);
}

/** The newest messages of a conversation, ascending and without gaps. */
export function getMessagesQuery(context: UserContext, conversationId: string) {
  return queryOptions({
    queryKey: [MESSAGES_KEY_PREFIX, conversationId],
    queryFn: ({ client, queryKey }) =>
      fetchNewestMessages(context, conversationId, client.getQueryData<Message[]>(queryKey)),
  });
}
