import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getReadSequenceNumber } from '@/domain/conversations';
import type { Conversation, LocalMessage } from '@/types/chat';

import { useUserServices } from './useServices';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Moves the user's read cursor past `messages` while their end is on the screen. */
export function useReadCursor(
  conversation: Conversation,
  messages: LocalMessage[],
  isEndVisible: boolean,
): void {
  const { outbox, userId } = useUserServices();
  const isFocused = useIsFocused();
  // The socket stays connected for a while in the background, where nobody sees the messages.
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );

  const { id: conversationId, title: conversationTitle, unreadCount } = conversation;
  const sequenceNumber = messages.findLast(({ item }) => item === null)?.sequenceNumber ?? 0;
  const hasUnread = unreadCount > 0 && sequenceNumber > getReadSequenceNumber(conversation, userId);
  const shouldMove = hasUnread && isEndVisible && isFocused && !isInBackground;

  useEffect(() => {
    if (!shouldMove) return;
    // With full storage the messages merely stay unread.
    outbox
      .enqueue('chat.read', { conversationId, conversationTitle, sequenceNumber })
      .catch(() => undefined);
  }, [conversationId, conversationTitle, outbox, sequenceNumber, shouldMove]);
}
