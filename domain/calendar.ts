// Days and ISO weeks in the company's time zone. Nothing here reads the device's zone or language.
import moment, { type Moment } from 'moment';
// The library without its 730 KB of data; scripts/generate-time-zones.ts writes the subset.
import type {} from 'moment-timezone';
import 'moment-timezone/moment-timezone';

import timeZones from '@/constants/timeZones.json';

moment.tz.load(timeZones);

/** A point in time: an ISO 8601 string with an offset, epoch milliseconds or a Date. */
export type Instant = string | number | Date;
/** `2027-01-11` */
export type LocalDate = string;
/** `07:30` */
export type LocalTime = string;
/** `2027-W02` */
export type Week = string;

const MINUTE_MS = 60_000;

const DATE_FORMAT = 'YYYY-MM-DD';
const TIME_FORMAT = 'HH:mm';
const WEEK_FORMAT = 'GGGG-[W]WW';

function toCompanyMoment(instant: Instant, timeZone: string): Moment {
  return moment.tz(new Date(instant), timeZone);
}

export function getLocalDate(instant: Instant, timeZone: string): LocalDate {
  return toCompanyMoment(instant, timeZone).format(DATE_FORMAT);
}

export function getLocalTime(instant: Instant, timeZone: string): LocalTime {
  return toCompanyMoment(instant, timeZone).format(TIME_FORMAT);
}

/**
 * Returns the UTC instant of a wall-clock time, or null when the change to summer time skips it.
 * A time that occurs twice resolves to its first occurrence.
 */
export function toInstant(date: LocalDate, time: LocalTime, timeZone: string): string | null {
  const instant = moment.tz(`${date}T${time}`, timeZone);
  return instant.format(TIME_FORMAT) === time ? instant.toISOString() : null;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Negative when `to` is before `from`. */
export function getDaysBetween(from: LocalDate, to: LocalDate): number {
  return moment.utc(to).diff(moment.utc(from), 'days');
}

export function getWeekOfDate(date: LocalDate): Week {
  return moment.utc(date).format(WEEK_FORMAT);
}

export function getWeek(instant: Instant, timeZone: string): Week {
  return toCompanyMoment(instant, timeZone).format(WEEK_FORMAT);
}

export function getWeekNumber(week: Week): number {
  return moment.utc(week, WEEK_FORMAT).isoWeek();
}

export function getMonday(week: Week): LocalDate {
  return moment.utc(week, WEEK_FORMAT).format(DATE_FORMAT);
}

/** Monday to Sunday. */
export function getWeekDates(week: Week): LocalDate[] {
  const monday = getMonday(week);
  return Array.from({ length: 7 }, (_, index) => addDays(monday, index));
}

export function addWeeks(week: Week, weekCount: number): Week {
  return getWeekOfDate(addDays(getMonday(week), weekCount * 7));
}

/** Whole minutes since the epoch. Compare instants with this: their strings differ in format. */
export function toEpochMinutes(instant: Instant): number {
  return Math.floor(new Date(instant).getTime() / MINUTE_MS);
}

/** Drops the seconds of `instant`, then adds `minuteCount` elapsed minutes. */
export function addMinutes(instant: Instant, minuteCount: number): string {
  return new Date((toEpochMinutes(instant) + minuteCount) * MINUTE_MS).toISOString();
}

export function truncateToMinute(instant: Instant): string {
  return addMinutes(instant, 0);
}

/** Elapsed minutes between the two instants, each without its seconds. */
export function getMinutesBetween(start: Instant, end: Instant): number {
  return toEpochMinutes(end) - toEpochMinutes(start);
}
