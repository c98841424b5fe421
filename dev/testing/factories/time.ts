import { toInstant } from '@/domain/calendar';
import { getDurationMin, type Interval } from '@/domain/timeEntries';
import type { TimeEntry } from '@/types/models';

export const TIME_ZONE = 'Europe/Berlin';
const DEFAULT_DATE = '2027-01-11';

let entryCount = 0;

/** The instant of a company wall-clock time, by default on Monday, 11 January 2027. */
export function buildInstant(time: string, date = DEFAULT_DATE): string {
  const instant = toInstant(date, time, TIME_ZONE);
  if (!instant) throw new Error(`${date} ${time} does not exist in ${TIME_ZONE}.`);
  return instant;
}

export function buildInterval(startTime: string, endTime: string, date = DEFAULT_DATE): Interval {
  return { start: buildInstant(startTime, date), end: buildInstant(endTime, date) };
}

export function buildTimer(overrides: Partial<TimeEntry> = {}): TimeEntry {
  entryCount += 1;
  return {
    id: `entry-${entryCount}`,
    userId: 'user-jonas',
    orderId: 'order-1',
    orderNumber: '2027-014',
    orderTitle: 'Spruce thinning',
    type: 'work',
    machineId: null,
    start: buildInstant('08:00'),
    end: null,
    breakMin: 0,
    breakStartedAt: null,
    durationMin: 0,
    status: 'draft',
    returnComment: null,
    deleted: false,
    ...overrides,
  };
}

/** A finished draft, by default from 08:00 to 12:00. */
export function buildTimeEntry(
  overrides: Partial<TimeEntry & Interval> = {},
): TimeEntry & Interval {
  const entry = { ...buildTimer(), ...buildInterval('08:00', '12:00'), ...overrides };
  return { ...entry, durationMin: getDurationMin(entry) };
}
