import {
  buildInstant,
  buildInterval,
  buildTimeEntry,
  TIME_ZONE,
} from '@/dev/testing/factories/time';
import { getTotals, groupByDay } from '@/domain/timeTotals';

test('the total is the sum of work and machine time', () => {
  const entries = [
    buildTimeEntry(buildInterval('07:00', '08:00')),
    buildTimeEntry({ ...buildInterval('08:00', '12:00'), type: 'machine', breakMin: 30 }),
  ];

  expect(getTotals(entries)).toEqual({ workMin: 60, machineMin: 210, totalMin: 270 });
});

test('a night shift belongs wholly to the day of its start', () => {
  const entry = buildTimeEntry({
    start: buildInstant('22:00', '2027-01-10'),
    end: buildInstant('06:00', '2027-01-11'),
  });

  expect(groupByDay([entry], TIME_ZONE)).toEqual([{ date: '2027-01-10', entries: [entry] }]);
});
