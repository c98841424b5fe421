import {
  buildInstant,
  buildInterval,
  buildTimeEntry,
  TIME_ZONE,
} from '@/dev/testing/factories/time';
import { groupByDay } from '@/domain/timeTotals';
import { getWorkingTimeHints } from '@/domain/workingTimeHints';

function getKinds(entries, previousWorkEnd = null) {
  return getWorkingTimeHints(groupByDay(entries, TIME_ZONE), previousWorkEnd).map(
    ({ kind }) => kind,
  );
}

test.each([
  { end: '12:00', breakMin: 0, workedMin: 360, expected: [] },
  { end: '12:01', breakMin: 0, workedMin: 361, expected: ['breakUnder30'] },
  { end: '12:30', breakMin: 29, workedMin: 361, expected: ['breakUnder30'] },
  { end: '15:30', breakMin: 30, workedMin: 540, expected: [] },
  { end: '15:45', breakMin: 44, workedMin: 541, expected: ['breakUnder45'] },
  { end: '16:45', breakMin: 45, workedMin: 600, expected: [] },
  { end: '16:46', breakMin: 45, workedMin: 601, expected: ['over10Hours'] },
])('$workedMin min with a $breakMin min break gives $expected', ({ end, breakMin, expected }) => {
  const entry = buildTimeEntry({ ...buildInterval('06:00', end), breakMin });

  expect(getKinds([entry])).toEqual(expected);
});

test.each([
  { start: '12:15', gapMin: 15, expected: [] },
  { start: '12:14', gapMin: 14, expected: ['breakUnder30'] },
])('a gap of $gapMin min and a 20 min break give $expected', ({ start, expected }) => {
  const entries = [
    buildTimeEntry({ ...buildInterval('07:00', '12:00'), breakMin: 20 }),
    buildTimeEntry(buildInterval(start, '15:00')),
  ];

  expect(getKinds(entries)).toEqual(expected);
});

test.each([
  { start: '07:00', restMin: 660, expected: [] },
  { start: '06:59', restMin: 659, expected: ['restUnder11Hours'] },
])('$restMin min between two working days gives $expected', ({ start, expected }) => {
  const entries = [
    buildTimeEntry(buildInterval('16:00', '20:00', '2027-01-11')),
    buildTimeEntry(buildInterval(start, '10:00', '2027-01-12')),
  ];

  expect(getKinds(entries)).toEqual(expected);
});

test("the rest before Monday counts from the previous week's last entry", () => {
  const monday = buildTimeEntry(buildInterval('06:00', '10:00'));

  expect(getKinds([monday], buildInstant('22:00', '2027-01-10'))).toEqual(['restUnder11Hours']);
});
