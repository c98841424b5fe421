// Proposals for a new entry, so that a day like the previous one needs no input.
import { DEFAULT_START_TIME } from '@/constants/time';
import {
  addDays,
  getDaysBetween,
  getLocalDate,
  getLocalTime,
  getWeekDates,
  type LocalDate,
  type LocalTime,
  toInstant,
  type Week,
} from '@/domain/calendar';
import { findOverlaps, type Interval, type TimeValues } from '@/domain/timeEntries';
import { type TimeForm, toTimeForm } from '@/domain/timeForm';
import type { WorkingDay } from '@/domain/timeTotals';

export type Days = readonly WorkingDay<TimeValues>[];

/** The unfinished orders and active machines. Nothing else is proposed. */
export type Choices = { orderIds: readonly string[]; machineIds: readonly string[] };

/** Today in the current week; in another week, the day after its last booked day. */
export function proposeDate(week: Week, today: LocalDate, days: Days): LocalDate {
  const dates = getWeekDates(week);
  if (dates.includes(today)) return today;
  const lastBookedIndex = dates.findLastIndex((date) => days.some((day) => day.date === date));
  return dates[Math.min(lastBookedIndex + 1, dates.length - 1)] ?? today;
}

/** The end of the last entry of `date`, else the default start. */
export function proposeStartTime(date: LocalDate, days: Days, timeZone: string): LocalTime {
  const lastEnd = days.find((day) => day.date === date)?.entries.at(-1)?.end;
  const endsOnDate = lastEnd !== undefined && getLocalDate(lastEnd, timeZone) === date;
  return endsOnDate ? getLocalTime(lastEnd, timeZone) : DEFAULT_START_TIME;
}

export function findPreviousWorkingDay<Day extends { date: LocalDate }>(
  date: LocalDate,
  days: readonly Day[],
): Day | undefined {
  return days.findLast((day) => day.date < date);
}

function shiftWallClock(instant: string, dayCount: number, timeZone: string): string | null {
  const date = addDays(getLocalDate(instant, timeZone), dayCount);
  return toInstant(date, getLocalTime(instant, timeZone), timeZone);
}

/** The previous working day's entries at the same wall-clock times on `date`, where they are free. */
export function copyPreviousWorkingDay(
  date: LocalDate,
  days: Days,
  timeZone: string,
): TimeValues[] {
  const previousDay = findPreviousWorkingDay(date, days);
  if (!previousDay) return [];
  const dayCount = getDaysBetween(previousDay.date, date);
  const booked: Interval[] = days.flatMap((day) => day.entries);

  return previousDay.entries.flatMap(({ orderId, type, machineId, breakMin, ...entry }) => {
    const start = shiftWallClock(entry.start, dayCount, timeZone);
    const end = shiftWallClock(entry.end, dayCount, timeZone);
    if (!start || !end || findOverlaps({ start, end }, booked).length > 0) return [];
    return [{ orderId, type, machineId, start, end, breakMin }];
  });
}

export function isAvailable({ orderId, machineId }: TimeValues, choices: Choices): boolean {
  return (
    choices.orderIds.includes(orderId) && (!machineId || choices.machineIds.includes(machineId))
  );
}

/** The previous working day's first entry that is still free on `date`, else a form without an end. */
export function proposeForm(
  date: LocalDate,
  days: Days,
  choices: Choices,
  timeZone: string,
): TimeForm {
  const [copy] = copyPreviousWorkingDay(date, days, timeZone);
  const model = copy ?? days.findLast((day) => day.date <= date)?.entries.at(-1);
  const onlyOrderId = !model && choices.orderIds.length === 1 ? choices.orderIds[0] : undefined;
  const orderId = choices.orderIds.find((id) => id === model?.orderId) ?? onlyOrderId ?? '';
  const machineId = choices.machineIds.find((id) => id === model?.machineId) ?? null;
  if (copy) return { ...toTimeForm(copy, timeZone), orderId, machineId };

  return {
    date,
    startTime: proposeStartTime(date, days, timeZone),
    endInput: 'endTime',
    endTime: '',
    durationHours: '',
    durationMinutes: '',
    breakMin: '0',
    type: 'work',
    machineId,
    orderId,
  };
}
