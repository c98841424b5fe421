import { buildInterval, buildTimeEntry } from '@/dev/testing/factories/time';
import { getDurationMin, validateTimeValues } from '@/domain/timeEntries';
import ruleCases from '@/server/tests/rule_cases.json';

const morning = buildInterval('08:00', '12:00');

test.each(ruleCases.timeValidation)('$name has the error $error', (ruleCase) => {
  expect(validateTimeValues(ruleCase, [])).toBe(ruleCase.error);
});

test.each(ruleCases.timeValidation.filter(({ error }) => !error))(
  '$name lasts $durationMin min',
  (ruleCase) => {
    expect(getDurationMin(ruleCase)).toBe(ruleCase.durationMin);
  },
);

test('an entry that shares an hour with another overlaps', () => {
  const entry = buildTimeEntry(buildInterval('11:00', '13:00'));

  expect(validateTimeValues(entry, [morning])).toBe('time_entry_overlap');
});

test('a Machine entry inside a Work entry overlaps', () => {
  const entry = buildTimeEntry({
    ...buildInterval('09:00', '10:00'),
    type: 'machine',
    machineId: 'm',
  });

  expect(validateTimeValues(entry, [morning])).toBe('time_entry_overlap');
});

test('an entry may start in the minute in which a timer stopped', () => {
  const stoppedTimer = { start: '2027-01-11T08:00:40+01:00', end: '2027-01-11T12:00:40+01:00' };
  const entry = buildTimeEntry(buildInterval('12:00', '13:00'));

  expect(validateTimeValues(entry, [stoppedTimer])).toBeNull();
});
