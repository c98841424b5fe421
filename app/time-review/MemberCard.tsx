import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Banner from '@/components/Banner';
import Card from '@/components/Card';
import { spacing } from '@/constants/theme';
import type { Week } from '@/domain/calendar';
import { filterByStatus, type TeamMemberTime } from '@/domain/teamReview';
import { getFirstName } from '@/domain/text';
import { isFinished, sortByStart } from '@/domain/timeEntries';
import { groupByDay, sumDurations } from '@/domain/timeTotals';
import { getWorkingTimeHints } from '@/domain/workingTimeHints';
import { useFormat } from '@/hooks/useFormat';
import { useReviewActions } from '@/hooks/useTeamTime';
import { useToast } from '@/hooks/useToast';
import type { TimeEntry } from '@/types/models';

import MemberEntries from './MemberEntries';
import MemberHeader from './MemberHeader';
import ReturnSheet from './ReturnSheet';
import ReviewButtons from './ReviewButtons';

type Props = {
  week: Week;
  member: TeamMemberTime;
  canReview: boolean;
  /** Keeps a double tap from approving whatever moves up into the same position. */
  runLocked: (action: () => Promise<void>) => Promise<void>;
};

export default function MemberCard({ week, member, canReview, runLocked }: Props) {
  const { t } = useTranslation();
  const { timeZone, formatDate, formatDuration } = useFormat();
  const { showToast, showError } = useToast();
  const { approveEntries, returnEntries } = useReviewActions(week);
  const [isExpanded, setIsExpanded] = useState(false);
  const [entriesToReturn, setEntriesToReturn] = useState<TimeEntry[] | null>(null);

  const name = getFirstName(member.user.displayName);
  const entries = sortByStart(member.entries.filter(isFinished));
  const submittedEntries = filterByStatus(entries, 'submitted');
  const days = groupByDay(entries, timeZone);
  const hints = getWorkingTimeHints(days, member.previousWorkEnd);
  const hintLines = hints.map(
    ({ date, kind }) => `${formatDate(date, 'weekday')}: ${t(`time.hints.${kind}`)}`,
  );

  async function handleApprove(approvedEntries: TimeEntry[]): Promise<void> {
    const duration = formatDuration(sumDurations(approvedEntries));
    await runLocked(() =>
      approveEntries(approvedEntries).then(
        () => showToast(t('time.review.approved', { name, duration })),
        showError,
      ),
    );
  }

  async function handleReturn(
    returnedEntries: readonly TimeEntry[],
    comment: string,
  ): Promise<void> {
    await returnEntries(returnedEntries, comment);
    setEntriesToReturn(null);
    showToast(t('time.review.returnedTo', { name }));
  }

  return (
    <Card style={styles.card}>
      <MemberHeader
        member={member}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <MemberEntries
          days={days}
          hints={hints}
          canReview={canReview}
          onApprove={handleApprove}
          onReturn={setEntriesToReturn}
        />
      )}
      {submittedEntries.length > 0 && (
        <View style={styles.review}>
          {!isExpanded && hints.length > 0 && (
            <Banner tone="warning" title={hintLines.join('\n')} />
          )}
          <ReviewButtons
            subject={member.user.displayName}
            isWholeWeek
            disabled={!canReview}
            onApprove={() => handleApprove(submittedEntries)}
            onReturn={() => setEntriesToReturn(submittedEntries)}
          />
        </View>
      )}
      {entriesToReturn && (
        <ReturnSheet
          name={name}
          entries={entriesToReturn.filter(isFinished)}
          onReturn={(comment) => handleReturn(entriesToReturn, comment)}
          onClose={() => setEntriesToReturn(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  review: { gap: spacing.sm, paddingBottom: spacing.md },
});
