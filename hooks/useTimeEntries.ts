import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getWeek, type Week } from '@/domain/calendar';
import { filterByStatus } from '@/domain/teamReview';
import {
  applyTimeChanges,
  findRunningTimer,
  type FinishedTimeEntry,
  getBookedOrderId,
  type LocalTimeEntry,
  type PendingTimeChange,
} from '@/domain/timeChanges';
import { isFinished } from '@/domain/timeEntries';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useNow } from '@/hooks/useNow';
import { useUnsentItems } from '@/hooks/useOutbox';
import { useUserServices } from '@/hooks/useServices';
import {
  getReturnedEntriesQuery,
  getRunningTimerQuery,
  getSurroundingWeeks,
  getWeekEntriesQuery,
} from '@/services/queries/timeEntries';
import type { TimeEntry } from '@/types/models';

const TIME_KINDS = ['time.change'] as const;

export function useUnsentTimeItems() {
  return useUnsentItems(TIME_KINDS);
}

export function usePendingTimeChanges(): PendingTimeChange[] {
  const items = useUnsentTimeItems();
  return useMemo(
    () =>
      items.map(({ id, payload, state }) => ({
        itemId: id,
        change: payload,
        isRefused: state === 'refused',
      })),
    [items],
  );
}

export function useCurrentWeek(): Week {
  return getWeek(useNow(), useCurrentUser().timeZone);
}

const combineWeeks = (results: UseQueryResult<TimeEntry[]>[]) =>
  results.flatMap(({ data }) => data ?? []);

/** What the server last reported for the timer, `week` and the two weeks beside it. */
export function useStoredTimeEntries(week: Week): TimeEntry[] {
  const userServices = useUserServices();
  const timer = useQuery(getRunningTimerQuery(userServices)).data;
  const weekEntries = useQueries({
    queries: getSurroundingWeeks(week).map((nearbyWeek) =>
      getWeekEntriesQuery(userServices, nearbyWeek),
    ),
    combine: combineWeeks,
  });
  return useMemo(() => (timer ? [timer, ...weekEntries] : weekEntries), [timer, weekEntries]);
}

/** The finished entries in and around `week`, with unsent changes applied, sorted by start. */
export function useTimeEntries(week: Week): FinishedTimeEntry[] {
  const storedEntries = useStoredTimeEntries(week);
  const pendingChanges = usePendingTimeChanges();
  return useMemo(
    () => applyTimeChanges(storedEntries, pendingChanges).filter(isFinished),
    [storedEntries, pendingChanges],
  );
}

/** Tells whether `week` has been loaded. `useTimeEntries` returns its entries. */
export function useWeekQuery(week: Week): UseQueryResult<TimeEntry[]> {
  return useQuery(getWeekEntriesQuery(useUserServices(), week));
}

export function useRunningTimer(): LocalTimeEntry | undefined {
  const timer = useQuery(getRunningTimerQuery(useUserServices())).data;
  const pendingChanges = usePendingTimeChanges();
  return useMemo(
    () => findRunningTimer(applyTimeChanges(timer ? [timer] : [], pendingChanges)),
    [timer, pendingChanges],
  );
}

/** The returned entries of all weeks that have not been resubmitted. */
export function useReturnedEntries(): LocalTimeEntry[] {
  const returnedEntries = useQuery(getReturnedEntriesQuery(useUserServices())).data;
  const pendingChanges = usePendingTimeChanges();
  return useMemo(
    () => filterByStatus(applyTimeChanges(returnedEntries ?? [], pendingChanges), 'returned'),
    [returnedEntries, pendingChanges],
  );
}

/** The orders that the server will move from Open to In progress when it receives their time. */
export function useOrderIdsWithPendingTime(): Set<string> {
  const pendingChanges = usePendingTimeChanges();
  return useMemo(
    () => new Set(pendingChanges.flatMap(({ change }) => getBookedOrderId(change) ?? [])),
    [pendingChanges],
  );
}
