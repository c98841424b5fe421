import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';

import ListCard from '@/components/ListCard';
import type { Week } from '@/domain/calendar';
import { type FinishedTimeEntry, isBooked } from '@/domain/timeChanges';
import { groupByDay, sumDurations } from '@/domain/timeTotals';
import { getWorkingTimeHints } from '@/domain/workingTimeHints';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import DayHeading from './DayHeading';
import EntryRow from './EntryRow';

type Props = { week: Week; entries: readonly FinishedTimeEntry[]; previousWorkEnd: string | null };

/** The week's days, latest first. */
export default function WeekEntries({ week, entries, previousWorkEnd }: Props) {
  const navigation = useNavigation();
  const { timeZone } = useCurrentUser();
  const hints = getWorkingTimeHints(
    groupByDay(entries.filter(isBooked), timeZone),
    previousWorkEnd,
  );

  function handleOpen(entry: FinishedTimeEntry): void {
    // The Sync screen names the cause and offers Edit, Retry and Discard.
    if (entry.syncState === 'failed') navigation.navigate('Sync');
    else navigation.navigate('TimeEntry', { week, entryId: entry.id });
  }

  return groupByDay(entries, timeZone)
    .reverse()
    .map((day) => (
      <Fragment key={day.date}>
        <DayHeading
          date={day.date}
          totalMin={sumDurations(day.entries.filter(isBooked))}
          hints={hints}
        />
        <ListCard>
          {day.entries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} onPress={() => handleOpen(entry)} />
          ))}
        </ListCard>
      </Fragment>
    ));
}
