import { buildInterval, buildTimeEntry, TIME_ZONE } from '@/dev/testing/factories/time';
import { copyPreviousWorkingDay, proposeDate, proposeStartTime } from '@/domain/timePrefill';
import { groupByDay } from '@/domain/timeTotals';

const MONDAY = '2027-01-11';
const FRIDAY = '2027-01-08';

const createDays = (...intervals) => groupByDay(intervals.map(buildTimeEntry), TIME_ZONE);

test('a day without entries starts at 07:00', () => {
  expect(proposeStartTime(MONDAY, [], TIME_ZONE)).toBe('07:00');
});

test("a day with entries continues at the last one's end", () => {
  const days = createDays(buildInterval('12:30', '14:15'), buildInterval('07:00', '12:00'));

  expect(proposeStartTime(MONDAY, days, TIME_ZONE)).toBe('14:15');
});

test('the current week proposes today', () => {
  expect(proposeDate('2027-W02', '2027-01-13', [])).toBe('2027-01-13');
});

test('a past week proposes the day after its last booked day', () => {
  const days = createDays(buildInterval('07:00', '12:00', '2027-01-07'));

  expect(proposeDate('2027-W01', MONDAY, days)).toBe(FRIDAY);
});

test("Monday is prefilled with Friday's entries", () => {
  const machineValues = { type: 'machine', machineId: 'harvester', breakMin: 30 };
  const days = createDays(buildInterval('05:00', '09:00', '2027-01-07'), {
    ...buildInterval('07:00', '15:30', FRIDAY),
    ...machineValues,
  });

  expect(copyPreviousWorkingDay(MONDAY, days, TIME_ZONE)).toEqual([
    { ...buildInterval('07:00', '15:30'), ...machineValues, orderId: 'order-1' },
  ]);
});

test('a copy leaves out times that are already booked', () => {
  const days = createDays(
    buildInterval('07:00', '12:00', FRIDAY),
    buildInterval('12:30', '16:00', FRIDAY),
    buildInterval('07:00', '11:00'),
  );

  expect(copyPreviousWorkingDay(MONDAY, days, TIME_ZONE)).toMatchObject([
    buildInterval('12:30', '16:00'),
  ]);
});

test('a copy keeps its wall-clock times across the change to summer time', () => {
  const days = createDays(buildInterval('07:00', '15:00', '2027-03-26'));

  expect(copyPreviousWorkingDay('2027-03-29', days, TIME_ZONE)).toMatchObject([
    buildInterval('07:00', '15:00', '2027-03-29'),
  ]);
});
