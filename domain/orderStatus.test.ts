import ruleCases from '@/server/tests/rule_cases.json';

import { getNextStatuses, getStatusAfterWork } from './orderStatus';

test.each(ruleCases.orderTransitions)('$name', ({ role, from, to, allowed }) => {
  expect(getNextStatuses(from, role).includes(to)).toBe(allowed);
});

test('work starts an open order', () => {
  expect(getStatusAfterWork('open')).toBe('in_progress');
});

test.each(['paused', 'done'])('work leaves a %s order as it is', (status) => {
  expect(getStatusAfterWork(status)).toBe(status);
});
