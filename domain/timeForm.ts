// The entry form holds wall-clock text. This module turns it into instants and names what is wrong.
import { z } from 'zod';

import {
  addDays,
  addMinutes,
  getLocalDate,
  getLocalTime,
  getMinutesBetween,
  toInstant,
} from '@/domain/calendar';
import {
  getDurationMin,
  type Interval,
  type TimeRuleCode,
  type TimeValues,
  validateTimeValues,
} from '@/domain/timeEntries';
import type { ErrorCode } from '@/types/models';

const timeFormShape = z.object({
  date: z.string(),
  startTime: z.string(),
  endInput: z.enum(['endTime', 'duration']),
  endTime: z.string(),
  durationHours: z.string(),
  durationMinutes: z.string(),
  breakMin: z.string(),
  type: z.enum(['work', 'machine']),
  machineId: z.string().nullable(),
  orderId: z.string(),
});

export type TimeForm = z.infer<typeof timeFormShape>;

export type TimeFormErrorCode =
  TimeRuleCode | 'order_required' | 'end_required' | 'duration_invalid' | 'time_does_not_exist';

export type TimeFormContext = {
  timeZone: string;
  /** The stored instants. They are kept as long as the user leaves their fields alone. */
  original?: { start: string; end: string | null };
  /** The user's finished entries, without the edited one. */
  others: readonly Interval[];
};

export type TimeFormIssue = { field: keyof TimeForm; code: TimeFormErrorCode };
type ResolvedTimeForm =
  { values: TimeValues; issue?: never } | { values?: never; issue: TimeFormIssue };

const DAY_MIN = 24 * 60;

export function toDurationFields(durationMin: number) {
  return {
    durationHours: String(Math.floor(durationMin / 60)),
    durationMinutes: String(durationMin % 60).padStart(2, '0'),
  };
}

export function toTimeForm(values: TimeValues, timeZone: string): TimeForm {
  return {
    date: getLocalDate(values.start, timeZone),
    startTime: getLocalTime(values.start, timeZone),
    endInput: 'endTime',
    endTime: getLocalTime(values.end, timeZone),
    ...toDurationFields(Math.max(0, getDurationMin(values))),
    breakMin: String(values.breakMin),
    type: values.type,
    machineId: values.machineId,
    orderId: values.orderId,
  };
}

/**
 * The form for stopping a timer with `values`. An end a day or more after the start is left empty:
 * as a time of day it would pass for an end on the first day, and cut the entry unnoticed.
 */
export function toStopForm(
  values: TimeValues,
  finishedBreakMin: number,
  timeZone: string,
): TimeForm {
  const elapsedMin = getMinutesBetween(values.start, values.end);
  if (elapsedMin > 0 && elapsedMin < DAY_MIN) return toTimeForm(values, timeZone);
  const emptyValues = { ...values, end: values.start, breakMin: finishedBreakMin };
  return { ...toTimeForm(emptyValues, timeZone), endTime: '' };
}

/** Empty text counts as 0. Returns NaN unless `text` is a whole number of up to four digits. */
function parseCount(text: string): number {
  return /^\d{0,4}$/.test(text.trim()) ? Number(text) : NaN;
}

function isSameWallClock(instant: string, date: string, time: string, timeZone: string): boolean {
  return getLocalDate(instant, timeZone) === date && getLocalTime(instant, timeZone) === time;
}

function resolveStart(form: TimeForm, { original, timeZone }: TimeFormContext): string | null {
  if (original && isSameWallClock(original.start, form.date, form.startTime, timeZone)) {
    return original.start;
  }
  return toInstant(form.date, form.startTime, timeZone);
}

function resolveEndTime(form: TimeForm, start: string, context: TimeFormContext): string | null {
  const { original, timeZone } = context;
  const endDate = form.endTime < form.startTime ? addDays(form.date, 1) : form.date;
  if (original?.end) {
    const keptEndDate = start === original.start ? getLocalDate(original.end, timeZone) : endDate;
    if (isSameWallClock(original.end, keptEndDate, form.endTime, timeZone)) return original.end;
  }
  return toInstant(endDate, form.endTime, timeZone);
}

/** Reads the fields without applying the time rules, for the live summary and for validation. */
export function resolveTimeForm(form: TimeForm, context: TimeFormContext): ResolvedTimeForm {
  const start = resolveStart(form, context);
  if (!start) return { issue: { field: 'startTime', code: 'time_does_not_exist' } };

  const breakMin = parseCount(form.breakMin);
  if (Number.isNaN(breakMin))
    return { issue: { field: 'breakMin', code: 'time_entry_break_invalid' } };

  const { orderId, type } = form;
  const values = {
    orderId,
    type,
    machineId: type === 'machine' ? form.machineId : null,
    start,
    breakMin,
  };

  if (form.endInput === 'duration') {
    const durationMin = parseCount(form.durationHours) * 60 + parseCount(form.durationMinutes);
    if (!(durationMin > 0)) return { issue: { field: 'endTime', code: 'duration_invalid' } };
    return { values: { ...values, end: addMinutes(start, durationMin + breakMin) } };
  }

  if (!form.endTime) return { issue: { field: 'endTime', code: 'end_required' } };
  const end = resolveEndTime(form, start, context);
  if (!end) return { issue: { field: 'endTime', code: 'time_does_not_exist' } };
  return { values: { ...values, end } };
}

const FIELD_BY_RULE: Record<TimeRuleCode, keyof TimeForm> = {
  machine_required: 'machineId',
  time_entry_break_invalid: 'breakMin',
  time_entry_end_before_start: 'endTime',
  time_entry_too_long: 'endTime',
  time_entry_overlap: 'endTime',
};

/** Undefined unless `code` names a time rule. */
export function findRuleIssue(code: ErrorCode | null): TimeFormIssue | undefined {
  if (code === null || !(code in FIELD_BY_RULE)) return undefined;
  const rule = code as TimeRuleCode;
  return { field: FIELD_BY_RULE[rule], code: rule };
}

/** Parses the form into `TimeValues`. Each issue's message is a `TimeFormErrorCode`. */
export function createTimeFormSchema(context: TimeFormContext) {
  return timeFormShape.transform((form, parsing) => {
    const addIssue = ({ field, code }: TimeFormIssue) =>
      parsing.addIssue({ code: 'custom', path: [field], message: code });

    if (!form.orderId) addIssue({ field: 'orderId', code: 'order_required' });
    const { values, issue } = resolveTimeForm(form, context);
    if (issue) {
      addIssue(issue);
      return z.NEVER;
    }
    const code = validateTimeValues(values, context.others);
    if (code) addIssue({ field: FIELD_BY_RULE[code], code });
    return values;
  });
}
