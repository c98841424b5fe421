import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '@/components/Avatar';
import Icon from '@/components/Icon';
import ListRow from '@/components/ListRow';
import Pill from '@/components/Pill';
import Text from '@/components/Text';
import { COMPACT_MAX_FONT_SCALE, spacing } from '@/constants/theme';
import { filterByStatus, getReviewState, type TeamMemberTime } from '@/domain/teamReview';
import { sumDurations } from '@/domain/timeTotals';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrow } from '@/hooks/useIsNarrow';

type Props = { member: TeamMemberTime; isExpanded: boolean; onPress: () => void };

export default function MemberHeader({ member, isExpanded, onPress }: Props) {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormat();
  const isNarrow = useIsNarrow();
  const { user, entries, lastSyncedAt } = member;
  const state = getReviewState(member);
  const returnedCount = filterByStatus(entries, 'returned').length;

  const subtitles = {
    toReview: t('time.review.submittedCount', {
      count: filterByStatus(entries, 'submitted').length,
    }),
    notSubmitted: lastSyncedAt
      ? t('time.review.lastSynced', { time: formatDateTime(lastSyncedAt) })
      : t('time.review.neverSynced'),
    reviewed: undefined,
  };

  return (
    <ListRow
      title={user.displayName}
      subtitle={subtitles[state]}
      aria-expanded={isExpanded}
      leading={
        !isNarrow && (
          <Avatar name={user.displayName} tone={state === 'notSubmitted' ? 'neutral' : undefined} />
        )
      }
      trailing={
        <View style={styles.trailing}>
          <Text variant="heading" tabular maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {formatDuration(sumDurations(entries))}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
        </View>
      }
      onPress={onPress}
    >
      {returnedCount > 0 && (
        <Pill
          tone="error"
          icon="arrow-undo-outline"
          label={t('time.review.returnedCount', { count: returnedCount })}
          style={styles.pill}
        />
      )}
      {state === 'reviewed' && returnedCount === 0 && (
        <Pill
          tone="success"
          icon="checkmark"
          label={t('time.statuses.approved')}
          style={styles.pill}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pill: { marginTop: spacing.xs },
});
