import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Avatar from '@/components/Avatar';
import Card from '@/components/Card';
import Icon from '@/components/Icon';
import IconCircle from '@/components/IconCircle';
import Text from '@/components/Text';
import { COMPACT_MAX_FONT_SCALE, spacing } from '@/constants/theme';
import { getLocalDate } from '@/domain/calendar';
import type { ChatListEntry } from '@/domain/chatList';
import { getFirstName } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useOrderFormat } from '@/hooks/useOrderFormat';
import { useToday } from '@/hooks/useToday';
import type { Conversation, LocalMessage } from '@/types/chat';

import { STATUS_ICONS } from './statusIcons';
import UnreadBadge from './UnreadBadge';

type Props = { entry: ChatListEntry };

const AVATAR_SIZE = 48;

function ChatAvatar({ conversation: { kind, title } }: { conversation: Conversation }) {
  if (kind === 'direct') return <Avatar name={title} size={AVATAR_SIZE} />;
  if (kind === 'team')
    return <IconCircle icon="people-outline" tone="success" size={AVATAR_SIZE} />;
  return <IconCircle icon="clipboard-outline" size={AVATAR_SIZE} />;
}

export default function ChatCard({ entry: { conversation, lastMessage, orderNumber } }: Props) {
  const { id, kind, title, unreadCount } = conversation;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { timeZone, formatDay, formatTime } = useFormat();
  const { formatOrderNumber } = useOrderFormat();
  // Large text needs the avatar's width.
  const hasAvatar = useWindowDimensions().fontScale <= COMPACT_MAX_FONT_SCALE;

  function formatPreview({ status, senderName, text, photo }: LocalMessage): string {
    const content = [photo && t('chat.photo'), text].filter(Boolean).join(' · ');
    if (status) return `${t('chat.you')}: ${content}`;
    return kind === 'direct' ? content : `${getFirstName(senderName)}: ${content}`;
  }

  function formatSentAt({ sentAt }: LocalMessage): string {
    const date = getLocalDate(sentAt, timeZone);
    return date === today ? formatTime(sentAt) : formatDay(date, 'short');
  }

  const kindLabel = {
    direct: null,
    team: t('chat.teamChannel'),
    order: orderNumber === null ? null : formatOrderNumber({ number: orderNumber }),
  }[kind];
  const preview = lastMessage ? formatPreview(lastMessage) : t('chat.noMessages');
  const time = lastMessage && formatSentAt(lastMessage);
  const status = lastMessage?.status;
  const isUnread = unreadCount > 0;
  const labelParts = [
    title,
    kindLabel,
    isUnread && t('chat.unreadCount', { count: unreadCount }),
    preview,
    time,
    status && t(`chat.status.${status}`),
  ];
  const titleText = (
    <Text variant="strong" numberOfLines={2} maxFontSizeMultiplier={1.8}>
      {title}
    </Text>
  );

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      style={styles.card}
    >
      {hasAvatar && <ChatAvatar conversation={conversation} />}
      <View style={styles.texts}>
        <View style={styles.heading}>
          <View style={styles.fill}>
            {kindLabel ? (
              <Text variant="captionStrong" color={kind === 'team' ? 'success' : 'primary'}>
                {kindLabel}
              </Text>
            ) : (
              titleText
            )}
          </View>
          <Text
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={isUnread ? 'primary' : 'textSecondary'}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            tabular
          >
            {time}
          </Text>
        </View>
        {kindLabel && titleText}
        <View style={styles.preview}>
          {status && (
            <Icon
              name={STATUS_ICONS[status]}
              size={16}
              color={status === 'failed' ? 'error' : 'textSecondary'}
            />
          )}
          <Text
            variant="small"
            color={isUnread ? 'text' : 'textSecondary'}
            numberOfLines={isUnread ? 2 : 1}
            style={styles.fill}
          >
            {preview}
          </Text>
          <UnreadBadge count={unreadCount} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', gap: spacing.sm },
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
});
