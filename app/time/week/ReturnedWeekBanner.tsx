import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import type { Week } from '@/domain/calendar';
import { filterByStatus } from '@/domain/teamReview';
import { type FinishedTimeEntry, isBooked } from '@/domain/timeChanges';

import { useEntryLabels } from '../useEntryLabels';

type Props = { week: Week; entries: readonly FinishedTimeEntry[] };

/** A single returned entry can be far down the list, so its banner opens it. */
export default function ReturnedWeekBanner({ week, entries }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatStartDate } = useEntryLabels();
  const returnedEntries = filterByStatus(entries.filter(isBooked), 'returned');
  const [firstEntry] = returnedEntries;
  if (!firstEntry) return null;

  const isSingle = returnedEntries.length === 1;
  return (
    <Banner
      tone="error"
      icon="arrow-undo-outline"
      title={
        isSingle
          ? t('time.returned.titleWithDate', { date: formatStartDate(firstEntry.start) })
          : t('time.returned.title', { count: returnedEntries.length })
      }
      message={t('time.returned.resubmitHint')}
      onPress={
        isSingle
          ? () => navigation.navigate('TimeEntry', { week, entryId: firstEntry.id })
          : undefined
      }
    />
  );
}
