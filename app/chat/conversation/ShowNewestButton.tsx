import { useTranslation } from 'react-i18next';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import UnreadBadge from '@/app/chat/UnreadBadge';
import IconButton from '@/components/IconButton';
import { spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

type Props = { unreadCount: number; onPress: () => void };

export default function ShowNewestButton({ unreadCount, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const label = t('chat.showNewest');

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.container}>
      <IconButton
        round
        variant="secondary"
        icon="chevron-down"
        label={unreadCount > 0 ? t('common.tabs.unread', { label, count: unreadCount }) : label}
        onPress={onPress}
        style={styles.button}
      />
      <UnreadBadge count={unreadCount} style={styles.badge} />
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  container: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  button: { boxShadow: shadows.floating },
  badge: { position: 'absolute', top: -spacing.md, right: -spacing.xs },
}));
