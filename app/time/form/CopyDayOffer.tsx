import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import { getDurationMin } from '@/domain/timeEntries';
import {
  type Choices,
  copyPreviousWorkingDay,
  type Days,
  findPreviousWorkingDay,
  isAvailable,
} from '@/domain/timePrefill';
import { useFormat } from '@/hooks/useFormat';
import { useTimeActions } from '@/hooks/useTimeActions';

import { joinParts, useEntryLabels } from '../useEntryLabels';
import type { EntryEditor } from './useEntryEditor';
import { useShowWeek } from './useShowWeek';

type Props = { editor: EntryEditor; days: Days; choices: Choices };

/**
 * Books the previous working day's entries that are still free on the form's date. Each is its own
 * outbox item, so after an interruption only the remaining ones are offered.
 */
export default function CopyDayOffer({ editor, days, choices }: Props) {
  const { t } = useTranslation();
  const { timeZone, formatDate, formatDuration } = useFormat();
  const { formatHours } = useEntryLabels();
  const { createEntry } = useTimeActions();
  const showWeek = useShowWeek();
  const { date } = editor.state.fields;
  const previousDay = findPreviousWorkingDay(date, days);
  const copies = copyPreviousWorkingDay(date, days, timeZone);
  const inputs = copies.flatMap((copy) => {
    const orderLabel = editor.getOrderLabel(copy.orderId);
    return orderLabel && isAvailable(copy, choices) ? [{ ...copy, ...orderLabel }] : [];
  });
  // A single free entry is what the fields propose.
  if (!previousDay || copies.length < 2 || inputs.length < copies.length) return null;

  const totalMin = inputs.reduce((sum, input) => sum + getDurationMin(input), 0);
  const isWholeDay = inputs.length === previousDay.entries.length;

  async function createEntries(): Promise<void> {
    for (const input of inputs) await createEntry(input);
  }

  function handlePress(): void {
    const message = t('time.form.saved', { duration: formatDuration(totalMin) });
    void editor.commit(createEntries, message, () => showWeek(date));
  }

  return (
    <Banner
      icon="copy-outline"
      title={t(isWholeDay ? 'time.form.copyDay' : 'time.form.copyRestOfDay', {
        day: formatDate(previousDay.date, 'weekday'),
      })}
      message={joinParts(t('time.entryCount', { count: inputs.length }), formatHours(totalMin))}
      onPress={handlePress}
    />
  );
}
