// Limits of the German Working Hours Act (ArbZG §§ 3-5). Hints never block or deduct time.
import { getMinutesBetween, type LocalDate } from '@/domain/calendar';
import type { Interval } from '@/domain/timeEntries';
import { sumDurations, type WorkingDay } from '@/domain/timeTotals';
import type { TimeEntry } from '@/types/models';

export type HintKind = 'over10Hours' | 'breakUnder45' | 'breakUnder30' | 'restUnder11Hours';
export type WorkingTimeHint = { date: LocalDate; kind: HintKind };

type FinishedEntry = TimeEntry & Interval;

const MAX_DAILY_MIN = 600;
const MIN_REST_MIN = 660;
const MIN_COUNTED_GAP_MIN = 15;
const BREAK_RULES = [
  { overMin: 540, requiredBreakMin: 45, kind: 'breakUnder45' },
  { overMin: 360, requiredBreakMin: 30, kind: 'breakUnder30' },
] as const;

function sumBreaks(entries: readonly FinishedEntry[]): number {
  return entries.reduce((sum, entry, index) => {
    const gapMin = getMinutesBetween(entries[index - 1]?.end ?? entry.start, entry.start);
    return sum + entry.breakMin + (gapMin >= MIN_COUNTED_GAP_MIN ? gapMin : 0);
  }, 0);
}

function getDayHintKinds(
  entries: readonly FinishedEntry[],
  previousWorkEnd: string | null,
): HintKind[] {
  const kinds: HintKind[] = [];
  const workedMin = sumDurations(entries);
  if (workedMin > MAX_DAILY_MIN) kinds.push('over10Hours');

  const breakRule = BREAK_RULES.find((rule) => workedMin > rule.overMin);
  if (breakRule && sumBreaks(entries) < breakRule.requiredBreakMin) kinds.push(breakRule.kind);

  const workStart = entries[0]?.start;
  if (
    previousWorkEnd &&
    workStart &&
    getMinutesBetween(previousWorkEnd, workStart) < MIN_REST_MIN
  ) {
    kinds.push('restUnder11Hours');
  }
  return kinds;
}

/** `days` come from `groupByDay`. `previousWorkEnd` is the end of the last entry before them. */
export function getWorkingTimeHints(
  days: readonly WorkingDay<FinishedEntry>[],
  previousWorkEnd: string | null,
): WorkingTimeHint[] {
  return days.flatMap(({ date, entries }, index) => {
    const lastEnd = days[index - 1]?.entries.at(-1)?.end ?? previousWorkEnd;
    return getDayHintKinds(entries, lastEnd).map((kind) => ({ date, kind }));
  });
}
