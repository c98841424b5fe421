import { useTranslation } from 'react-i18next';

import EmptyState from '@/components/EmptyState';
import QueryState from '@/components/QueryState';
import Screen from '@/components/Screen';
import { useConversation } from '@/hooks/useConversations';
import type { ScreenProps } from '@/types/routes';

import ConversationBody from './conversation/ConversationBody';
import OrderHeader from './conversation/OrderHeader';

export default function ConversationScreen({ navigation, route }: ScreenProps<'Conversation'>) {
  const { t } = useTranslation();
  const { conversation, order, query } = useConversation(route.params.conversationId);

  if (!conversation) {
    return (
      <Screen title={t('chat.title')}>
        {query.data ? (
          <EmptyState
            icon="lock-closed-outline"
            tone="neutral"
            title={t('chat.unavailableTitle')}
            hint={t('chat.unavailableHint')}
            action={{
              label: t('chat.showChats'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Chats' }),
            }}
          />
        ) : (
          <QueryState query={query} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={conversation.kind === 'order' ? t('chat.orderChat') : conversation.title}
      top={order && <OrderHeader order={order} />}
      scroll={false}
    >
      <ConversationBody key={conversation.id} conversation={conversation} />
    </Screen>
  );
}
