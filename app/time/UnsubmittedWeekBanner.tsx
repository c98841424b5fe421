import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import { addWeeks, getWeek, getWeekNumber } from '@/domain/calendar';
import { filterByStatus } from '@/domain/teamReview';
import { isBooked } from '@/domain/timeChanges';
import { sumDurations } from '@/domain/timeTotals';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useCurrentWeek, useTimeEntries } from '@/hooks/useTimeEntries';

import { joinParts, useEntryLabels } from './useEntryLabels';

/** Opens the previous week while it has drafts, which reach neither review nor payroll. */
export default function UnsubmittedWeekBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useCurrentUser();
  const { formatHours } = useEntryLabels();
  const currentWeek = useCurrentWeek();
  const week = addWeeks(currentWeek, -1);
  const drafts = filterByStatus(useTimeEntries(currentWeek), 'draft').filter(
    (entry) => isBooked(entry) && getWeek(entry.start, timeZone) === week,
  );
  if (drafts.length === 0) return null;

  return (
    <Banner
      tone="warning"
      icon="paper-plane-outline"
      title={t('time.submit.reminder', { number: getWeekNumber(week) })}
      message={joinParts(
        t('time.entryCount', { count: drafts.length }),
        formatHours(sumDurations(drafts)),
      )}
      onPress={() => navigation.navigate('Tabs', { screen: 'Time', params: { week } })}
    />
  );
}
