import { getWeek, type Week } from '@/domain/calendar';
import type { UserContext } from '@/services/context';
import {
  getReturnedEntriesQuery,
  getRunningTimerQuery,
  getSurroundingWeeks,
  getTimeZone,
  getWeekEntriesQuery,
} from '@/services/queries/timeEntries';

/**
 * Fetches what is needed offline: the weeks around today, since a new week can begin without
 * signal, and the weeks of returned entries, so that they can be corrected.
 */
export async function pullTime(context: UserContext): Promise<void> {
  const { queryClient } = context.cache;
  const timeZone = getTimeZone(context);
  const fetchWeek = (week: Week) => queryClient.fetchQuery(getWeekEntriesQuery(context, week));

  const [returnedEntries] = await Promise.all([
    queryClient.fetchQuery(getReturnedEntriesQuery(context)),
    queryClient.fetchQuery(getRunningTimerQuery(context)),
    ...getSurroundingWeeks(getWeek(Date.now(), timeZone)).map(fetchWeek),
  ]);
  await Promise.all(returnedEntries.map(({ start }) => fetchWeek(getWeek(start, timeZone))));
}
