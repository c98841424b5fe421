import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import EmptyState from '@/components/EmptyState';
import FloatingButton, { FLOATING_BUTTON_INSET } from '@/components/FloatingButton';
import QueryState from '@/components/QueryState';
import RefreshableList from '@/components/RefreshableList';
import Screen from '@/components/Screen';
import { spacing } from '@/constants/theme';
import { useChatList } from '@/hooks/useConversations';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useRefresh } from '@/hooks/useSync';

import ChatCard from './ChatCard';

export default function ChatListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entries, query } = useChatList();
  const { refresh } = useRefresh();
  const isLead = useCurrentUser().role === 'lead';

  return (
    <Screen title={t('common.tabs.chats')} scroll={false}>
      {entries ? (
        <RefreshableList
          data={entries}
          keyExtractor={({ conversation }) => conversation.id}
          renderItem={({ item }) => <ChatCard entry={item} />}
          ListEmptyComponent={
            <EmptyState
              icon="chatbubbles-outline"
              title={t('chat.emptyListTitle')}
              hint={t('chat.emptyListHint')}
              action={{ label: t('chat.refresh'), icon: 'refresh', onPress: refresh }}
            />
          }
          contentContainerStyle={{
            padding: spacing.lg,
            paddingBottom: isLead ? FLOATING_BUTTON_INSET : spacing.sm,
          }}
        />
      ) : (
        <QueryState query={query} style={styles.skeleton} />
      )}
      {isLead && (
        <FloatingButton
          icon="add"
          label={t('chat.newChat')}
          onPress={() => navigation.navigate('NewChat')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: spacing.lg } });
