import ruleCases from '@/server/tests/rule_cases.json';

import { computeProgressPct } from './progressPct';

test.each(ruleCases.progressPct)('$name', ({ progressPct, ...quantities }) => {
  expect(computeProgressPct(quantities)).toBe(progressPct);
});

test('decimal quantities round half up exactly', () => {
  const order = { plannedVolumeM3: null, plannedAreaHa: 2, doneVolumeM3: 0, doneAreaHa: 0.29 };

  expect(computeProgressPct(order)).toBe(15);
});
