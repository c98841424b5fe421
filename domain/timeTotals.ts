import { getLocalDate, type LocalDate } from '@/domain/calendar';
import { sortByStart } from '@/domain/timeEntries';
import type { TimeEntry } from '@/types/models';

export type TimeTotals = { workMin: number; machineMin: number; totalMin: number };

export type WorkingDay<Entry> = { date: LocalDate; entries: Entry[] };

export function sumDurations(entries: readonly TimeEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.durationMin, 0);
}

export function getTotals(entries: readonly TimeEntry[]): TimeTotals {
  const totalMin = sumDurations(entries);
  const machineMin = sumDurations(entries.filter((entry) => entry.type === 'machine'));
  return { workMin: totalMin - machineMin, machineMin, totalMin };
}

/** An entry belongs wholly to the day of its start. Days and their entries are in ascending order. */
export function groupByDay<Entry extends TimeEntry>(
  entries: readonly Entry[],
  timeZone: string,
): WorkingDay<Entry>[] {
  const entriesByDate = new Map<LocalDate, Entry[]>();
  for (const entry of sortByStart(entries)) {
    const date = getLocalDate(entry.start, timeZone);
    entriesByDate.set(date, [...(entriesByDate.get(date) ?? []), entry]);
  }
  return [...entriesByDate].map(([date, dayEntries]) => ({ date, entries: dayEntries }));
}
