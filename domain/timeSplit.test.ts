import { buildInterval, buildTimeEntry } from '@/dev/testing/factories/time';
import { getDurationMin } from '@/domain/timeEntries';
import { findSplittableEntry, getSplitParts, validateSplitParts } from '@/domain/timeSplit';
import ruleCases from '@/server/tests/rule_cases.json';

test.each(ruleCases.splits.filter(({ parts }) => parts))('$name', ({ work, machine, parts }) => {
  const actualParts = getSplitParts(work, machine).map((part) => ({
    type: part.role === 'machine' ? 'machine' : 'work',
    durationMin: getDurationMin(part),
    breakMin: part.breakMin,
  }));

  expect(actualParts).toEqual(parts);
});

test.each(ruleCases.splits)('$name has the error $error', ({ work, machine, error }) => {
  const actualError = findSplittableEntry(machine, [buildTimeEntry(work)])
    ? validateSplitParts(getSplitParts(work, machine))
    : 'time_entry_split_invalid';

  expect(actualError).toBe(error);
});

test.each([{ status: 'submitted' }, { status: 'approved' }, { type: 'machine' }])(
  'an entry with %j cannot be split',
  (overrides) => {
    const entry = buildTimeEntry(overrides);

    expect(findSplittableEntry(buildInterval('09:00', '10:00'), [entry])).toBeUndefined();
  },
);
