import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import { getLocalDate, type LocalDate } from '@/domain/calendar';
import { isBooked } from '@/domain/timeChanges';
import { proposeDate, proposeForm, proposeStartTime } from '@/domain/timePrefill';
import { groupByDay } from '@/domain/timeTotals';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useOrders } from '@/hooks/useOrders';
import { useTimeActions } from '@/hooks/useTimeActions';
import { useRunningTimer, useTimeEntries } from '@/hooks/useTimeEntries';
import type { ScreenProps } from '@/types/routes';

import CopyDayOffer from './form/CopyDayOffer';
import EntryForm from './form/EntryForm';
import { useEntryEditor } from './form/useEntryEditor';
import { useShowWeek } from './form/useShowWeek';
import { useActivityPicker } from './useActivityPicker';
import { useEntryLabels } from './useEntryLabels';

export default function NewTimeEntryScreen({ route: { params } }: ScreenProps<'NewTimeEntry'>) {
  const { t } = useTranslation();
  const { timeZone } = useCurrentUser();
  const { formatTimerStart } = useEntryLabels();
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
  const isTimerDay = timer && getLocalDate(timer.start, timeZone) === fields.date;

  return (
    <EntryForm
      title={t('time.form.newTitle')}
      editor={editor}
      proposeStart={(date: LocalDate) => proposeStartTime(date, days, timeZone)}
      onSave={createEntry}
      onSplit={splitEntry}
      onSaved={() => showWeek(fields.date)}
    >
      {isTimerDay ? (
        <Banner
          tone="warning"
          icon="stopwatch-outline"
          title={t('time.week.running', { time: formatTimerStart(timer.start) })}
        />
      ) : (
        <CopyDayOffer editor={editor} days={days} choices={choices} />
      )}
    </EntryForm>
  );
}
