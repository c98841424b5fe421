import { buildOrder } from '@/dev/testing/factories/orders';

import { canApplyChanges } from './orderChanges';

const NO_PLAN = { plannedVolumeM3: null, plannedAreaHa: null };

test.each([
  ['worker', { status: 'done' }, { status: 'in_progress' }, true],
  ['worker', { status: 'done' }, { status: 'paused' }, false],
  ['worker', { status: 'in_progress' }, { status: 'done' }, false],
  ['worker', { progressPct: 50 }, NO_PLAN, true],
  ['worker', { progressPct: 50 }, { plannedVolumeM3: 200 }, false],
  ['worker', { title: 'Windthrow' }, {}, false],
  ['lead', { title: 'Windthrow' }, {}, true],
])('a %s can apply %j to an order with %j: %p', (role, changes, fields, expected) => {
  expect(canApplyChanges(buildOrder(fields), changes, role)).toBe(expected);
});
