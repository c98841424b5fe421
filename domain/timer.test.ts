import { buildInstant, buildInterval, buildTimer } from '@/dev/testing/factories/time';
import { getDurationMin } from '@/domain/timeEntries';
import { getStopValues, getWorkedSeconds, needsCorrection } from '@/domain/timer';

test('a timer from 08:00:40 to 12:00:40 books 240 min', () => {
  const timer = buildTimer({ start: '2027-01-11T08:00:40+01:00' });

  expect(getDurationMin(getStopValues(timer, '2027-01-11T12:00:40+01:00'))).toBe(240);
});

test('Stop adds the running break to the finished ones', () => {
  const timer = buildTimer({ breakMin: 15, breakStartedAt: buildInstant('11:30') });

  expect(getStopValues(timer, buildInstant('12:00')).breakMin).toBe(45);
});

test('the working time stands still during a break', () => {
  const timer = buildTimer({ breakMin: 15, breakStartedAt: buildInstant('10:00') });

  expect(getWorkedSeconds(timer, buildInstant('10:20'))).toBe(105 * 60);
});

test.each([
  { name: 'within the start minute', now: '08:00', expected: false },
  { name: 'one minute before 12 h', now: '19:59', expected: false },
  { name: 'at 12 h', now: '20:00', expected: true },
  { name: 'after the clock was set back', now: '07:30', expected: true },
])('a stop $name needs a correction: $expected', ({ now, expected }) => {
  expect(needsCorrection(buildTimer(), buildInstant(now), [])).toBe(expected);
});

test('a stop that overlaps an entry needs a correction', () => {
  const others = [buildInterval('09:00', '10:00')];

  expect(needsCorrection(buildTimer(), buildInstant('12:00'), others)).toBe(true);
});
