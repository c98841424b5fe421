import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { getLocalDate } from '@/domain/calendar';
import type { OrderLabel } from '@/domain/timeEdits';
import type { Interval } from '@/domain/timeEntries';
import { useFormat } from '@/hooks/useFormat';
import { useMachines } from '@/hooks/useMachines';
import type { Order, TimeEntry } from '@/types/models';

export const TYPE_ICONS: Record<TimeEntry['type'], IconName> = {
  work: 'person-outline',
  machine: 'construct-outline',
};

export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function toOrderLabel(order: Pick<Order, 'number' | 'title'>): OrderLabel {
  return { orderNumber: order.number, orderTitle: order.title };
}

export function formatOrderLabel({ orderNumber, orderTitle }: OrderLabel): string {
  return joinParts(orderNumber, orderTitle);
}

export function useEntryLabels() {
  const { t } = useTranslation();
  const { timeZone, formatDate, formatTime, formatDuration } = useFormat();
  const machines = useMachines().data ?? [];

  /** `07:00–11:30` */
  const formatInterval = ({ start, end }: Interval) => `${formatTime(start)}–${formatTime(end)}`;
  /** `Fri, 8 Jan` */
  const formatStartDate = (start: string) => formatDate(getLocalDate(start, timeZone));

  return {
    formatInterval,
    formatStartDate,
    /** `06:45` today, else `Fri, 8 Jan, 06:45`. */
    formatTimerStart: (start: string) =>
      getLocalDate(start, timeZone) === getLocalDate(Date.now(), timeZone)
        ? formatTime(start)
        : `${formatStartDate(start)}, ${formatTime(start)}`,
    formatDayAndInterval: (interval: Interval) =>
      joinParts(formatStartDate(interval.start), formatInterval(interval)),
    formatHours: (durationMin: number) =>
      t('time.hours', { duration: formatDuration(durationMin) }),
    /** Undefined for no break, so that `joinParts` leaves it out. */
    formatBreak: (breakMin: number) =>
      breakMin > 0 ? t('time.breakLength', { count: breakMin }) : undefined,
    getMachineName: (machineId: string | null) =>
      machineId
        ? (machines.find(({ id }) => id === machineId)?.name ?? t('time.types.machine'))
        : undefined,
  };
}
