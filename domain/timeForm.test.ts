import {
  buildInstant,
  buildInterval,
  buildTimeEntry,
  TIME_ZONE,
} from '@/dev/testing/factories/time';
import { getDurationMin } from '@/domain/timeEntries';
import { createTimeFormSchema, toStopForm, toTimeForm } from '@/domain/timeForm';

function parseForm(fields, context = {}) {
  const form = { ...toTimeForm(buildTimeEntry(), TIME_ZONE), ...fields };
  return createTimeFormSchema({ timeZone: TIME_ZONE, others: [], ...context }).safeParse(form);
}

const getIssues = (result) => result.error.issues.map(({ path, message }) => [path[0], message]);

test.each([
  { date: '2026-10-24', expectedMin: 540 },
  { date: '2027-03-27', expectedMin: 420 },
  { date: '2027-01-11', expectedMin: 480 },
])('22:00 to 06:00 from $date lasts $expectedMin min', ({ date, expectedMin }) => {
  const { data } = parseForm({ date, startTime: '22:00', endTime: '06:00' });

  expect(getDurationMin(data)).toBe(expectedMin);
});

test('a duration ends after the duration plus the break', () => {
  const { data } = parseForm({
    endInput: 'duration',
    startTime: '07:00',
    durationHours: '8',
    durationMinutes: '15',
    breakMin: '30',
  });

  expect(data).toMatchObject(buildInterval('07:00', '15:45'));
});

test('a Work entry drops a machine that was picked before', () => {
  expect(parseForm({ type: 'work', machineId: 'harvester' }).data.machineId).toBeNull();
});

test.each([
  [{ date: '2027-03-28', startTime: '02:30' }, 'startTime', 'time_does_not_exist'],
  [{ date: '2027-03-27', startTime: '22:00', endTime: '02:30' }, 'endTime', 'time_does_not_exist'],
  [{ endTime: '08:00' }, 'endTime', 'time_entry_end_before_start'],
  [{ endTime: '' }, 'endTime', 'end_required'],
  [{ endTime: '00:01' }, 'endTime', 'time_entry_too_long'],
  [{ breakMin: '241' }, 'breakMin', 'time_entry_break_invalid'],
  [{ breakMin: '-5' }, 'breakMin', 'time_entry_break_invalid'],
  [{ endInput: 'duration', durationHours: '7,5' }, 'endTime', 'duration_invalid'],
  [{ endInput: 'duration', durationHours: '', durationMinutes: '' }, 'endTime', 'duration_invalid'],
  [{ type: 'machine' }, 'machineId', 'machine_required'],
  [{ orderId: '' }, 'orderId', 'order_required'],
])('%j is refused at %s with %s', (fields, field, code) => {
  expect(getIssues(parseForm(fields))).toEqual([[field, code]]);
});

describe('an entry in the hour that occurs twice', () => {
  // 02:45 summer time to 02:15 winter time.
  const original = buildTimeEntry({ start: '2026-10-25T00:45:00Z', end: '2026-10-25T01:15:00Z' });
  const form = toTimeForm(original, TIME_ZONE);

  test('keeps both instants when only the break is edited', () => {
    const { data } = parseForm({ ...form, breakMin: '5' }, { original });

    expect(data).toMatchObject({ start: original.start, end: original.end });
  });

  test('keeps the end when only the start is edited', () => {
    const { data } = parseForm({ ...form, startTime: '01:00' }, { original });

    expect(data.end).toBe(original.end);
  });
});

test('moving an entry to another date moves its end too', () => {
  const original = buildTimeEntry();

  const { data } = parseForm({ date: '2027-01-08' }, { original });

  expect(data).toMatchObject(buildInterval('08:00', '12:00', '2027-01-08'));
});

describe('a timer started on Friday 06:00 and stopped on Monday', () => {
  const start = buildInstant('06:00', '2027-01-08');
  const form = toStopForm(buildTimeEntry({ start, end: buildInstant('06:10') }), 0, TIME_ZONE);
  const context = { original: { start, end: null } };

  test('cannot be saved until an end is entered', () => {
    expect(getIssues(parseForm(form, context))).toEqual([['endTime', 'end_required']]);
  });

  test('books 555 min when corrected to 16:00 with a 45 min break', () => {
    const { data } = parseForm({ ...form, endTime: '16:00', breakMin: '45' }, context);

    expect(getDurationMin(data)).toBe(555);
  });
});
