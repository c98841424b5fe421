import { getMinutesBetween } from '@/domain/calendar';
import {
  findOverlaps,
  type Interval,
  isEditable,
  type TimeRuleCode,
  validateTimeValues,
} from '@/domain/timeEntries';
import type { TimeEntry } from '@/types/models';

export type SplitPart = Interval & { role: 'leading' | 'machine' | 'trailing'; breakMin: number };

/** The one editable Work entry that contains `machineInterval`, if there is one. */
export function findSplittableEntry<Entry extends TimeEntry & Interval>(
  machineInterval: Interval,
  entries: readonly Entry[],
): Entry | undefined {
  return findOverlaps(machineInterval, entries).find(
    (entry) =>
      entry.type === 'work' &&
      isEditable(entry) &&
      getMinutesBetween(entry.start, machineInterval.start) >= 0 &&
      getMinutesBetween(machineInterval.end, entry.end) >= 0,
  );
}

/** Empty parts are left out. The break goes whole to the longest part, on a tie the earliest. */
export function getSplitParts(
  workEntry: Interval & { breakMin: number },
  machineInterval: Interval,
): SplitPart[] {
  const getElapsedMin = (part: Interval) => getMinutesBetween(part.start, part.end);
  const parts = [
    { role: 'leading' as const, start: workEntry.start, end: machineInterval.start },
    { role: 'machine' as const, start: machineInterval.start, end: machineInterval.end },
    { role: 'trailing' as const, start: machineInterval.end, end: workEntry.end },
  ].filter((part) => getElapsedMin(part) > 0);

  const elapsedMins = parts.map(getElapsedMin);
  const longestIndex = elapsedMins.indexOf(Math.max(...elapsedMins));
  return parts.map((part, index) => ({
    ...part,
    breakMin: index === longestIndex ? workEntry.breakMin : 0,
  }));
}

export function validateSplitParts(parts: readonly SplitPart[]): TimeRuleCode | null {
  const codes = parts.map((part) =>
    validateTimeValues({ ...part, type: 'work', machineId: null }, []),
  );
  return codes.find((code) => code !== null) ?? null;
}
