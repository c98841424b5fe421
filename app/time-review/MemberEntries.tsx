import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useEntryLabels } from '@/app/time/useEntryLabels';
import DayHeading from '@/app/time/week/DayHeading';
import EntryRow from '@/app/time/week/EntryRow';
import Divider from '@/components/Divider';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';
import type { Interval } from '@/domain/timeEntries';
import { sumDurations, type WorkingDay } from '@/domain/timeTotals';
import type { WorkingTimeHint } from '@/domain/workingTimeHints';
import type { TimeEntry } from '@/types/models';

import ReviewButtons from './ReviewButtons';

type Props = {
  days: readonly WorkingDay<TimeEntry & Interval>[];
  hints: readonly WorkingTimeHint[];
  canReview: boolean;
  onApprove: (entries: TimeEntry[]) => Promise<void>;
  onReturn: (entries: TimeEntry[]) => void;
};

export default function MemberEntries({ days, hints, canReview, onApprove, onReturn }: Props) {
  const { t } = useTranslation();
  const { formatDayAndInterval } = useEntryLabels();

  if (days.length === 0) {
    return (
      <Text variant="small" color="textSecondary" style={styles.day}>
        {t('time.review.noEntries')}
      </Text>
    );
  }
  return days.map(({ date, entries }) => (
    <View key={date} style={styles.day}>
      <Divider />
      <DayHeading date={date} totalMin={sumDurations(entries)} hints={hints} />
      {entries.map((entry) => (
        <View key={entry.id}>
          <EntryRow entry={entry} />
          {entry.status === 'submitted' && (
            <ReviewButtons
              subject={formatDayAndInterval(entry)}
              disabled={!canReview}
              onApprove={() => onApprove([entry])}
              onReturn={() => onReturn([entry])}
            />
          )}
        </View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({ day: { gap: spacing.xs, paddingBottom: spacing.md } });
