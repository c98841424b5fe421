import { LONG_TIMER_MIN } from '@/constants/time';
import { getLocalDate, getMinutesBetween, type Instant, truncateToMinute } from '@/domain/calendar';
import { isBooked, type LocalTimeEntry } from '@/domain/timeChanges';
import { type Interval, type TimeValues, validateTimeValues } from '@/domain/timeEntries';
import { sumDurations } from '@/domain/timeTotals';
import type { TimeEntry } from '@/types/models';

/** The finished breaks plus the one that is running. */
export function getBreakMin(timer: TimeEntry, now: Instant): number {
  if (!timer.breakStartedAt) return timer.breakMin;
  return timer.breakMin + Math.max(0, getMinutesBetween(timer.breakStartedAt, now));
}

/** The working time so far. It stands still during a break, and its minutes are what Stop books. */
export function getWorkedSeconds(timer: TimeEntry, now: Instant): number {
  const elapsedMs = new Date(timer.breakStartedAt ?? now).getTime() - Date.parse(timer.start);
  return Math.max(0, Math.floor(elapsedMs / 1000) - timer.breakMin * 60);
}

/** Today's finished entries plus the running timer, if it was started today. */
export function getBookedTodayMin(
  finishedEntries: readonly LocalTimeEntry[],
  timer: LocalTimeEntry | undefined,
  now: Instant,
  timeZone: string,
): number {
  const today = getLocalDate(now, timeZone);
  const isCounted = (entry: LocalTimeEntry) =>
    isBooked(entry) && getLocalDate(entry.start, timeZone) === today;
  // The week can be refetched before the timer, and then holds it as a finished entry.
  const isTimerCounted =
    timer && isCounted(timer) && !finishedEntries.some(({ id }) => id === timer.id);
  const runningMin = isTimerCounted ? Math.floor(getWorkedSeconds(timer, now) / 60) : 0;
  return sumDurations(finishedEntries.filter(isCounted)) + runningMin;
}

export function isRunningLong(timer: TimeEntry, now: Instant): boolean {
  return getMinutesBetween(timer.start, now) >= LONG_TIMER_MIN;
}

export function getStopValues(timer: TimeEntry, now: Instant): TimeValues {
  const { orderId, type, machineId, start } = timer;
  const end = truncateToMinute(now);
  return { orderId, type, machineId, start, end, breakMin: getBreakMin(timer, now) };
}

/** Whether the user has to confirm or correct the result before `timer` is stopped at `now`. */
export function needsCorrection(
  timer: TimeEntry,
  now: Instant,
  others: readonly Interval[],
): boolean {
  // A stop within the start minute leaves no entry, so no rule applies.
  if (getMinutesBetween(timer.start, now) === 0) return false;
  return (
    isRunningLong(timer, now) || validateTimeValues(getStopValues(timer, now), others) !== null
  );
}
