import { buildTimeEntry } from '@/dev/testing/factories/time';
import { getReviewState } from '@/domain/teamReview';

test.each([
  [[], 'notSubmitted'],
  [['draft'], 'notSubmitted'],
  [['approved', 'draft'], 'notSubmitted'],
  [['draft', 'submitted'], 'toReview'],
  [['approved', 'returned'], 'reviewed'],
])('a week with the statuses %j is %s', (statuses, expected) => {
  const entries = statuses.map((status) => buildTimeEntry({ status }));

  expect(getReviewState({ entries })).toBe(expected);
});
