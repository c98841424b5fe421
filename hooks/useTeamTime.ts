import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Week } from '@/domain/calendar';
import type { SubmittedWeek, TeamMemberTime } from '@/domain/teamReview';
import { useUserServices } from '@/hooks/useServices';
import { approveEntries, returnEntries } from '@/services/api/timeEntries';
import { getSubmittedWeeksQuery, getTeamTimeQuery } from '@/services/queries/timeEntries';
import type { TimeEntry } from '@/types/models';

/** Always stale, so that each pull refetches it while the review is on screen. */
export function useTeamTime(week: Week): UseQueryResult<TeamMemberTime[]> {
  return useQuery({ ...getTeamTimeQuery(useUserServices(), week), staleTime: 0 });
}

/** The weeks in which people wait for a review, oldest first. */
export function useSubmittedWeeks(): SubmittedWeek[] {
  return useQuery(getSubmittedWeeksQuery(useUserServices())).data ?? [];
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
    void cache.queryClient.invalidateQueries(getSubmittedWeeksQuery(userServices));
  }

  return {
    approveEntries: (entries: readonly TimeEntry[]) =>
      cacheReview(approveEntries(api, getIds(entries))),
    returnEntries: (entries: readonly TimeEntry[], comment: string) =>
      cacheReview(returnEntries(api, getIds(entries), comment)),
  };
}
