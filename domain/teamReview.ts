import type { Schemas, TimeEntry } from '@/types/models';

export type TeamMemberTime = Schemas['TeamMemberTime'];
export type SubmittedWeek = Schemas['SubmittedWeek'];
export type ReviewState = 'toReview' | 'notSubmitted' | 'reviewed';

export const REVIEW_STATES: ReviewState[] = ['toReview', 'notSubmitted', 'reviewed'];

export function filterByStatus<Entry extends TimeEntry>(
  entries: readonly Entry[],
  status: TimeEntry['status'],
): Entry[] {
  return entries.filter((entry) => entry.status === status);
}

/** A week counts as reviewed only when no draft is left, so that late entries are not overlooked. */
export function getReviewState({ entries }: Pick<TeamMemberTime, 'entries'>): ReviewState {
  if (filterByStatus(entries, 'submitted').length > 0) return 'toReview';
  const hasDrafts = filterByStatus(entries, 'draft').length > 0;
  return hasDrafts || entries.length === 0 ? 'notSubmitted' : 'reviewed';
}

export function filterByReviewState(
  members: readonly TeamMemberTime[],
  state: ReviewState,
): TeamMemberTime[] {
  return members.filter((member) => getReviewState(member) === state);
}
