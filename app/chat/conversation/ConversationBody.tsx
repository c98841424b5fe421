import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Composer from '@/app/chat/composer/Composer';
import Banner from '@/components/Banner';
import EmptyState from '@/components/EmptyState';
import QueryState from '@/components/QueryState';
import { spacing } from '@/constants/theme';
import { getRecipients } from '@/domain/conversations';
import type { MessageRow } from '@/domain/messageRows';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMessages } from '@/hooks/useMessages';
import { createStyles } from '@/hooks/useTheme';
import type { Conversation } from '@/types/chat';

import MessageList from './MessageList';

type Props = { conversation: Conversation };

export default function ConversationBody({ conversation }: Props) {
  const { kind, title } = conversation;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const { messages, history, isComplete, query } = useMessages(conversation);
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const isReadOnly = kind === 'direct' && getRecipients(conversation, user.id).length === 0;

  return (
    <>
      {messages.length > 0 ? (
        <MessageList
          listRef={listRef}
          conversation={conversation}
          messages={messages}
          history={
            isComplete
              ? history
              : { hasOlder: true, hasFailed: query.isError, loadOlder: query.refetch }
          }
        />
      ) : (
        // iOS has no key that closes the keyboard of a multiline field.
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={Keyboard.dismiss}
          style={styles.placeholder}
        >
          {isComplete ? (
            <EmptyState
              icon="chatbubbles-outline"
              title={t('chat.noMessages')}
              hint={t(`chat.emptyHints.${kind}`, { title })}
            />
          ) : (
            <QueryState query={query} style={styles.skeleton} />
          )}
        </Pressable>
      )}
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}>
          {isReadOnly ? (
            <Banner tone="neutral" title={t('chat.inactiveRecipient', { title })} />
          ) : (
            <Composer conversation={conversation} onSent={() => listRef.current?.scrollToEnd()} />
          )}
        </View>
      </KeyboardStickyView>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  placeholder: { flex: 1, overflow: 'hidden' },
  skeleton: { padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
