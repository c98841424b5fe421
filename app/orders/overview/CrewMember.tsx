import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenDirectChat } from '@/app/chat/useOpenDirectChat';
import Avatar from '@/components/Avatar';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import { radius, spacing, touchTarget } from '@/constants/theme';
import { getFirstName } from '@/domain/text';
import { useColleagues } from '@/hooks/useColleagues';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { createStyles } from '@/hooks/useTheme';

type Props = { userId: string; name: string };

/** Tapping an active colleague opens the direct chat. */
export default function CrewMember({ userId, name }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openDirectChat = useOpenDirectChat();
  const { runAction, isRunning } = useSingleFlight(() => openDirectChat(userId));
  const canMessage = useColleagues().data?.some(({ id, active }) => id === userId && active);

  const content = (
    <>
      <View>
        <Avatar name={name} />
        {canMessage && (
          <View style={styles.badge}>
            <Icon name="chatbubble" size={11} color="onPrimary" />
          </View>
        )}
      </View>
      <Text variant="caption">{getFirstName(name)}</Text>
    </>
  );

  if (!canMessage) return <View style={styles.member}>{content}</View>;
  return (
    <Touchable
      aria-label={t('orders.messageColleague', { name })}
      aria-busy={isRunning}
      onPress={() => void runAction()}
      style={styles.member}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  member: { alignItems: 'center', gap: spacing.xs, minWidth: touchTarget.primary },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -2,
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
