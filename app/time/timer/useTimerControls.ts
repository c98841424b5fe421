import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getMinutesBetween, truncateToMinute } from '@/domain/calendar';
import type { OrderLabel } from '@/domain/timeEdits';
import { getDurationMin, type TimeValues } from '@/domain/timeEntries';
import { getStopValues, needsCorrection } from '@/domain/timer';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { useTapLock } from '@/hooks/useTapLock';
import { useTimeActions } from '@/hooks/useTimeActions';
import { useCurrentWeek, useRunningTimer, useTimeEntries } from '@/hooks/useTimeEntries';
import { useToast } from '@/hooks/useToast';
import type { Order, TimeEntry } from '@/types/models';

import { joinParts, toOrderLabel, useEntryLabels } from '../useEntryLabels';
import { useResumeOffer } from './useResumeOffer';

/** `order` is missing when the timer only changes between Work and a machine. */
type TimerTarget = OrderLabel & { orderId: string; machineId: string | null; order?: Order };

/** The user tapped Stop, or Start for `nextTarget`, at `tappedAt`. */
export type StopRequest = { timer: TimeEntry; tappedAt: number; nextTarget?: TimerTarget };

export type TimerControls = ReturnType<typeof useTimerControls>;

export function useTimerControls() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatDuration } = useFormat();
  const { formatBreak } = useEntryLabels();
  const { showToast, showError } = useToast();
  const actions = useTimeActions();
  const offerResume = useResumeOffer();
  const timer = useRunningTimer();
  const entries = useTimeEntries(useCurrentWeek());
  const [correction, setCorrection] = useState<StopRequest | null>(null);
  const { runLocked, lockStyle } = useTapLock();

  function runWrite(write: () => Promise<void>): Promise<void> {
    return runLocked(() => {
      haptics.playImpact();
      return write().catch(showError);
    });
  }

  async function createTimer({ order, ...target }: TimerTarget, startedAt: number): Promise<void> {
    const type = target.machineId ? 'machine' : 'work';
    await actions.createEntry({
      ...target,
      type,
      start: truncateToMinute(startedAt),
      end: null,
      breakMin: 0,
    });
    if (order) void offerResume(order);
  }

  function finishTimer(
    { timer, tappedAt, nextTarget }: StopRequest,
    values: TimeValues,
  ): Promise<void> {
    return runWrite(async () => {
      await actions.stopTimer(timer, values);
      setCorrection(null);
      if (nextTarget) await createTimer(nextTarget, tappedAt);

      const duration = formatDuration(getDurationMin(values));
      if (getMinutesBetween(values.start, values.end) > 0) {
        const result = t(nextTarget ? 'time.timer.switched' : 'time.timer.booked', { duration });
        // A forgotten Resume deducts the whole afternoon, so the break is named.
        showToast(joinParts(result, formatBreak(values.breakMin)));
      } else if (!nextTarget) {
        showToast(t('time.timer.nothingBooked'));
      }
    });
  }

  async function changeTimer(nextTarget?: TimerTarget): Promise<void> {
    const tappedAt = Date.now();
    if (!timer) return nextTarget && runWrite(() => createTimer(nextTarget, tappedAt));

    const request = { timer, tappedAt, nextTarget };
    const others = entries.filter(({ id }) => id !== timer.id);
    if (needsCorrection(timer, tappedAt, others)) return setCorrection(request);
    return finishTimer(request, getStopValues(timer, tappedAt));
  }

  return {
    timer,
    entries,
    lockStyle,
    correction,
    finishTimer,
    cancelCorrection: () => setCorrection(null),
    /** A running timer is stopped at the same minute. */
    startTimer: (order: Order, machineId: string | null) =>
      changeTimer({ ...toOrderLabel(order), orderId: order.id, machineId, order }),
    stopTimer: () => changeTimer(),
    async switchActivity(machineId: string | null): Promise<void> {
      if (!timer || timer.machineId === machineId) return;
      const { orderId, orderNumber, orderTitle } = timer;
      await changeTimer({ orderId, orderNumber, orderTitle, machineId });
    },
    toggleBreak: () => timer && runWrite(() => actions.toggleBreak(timer)),
  };
}
