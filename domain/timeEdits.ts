// Builds the outbox changes for what the user entered.
import { getMinutesBetween } from '@/domain/calendar';
import {
  applyTimeChanges,
  type LocalTimeEntry,
  type PendingTimeChange,
  updateEntry,
} from '@/domain/timeChanges';
import { getDurationMin, isFinished, type TimeValues } from '@/domain/timeEntries';
import type { TimeEntry } from '@/types/models';
import type { EntryChanges, TimeChange } from '@/types/outbox/time';

export type OrderLabel = Pick<TimeEntry, 'orderNumber' | 'orderTitle'>;
export type EntryInput = TimeValues & OrderLabel;
export type TimerInput = Omit<EntryInput, 'end'> & { end: null };

export function createDraftEntry(
  id: string,
  userId: string,
  input: EntryInput | TimerInput,
): TimeEntry {
  const { start, end, breakMin } = input;
  return {
    ...input,
    id,
    userId,
    status: 'draft',
    durationMin: end === null ? 0 : getDurationMin({ start, end, breakMin }),
    breakStartedAt: null,
    returnComment: null,
    deleted: false,
  };
}

/** Only what differs from `entry`, so that an edit keeps what another device changed meanwhile. */
export function getEntryChanges(entry: TimeEntry, input: EntryInput): EntryChanges {
  const { orderId, orderNumber, orderTitle, type, machineId, start, end, breakMin } = input;
  return {
    ...(orderId !== entry.orderId && { orderId, orderNumber, orderTitle }),
    ...((type !== entry.type || machineId !== entry.machineId) && { type, machineId }),
    ...(getMinutesBetween(entry.start, start) !== 0 && { start }),
    ...((entry.end === null || getMinutesBetween(entry.end, end) !== 0) && { end }),
    ...(breakMin !== entry.breakMin && { breakMin }),
  };
}

export type Repair = {
  itemId: string;
  /** The entry with the refused change and its later edits applied. It may still be running. */
  entry: TimeEntry;
  /** The entries that the server has when it receives the item. */
  precedingEntries: LocalTimeEntry[];
  /** The later edits, which the repaired item includes. */
  supersededItemIds: string[];
};

/** The breaks, edits and stop of one entry. After a split, the id names only a part of it. */
function findLaterEdits(entryId: string, laterChanges: readonly PendingTimeChange[]) {
  const entryChanges = laterChanges.filter(
    ({ change }) => change.action !== 'submit' && change.entry.id === entryId,
  );
  const endIndex = entryChanges.findIndex(
    ({ change }) => change.action !== 'update' && change.action !== 'stop',
  );
  return endIndex === -1 ? entryChanges : entryChanges.slice(0, endIndex);
}

/** The entry whose values `change` carries. A deletion and a submission carry none. */
export function getSavedEntry(change: TimeChange): TimeEntry | undefined {
  if (change.action === 'delete' || change.action === 'submit') return undefined;
  if (change.action === 'split') return change.machineEntry;
  return change.action === 'create' ? change.entry : updateEntry(change.entry, change.changes);
}

/**
 * Prepares the form for a refused item. A timer's start, breaks and stop become one finished entry,
 * which the server accepts even while another timer runs.
 */
export function findRepair(
  itemId: string,
  storedEntries: readonly TimeEntry[],
  pendingChanges: readonly PendingTimeChange[],
): Repair | undefined {
  const index = pendingChanges.findIndex((pending) => pending.itemId === itemId);
  const refused = pendingChanges[index];
  const savedEntry = refused?.isRefused ? getSavedEntry(refused.change) : undefined;
  if (!refused || !savedEntry) return undefined;

  const precedingEntries = applyTimeChanges(storedEntries, pendingChanges.slice(0, index));
  const laterEdits = findLaterEdits(savedEntry.id, pendingChanges.slice(index + 1));
  const entry = applyTimeChanges([savedEntry], laterEdits)[0] ?? savedEntry;
  const supersededItemIds = laterEdits.map((edit) => edit.itemId);
  return { itemId, entry, precedingEntries, supersededItemIds };
}

/**
 * The change that takes the position of `refusedChange`. If another device has deleted the entry
 * (`isMissing`), `input` is booked as a new entry with the id `spareId`.
 */
export function createRepairChange(
  refusedChange: TimeChange,
  { id, userId }: TimeEntry,
  input: EntryInput,
  { isMissing, spareId }: { isMissing: boolean; spareId: string },
): TimeChange {
  if (refusedChange.action !== 'update' && refusedChange.action !== 'stop') {
    return { action: 'create', entry: createDraftEntry(id, userId, input) };
  }
  if (isMissing) return { action: 'create', entry: createDraftEntry(spareId, userId, input) };

  const { entry } = refusedChange;
  const { orderId, machineId, start, end, breakMin } = input;
  const isOnlyStop =
    !isFinished(entry) && orderId === entry.orderId && machineId === entry.machineId;
  return isOnlyStop
    ? { action: 'stop', entry, changes: { start, end, breakMin } }
    : { action: 'update', entry, changes: input };
}
