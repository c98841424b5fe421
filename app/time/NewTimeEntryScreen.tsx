import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import { getLocalDate, type LocalDate } from '@/domain/calendar';
import { isBooked } from '@/domain/timeChanges';
import { getDurationMin } from '@/domain/timeEntries';
import {
  copyPreviousWorkingDay,
  findPreviousWorkingDay,
  isAvailable,
  proposeDate,
  proposeForm,
  proposeStartTime,
} from '@/domain/timePrefill';
import { groupByDay } from '@/domain/timeTotals';
import { useFormat } from '@/hooks/useFormat';
import { useOrders } from '@/hooks/useOrders';
import { useTimeActions } from '@/hooks/useTimeActions';
import { useRunningTimer, useTimeEntries } from '@/hooks/useTimeEntries';
import type { ScreenProps } from '@/types/routes';

import EntryForm from './form/EntryForm';
import { useEntryEditor } from './form/useEntryEditor';
import { useShowWeek } from './form/useShowWeek';
import { useActivityPicker } from './useActivityPicker';
import { joinParts, useEntryLabels } from './useEntryLabels';

export default function NewTimeEntryScreen({ route: { params } }: ScreenProps<'NewTimeEntry'>) {
  const { t } = useTranslation();
  const { timeZone, formatDate, formatDuration } = useFormat();
  const { formatHours, formatTimerStart } = useEntryLabels();
  const { createEntry, splitEntry } = useTimeActions();
  const showWeek = useShowWeek();
  const timer = useRunningTimer();
  const choices = {
    orderIds:
      useOrders()
        .orders?.filter(({ status }) => status !== 'done')
        .map(({ id }) => id) ?? [],
    machineIds: useActivityPicker().activeMachines.map(({ id }) => id),
  };

  const weekDays = groupByDay(useTimeEntries(params.week).filter(isBooked), timeZone);
  const [defaultValues] = useState(() => {
    const date = proposeDate(params.week, getLocalDate(Date.now(), timeZone), weekDays);
    return proposeForm(date, weekDays, choices, timeZone);
  });
  const editor = useEntryEditor({ draftKey: 'timeEntry:new', defaultValues });

  const { fields, others } = editor.state;
  const days = groupByDay(others, timeZone);
  const previousDay = findPreviousWorkingDay(fields.date, days);
  const copies = copyPreviousWorkingDay(fields.date, days, timeZone);
  const copyInputs = copies.flatMap((copy) => {
    const orderLabel = editor.getOrderLabel(copy.orderId);
    return orderLabel && isAvailable(copy, choices) ? [{ ...copy, ...orderLabel }] : [];
  });
  const copiedMin = copyInputs.reduce((sum, input) => sum + getDurationMin(input), 0);
  // A day with one entry is already in the fields.
  const canCopyDay = copyInputs.length > 1 && copyInputs.length === previousDay?.entries.length;
  const isTimerDay = timer && getLocalDate(timer.start, timeZone) === fields.date;

  function handleCopyDay(): void {
    const createEntries = async () => {
      for (const input of copyInputs) await createEntry(input);
    };
    const message = t('time.form.saved', { duration: formatDuration(copiedMin) });
    void editor.commit(createEntries, message, () => showWeek(fields.date));
  }

  return (
    <EntryForm
      title={t('time.form.newTitle')}
      editor={editor}
      proposeStart={(date: LocalDate) => proposeStartTime(date, days, timeZone)}
      onSave={createEntry}
      onSplit={splitEntry}
      onSaved={() => showWeek(fields.date)}
    >
      {isTimerDay && (
        <Banner
          tone="warning"
          icon="stopwatch-outline"
          title={t('time.week.running', { time: formatTimerStart(timer.start) })}
        />
      )}
      {canCopyDay && !isTimerDay && (
        <Banner
          icon="copy-outline"
          title={t('time.form.copyDay', { day: formatDate(previousDay.date, 'weekday') })}
          message={joinParts(
            t('time.entryCount', { count: copyInputs.length }),
            formatHours(copiedMin),
          )}
          onPress={handleCopyDay}
        />
      )}
    </EntryForm>
  );
}
