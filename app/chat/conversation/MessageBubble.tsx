import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STATUS_ICONS } from '@/app/chat/statusIcons';
import { getPersonTone } from '@/components/Avatar';
import Icon from '@/components/Icon';
import Photo from '@/components/Photo';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import { radius, spacing, toneColors } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/hooks/useTheme';
import type { Conversation, LocalMessage } from '@/types/chat';

import MessageFailure from './MessageFailure';
import { useMessageMenu } from './useMessageMenu';

type Props = { message: LocalMessage; conversation: Conversation; isFirstOfSender: boolean };

const BUBBLE_RADIUS = 16;

export default function MessageBubble({ message, conversation, isFirstOfSender }: Props) {
  const { senderName, text, photo, sentAt, status, readerNames, item } = message;
  const { kind, orderId } = conversation;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { formatTime } = useFormat();
  const showMenu = useMessageMenu();

  const isOwn = status !== null;
  const isGroup = kind !== 'direct';
  const statusText =
    isGroup && readerNames.length > 0
      ? t('chat.readByCount', { count: readerNames.length })
      : status && t(`chat.status.${status}`);
  const details = [formatTime(sentAt), statusText].filter(Boolean).join(' · ');
  const detailColor = isOwn ? 'onPrimary' : 'textSecondary';

  const sender = isGroup && !isOwn && isFirstOfSender && (
    <Text variant="label" color={toneColors[getPersonTone(senderName)].foreground}>
      {senderName}
    </Text>
  );
  const detailRow = (
    <View style={styles.details}>
      <Text
        variant="caption"
        color={detailColor}
        align="right"
        tabular
        maxFontSizeMultiplier={1.5}
        style={styles.detailText}
      >
        {details}
      </Text>
      {status && <Icon name={STATUS_ICONS[status]} size={16} color={detailColor} />}
    </View>
  );

  return (
    <>
      <View style={[styles.bubble, isOwn ? styles.own : styles.other, photo && styles.withPhoto]}>
        {photo && (
          <Touchable
            aria-label={t('chat.openPhoto', { name: senderName })}
            onPress={() =>
              navigation.navigate('PhotoViewer', { photos: [photo], orderId, initialIndex: 0 })
            }
            style={styles.photoButton}
          >
            {sender && <View style={styles.photoSender}>{sender}</View>}
            <Photo photo={photo} orderId={orderId} style={styles.photo} />
          </Touchable>
        )}
        {text ? (
          <Touchable
            aria-label={`${isOwn ? t('chat.you') : senderName}: ${text}, ${details}`}
            accessibilityHint={t('chat.messageHint')}
            onPress={() => showMenu(text, isGroup ? readerNames : [])}
            style={styles.content}
          >
            {!photo && sender}
            <Text color={isOwn ? 'onPrimary' : 'text'}>{text}</Text>
            {detailRow}
          </Touchable>
        ) : (
          <View style={styles.content}>{detailRow}</View>
        )}
      </View>
      {item && status === 'failed' && <MessageFailure item={item} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: { maxWidth: '86%', borderWidth: 1, borderRadius: BUBBLE_RADIUS },
  own: {
    alignSelf: 'flex-end',
    borderColor: colors.primary,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  other: {
    alignSelf: 'flex-start',
    borderColor: colors.border,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
  withPhoto: { width: 280 },
  photoButton: { padding: spacing.xs, paddingBottom: 0 },
  photoSender: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  photo: { aspectRatio: 4 / 3, borderRadius: radius.card },
  content: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  detailText: { flexShrink: 1 },
}));
