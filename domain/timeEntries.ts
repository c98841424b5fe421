import { MAX_ENTRY_DURATION_MIN } from '@/constants/time';
import { getMinutesBetween, toEpochMinutes } from '@/domain/calendar';
import type { TimeEntry } from '@/types/models';

export type Interval = { start: string; end: string };

/** What the user decides about a finished entry. */
export type TimeValues = Interval & Pick<TimeEntry, 'orderId' | 'type' | 'machineId' | 'breakMin'>;

export type TimeRuleCode =
  | 'time_entry_end_before_start'
  | 'time_entry_break_invalid'
  | 'time_entry_too_long'
  | 'machine_required'
  | 'time_entry_overlap';

export function isFinished<Entry extends TimeEntry>(entry: Entry): entry is Entry & Interval {
  return entry.end !== null;
}

export function isEditable(entry: Pick<TimeEntry, 'status'>): boolean {
  return entry.status === 'draft' || entry.status === 'returned';
}

export function getDurationMin({ start, end, breakMin }: Interval & { breakMin: number }): number {
  return getMinutesBetween(start, end) - breakMin;
}

export function sortByStart<Entry extends { start: string }>(entries: readonly Entry[]): Entry[] {
  return [...entries].sort((a, b) => getMinutesBetween(b.start, a.start));
}

/** Intervals are half-open: one may start in the minute in which another ends. */
export function findOverlaps<Other extends Interval>(
  interval: Interval,
  others: readonly Other[],
): Other[] {
  return others.filter(
    (other) =>
      toEpochMinutes(other.start) < toEpochMinutes(interval.end) &&
      toEpochMinutes(interval.start) < toEpochMinutes(other.end),
  );
}

/** Returns the first broken rule, as the server does. `others` excludes the entry itself. */
export function validateTimeValues(
  values: Omit<TimeValues, 'orderId'>,
  others: readonly Interval[],
): TimeRuleCode | null {
  const elapsedMin = getMinutesBetween(values.start, values.end);
  if (values.type === 'machine' && !values.machineId) return 'machine_required';
  if (elapsedMin <= 0) return 'time_entry_end_before_start';
  if (values.breakMin < 0 || values.breakMin > elapsedMin) return 'time_entry_break_invalid';
  if (getDurationMin(values) > MAX_ENTRY_DURATION_MIN) return 'time_entry_too_long';
  if (findOverlaps(values, others).length > 0) return 'time_entry_overlap';
  return null;
}
