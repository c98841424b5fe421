// Unsent writes, and what the server will make of them. Applying a change that the server has
// already stored gives the same result, so a refetch can neither hide nor double a minute.
import { getMinutesBetween } from '@/domain/calendar';
import {
  getDurationMin,
  type Interval,
  isEditable,
  isFinished,
  sortByStart,
} from '@/domain/timeEntries';
import { findSplittableEntry, getSplitParts } from '@/domain/timeSplit';
import type { TimeEntry } from '@/types/models';
import type { EntryChanges, TimeChange } from '@/types/outbox/time';

export type PendingTimeChange = { itemId: string; change: TimeChange; isRefused: boolean };

export type LocalTimeEntry = TimeEntry & {
  syncState: 'local' | 'synced' | 'failed';
  /** The outbox item that the server refused, while `syncState` is `failed`. */
  refusedItemId?: string;
};

export type FinishedTimeEntry = LocalTimeEntry & Interval;

type EntriesById = ReadonlyMap<string, LocalTimeEntry>;

export function updateEntry<Entry extends TimeEntry>(entry: Entry, changes: EntryChanges): Entry {
  const updated = { ...entry, ...changes };
  if (!isFinished(updated)) return updated;
  return { ...updated, breakStartedAt: null, durationMin: getDurationMin(updated) };
}

type SplitChange = Extract<TimeChange, { action: 'split' }>;

function divideEntry(
  workEntry: TimeEntry,
  { machineEntry, trailingEntryId }: SplitChange,
): TimeEntry[] | undefined {
  // The status is ignored: after a submission by another device, both entries would count in full.
  if (
    !isFinished(workEntry) ||
    !findSplittableEntry(machineEntry, [{ ...workEntry, status: 'draft' }])
  ) {
    return undefined;
  }
  const baseByRole = {
    leading: workEntry,
    machine: machineEntry,
    trailing: { ...workEntry, id: trailingEntryId },
  };
  const parts = getSplitParts(workEntry, machineEntry).map(({ role, ...changes }) =>
    updateEntry(baseByRole[role], changes),
  );
  const hasLeadingPart = parts.some((part) => part.id === workEntry.id);
  return hasLeadingPart ? parts : [{ ...workEntry, deleted: true }, ...parts];
}

function getSplitEntries(
  workEntry: TimeEntry,
  split: SplitChange,
  entries: EntriesById,
): TimeEntry[] {
  const { machineEntry } = split;
  const isAlreadyCut =
    isFinished(workEntry) && getMinutesBetween(workEntry.end, machineEntry.start) === 0;
  // The later parts can lie in the next week, which is cached separately and may still lack them.
  const parts = isAlreadyCut
    ? divideEntry(split.entry, split)?.map((part) => entries.get(part.id) ?? part)
    : divideEntry(workEntry, split);
  // Without parts, the work entry has changed so that the server will refuse.
  return parts ?? [entries.get(machineEntry.id) ?? machineEntry];
}

function getChangedEntries(
  { change, isRefused }: PendingTimeChange,
  entries: EntriesById,
): TimeEntry[] {
  if (change.action === 'submit') {
    if (isRefused) return [];
    return change.entryIds
      .flatMap((id) => entries.get(id) ?? [])
      .filter((entry) => isEditable(entry) && entry.syncState !== 'failed')
      .map((entry) => ({ ...entry, status: 'submitted', returnComment: null }));
  }

  const entry = entries.get(change.entry.id) ?? change.entry;
  // Another device submitted the entry first, so its stored minutes still count.
  if (isRefused && !isEditable(entry) && change.action !== 'split') return [];

  switch (change.action) {
    case 'create':
      return [entry];
    case 'update': {
      const isBreakOfStoppedTimer = 'breakStartedAt' in change.changes && isFinished(entry);
      return isBreakOfStoppedTimer ? [] : [updateEntry(entry, change.changes)];
    }
    case 'stop': {
      if (isFinished(entry)) return [];
      const deleted = getMinutesBetween(change.changes.start, change.changes.end) === 0;
      return [{ ...updateEntry(entry, change.changes), deleted }];
    }
    case 'delete':
      return [{ ...entry, deleted: !isRefused }];
    case 'split':
      return isRefused ? [change.machineEntry] : getSplitEntries(entry, change, entries);
  }
}

/**
 * Returns the entries as they will be after `pendingChanges`, sorted by start. Of two
 * `storedEntries` with one id, the later one counts.
 */
export function applyTimeChanges(
  storedEntries: readonly TimeEntry[],
  pendingChanges: readonly PendingTimeChange[],
): LocalTimeEntry[] {
  const entries = new Map<string, LocalTimeEntry>(
    storedEntries.map((entry) => [entry.id, { ...entry, syncState: 'synced' }]),
  );
  for (const pending of pendingChanges) {
    for (const entry of getChangedEntries(pending, entries)) {
      const refusedItemId = pending.isRefused
        ? pending.itemId
        : entries.get(entry.id)?.refusedItemId;
      entries.set(entry.id, {
        ...entry,
        refusedItemId,
        syncState: refusedItemId ? 'failed' : 'local',
      });
    }
  }
  return sortByStart([...entries.values()].filter((entry) => !entry.deleted));
}

/** The order that `change` books time on for the first time, which starts it if it is Open. */
export function getBookedOrderId(change: TimeChange): string | undefined {
  if (change.action === 'create') return change.entry.orderId;
  if (change.action === 'split') return change.machineEntry.orderId;
  return change.action === 'update' ? change.changes.orderId : undefined;
}

/** A timer started here hides one that another device started meanwhile, until it is repaired. */
export function findRunningTimer(entries: readonly LocalTimeEntry[]): LocalTimeEntry | undefined {
  const timers = entries.filter((entry) => !isFinished(entry));
  return timers.findLast((timer) => timer.syncState !== 'synced') ?? timers.at(-1);
}

/** Refused entries stay visible but count in no total, since they may repeat booked time. */
export function isBooked(entry: LocalTimeEntry): boolean {
  return entry.syncState !== 'failed';
}
