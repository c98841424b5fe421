import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Text from '@/components/Text';
import { radius, spacing } from '@/constants/theme';
import type { LocalDate } from '@/domain/calendar';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';

export function DaySeparator({ date }: { date: LocalDate }) {
  const styles = useStyles();
  const { formatDay } = useFormat();
  const isThisYear = date.slice(0, 4) === useToday().slice(0, 4);

  return (
    <View style={styles.day}>
      <Text role="heading" variant="captionStrong" align="center">
        {formatDay(date, isThisYear ? 'long' : 'full')}
      </Text>
    </View>
  );
}

export function UnreadDivider({ count }: { count: number }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <Text
        role="heading"
        variant="captionStrong"
        color="primary"
        align="center"
        style={styles.label}
      >
        {t('chat.unreadCount', { count })}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: {
    alignSelf: 'center',
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  line: { flexGrow: 1, height: 1, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
