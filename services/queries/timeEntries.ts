import { queryOptions } from '@tanstack/react-query';

import { addWeeks, getWeek, type Week } from '@/domain/calendar';
import type { SubmittedWeek, TeamMemberTime } from '@/domain/teamReview';
import { isFinished } from '@/domain/timeEntries';
import type { UserContext } from '@/services/context';
import { getCurrentUserQuery } from '@/services/queries/accounts';
import type { TimeEntry } from '@/types/models';

const WEEK_KEY_PREFIX = ['timeEntries', 'week'];

export function getWeekEntriesQuery({ api }: UserContext, week: Week) {
  return queryOptions({
    queryKey: [...WEEK_KEY_PREFIX, week],
    queryFn: () => api.get<TimeEntry[]>('/time-entries', { week }),
  });
}

export function getRunningTimerQuery({ api }: UserContext) {
  return queryOptions({
    queryKey: ['timeEntries', 'running'],
    queryFn: () => api.get<TimeEntry | null>('/time-entries/running'),
  });
}

export function getReturnedEntriesQuery({ api }: UserContext) {
  return queryOptions({
    queryKey: ['timeEntries', 'returned'],
    queryFn: () => api.get<TimeEntry[]>('/time-entries/returned'),
  });
}

export const TEAM_TIME_KEY = 'teamTime';

export function getTeamTimeQuery({ api }: UserContext, week: Week) {
  return queryOptions({
    queryKey: [TEAM_TIME_KEY, week],
    queryFn: () => api.get<TeamMemberTime[]>('/team/time', { week }),
  });
}

export function getSubmittedWeeksQuery({ api }: UserContext) {
  return queryOptions({
    queryKey: [TEAM_TIME_KEY, 'submittedWeeks'],
    queryFn: () => api.get<SubmittedWeek[]>('/team/time/submitted-weeks'),
  });
}

/** `week` and the two beside it, which overlaps, hints and proposals reach into. */
export function getSurroundingWeeks(week: Week): Week[] {
  return [addWeeks(week, -1), week, addWeeks(week, 1)];
}

export function getTimeZone(context: UserContext): string {
  const user = context.cache.queryClient.getQueryData(getCurrentUserQuery(context).queryKey);
  if (!user) throw new Error('The cache holds no current user');
  return user.timeZone;
}

/** Writes the entries of a server response to every query that holds or should hold them. */
export async function cacheTimeEntries(context: UserContext, entries: TimeEntry[]): Promise<void> {
  const { cache } = context;
  const timeZone = getTimeZone(context);
  const isReplaced = (cached: TimeEntry) => entries.some((entry) => entry.id === cached.id);
  const liveEntries = entries.filter((entry) => !entry.deleted);
  const finishedEntries = liveEntries.filter(isFinished);

  const formerEntries = cache.queryClient
    .getQueriesData<TimeEntry[]>({ queryKey: WEEK_KEY_PREFIX })
    .flatMap(([, weekEntries]) => weekEntries?.filter(isReplaced) ?? []);
  const weeks = [...finishedEntries, ...formerEntries].map(({ start }) => getWeek(start, timeZone));
  for (const week of new Set(weeks)) {
    await cache.write(getWeekEntriesQuery(context, week).queryKey, (weekEntries = []) => [
      ...weekEntries.filter((cached) => !isReplaced(cached)),
      ...finishedEntries.filter(({ start }) => getWeek(start, timeZone) === week),
    ]);
  }

  await cache.write(getRunningTimerQuery(context).queryKey, (timer) => {
    const newTimer = liveEntries.find((entry) => !isFinished(entry));
    return newTimer ?? (timer && isReplaced(timer) ? null : undefined);
  });
  await cache.write(getReturnedEntriesQuery(context).queryKey, (returnedEntries) => {
    const newEntries = liveEntries.filter((entry) => entry.status === 'returned');
    if (newEntries.length === 0 && !returnedEntries?.some(isReplaced)) return undefined;
    return [...(returnedEntries ?? []).filter((cached) => !isReplaced(cached)), ...newEntries];
  });
}
