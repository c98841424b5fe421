import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { joinParts, TYPE_ICONS, useEntryLabels } from '@/app/time/useEntryLabels';
import { getWeek, getWeekNumber } from '@/domain/calendar';
import { getSavedEntry } from '@/domain/timeEdits';
import { isFinished } from '@/domain/timeEntries';
import { useFormat } from '@/hooks/useFormat';
import type { ItemDescribers } from '@/types/outbox';
import type { TimeChange, TimePayloads } from '@/types/outbox/time';

function getTitleKey(change: Exclude<TimeChange, { action: 'submit' }>) {
  if (change.action === 'create') return isFinished(change.entry) ? 'entry' : 'timerStart';
  if (change.action === 'stop') return 'timerStop';
  if (change.action === 'update' && 'breakStartedAt' in change.changes) {
    return change.changes.breakStartedAt ? 'breakStart' : 'breakEnd';
  }
  return change.action;
}

export function useTimeItemDescribers(): ItemDescribers<keyof TimePayloads> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone, formatTime } = useFormat();
  const { formatStartDate, formatInterval, formatHours, formatBreak, getMachineName } =
    useEntryLabels();

  return {
    'time.change': ({ id, payload: change, errorCode }) => {
      if (change.action === 'submit') {
        return {
          icon: 'paper-plane-outline',
          title: t('time.items.submit', { number: getWeekNumber(change.week) }),
          detail: t('time.entryCount', { count: change.entryIds.length }),
        };
      }

      const savedEntry = getSavedEntry(change);
      const entry = savedEntry ?? change.entry;
      const isRepairable = savedEntry !== undefined && errorCode !== 'time_entry_locked';
      const week = getWeek(entry.start, timeZone);
      return {
        icon: TYPE_ICONS[entry.type],
        title: joinParts(t(`time.items.${getTitleKey(change)}`), formatStartDate(entry.start)),
        detail: joinParts(
          isFinished(entry)
            ? formatInterval(entry)
            : formatTime(entry.breakStartedAt ?? entry.start),
          formatBreak(entry.breakMin),
          isFinished(entry) && formatHours(entry.durationMin),
          getMachineName(entry.machineId),
          entry.orderTitle,
        ),
        onEdit: isRepairable
          ? () => navigation.navigate('TimeEntryRepair', { week, itemId: id })
          : undefined,
      };
    },
  };
}
