import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { addWeeks, type Week } from '@/domain/calendar';
import { filterByReviewState, type TeamMemberTime } from '@/domain/teamReview';
import { useUserServices } from '@/hooks/useServices';
import { useCurrentWeek } from '@/hooks/useTimeEntries';
import { approveEntries, returnEntries } from '@/services/api/timeEntries';
import { getTeamTimeQuery } from '@/services/queries/timeEntries';
import type { TimeEntry } from '@/types/models';

/** Always stale, so that each pull refetches it while the review is on screen. */
export function useTeamTime(week: Week): UseQueryResult<TeamMemberTime[]> {
  return useQuery({ ...getTeamTimeQuery(useUserServices(), week), staleTime: 0 });
}

/** The earlier of the previous and the current week in which people wait for a review. */
export function useWeekToReview(): { week: Week; personCount: number } {
  const userServices = useUserServices();
  const currentWeek = useCurrentWeek();
  const previousWeek = addWeeks(currentWeek, -1);
  const select = (members: TeamMemberTime[]) => filterByReviewState(members, 'toReview').length;
  const previousCount = useQuery({ ...getTeamTimeQuery(userServices, previousWeek), select }).data;
  const currentCount = useQuery({ ...getTeamTimeQuery(userServices, currentWeek), select }).data;

  if (previousCount) return { week: previousWeek, personCount: previousCount };
  return { week: currentWeek, personCount: currentCount ?? 0 };
}

/** Online only: each action resolves once the server has answered, and rejects with an AppError. */
export function useReviewActions(week: Week) {
  const userServices = useUserServices();
  const { api, cache } = userServices;
  const { queryKey } = getTeamTimeQuery(userServices, week);
  const getIds = (entries: readonly TimeEntry[]) => entries.map(({ id }) => id);

  async function cacheReview(request: Promise<TimeEntry[]>): Promise<void> {
    const reviewedEntries = await request.catch((error: unknown) => {
      // Another lead or the office may have been first.
      void cache.queryClient.invalidateQueries({ queryKey });
      throw error;
    });
    const getCurrent = (entry: TimeEntry) =>
      reviewedEntries.find(({ id }) => id === entry.id) ?? entry;
    await cache.write(queryKey, (members) =>
      members?.map((member) => ({ ...member, entries: member.entries.map(getCurrent) })),
    );
  }

  return {
    approveEntries: (entries: readonly TimeEntry[]) =>
      cacheReview(approveEntries(api, getIds(entries))),
    returnEntries: (entries: readonly TimeEntry[], comment: string) =>
      cacheReview(returnEntries(api, getIds(entries), comment)),
  };
}
