import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import type { ItemDescribers } from '@/types/outbox';
import type { ChatPayloads } from '@/types/outbox/chat';

export function useChatItemDescribers(): ItemDescribers<keyof ChatPayloads> {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();

  return {
    'chat.send': ({ createdAt, state, payload: { conversationTitle, text, photo } }) => {
      const summary = `${conversationTitle} · ${formatDateTime(createdAt)}`;
      return {
        icon: 'chatbubble-outline',
        title: t(photo ? 'chat.photoMessage' : 'chat.message'),
        // After losing access to the conversation, the user can read the text only here.
        detail: state === 'refused' && text ? `${summary}\n${text}` : summary,
      };
    },
    'chat.read': ({ payload }) => ({
      icon: 'checkmark-done-outline',
      title: t('chat.readReceipt'),
      detail: payload.conversationTitle,
    }),
  };
}
