import { truncateToMinute, type Week } from '@/domain/calendar';
import {
  createDraftEntry,
  createRepairChange,
  type EntryInput,
  getEntryChanges,
  type Repair,
  type TimerInput,
} from '@/domain/timeEdits';
import type { TimeValues } from '@/domain/timeEntries';
import { getBreakMin } from '@/domain/timer';
import { useServices, useUserServices } from '@/hooks/useServices';
import { repairTimeItem } from '@/services/outbox/repairTimeItem';
import type { TimeEntry } from '@/types/models';
import type { OutboxItem } from '@/types/outbox';
import type { TimeChange } from '@/types/outbox/time';

/** Each action resolves when its change is stored on the phone, and rejects if storing fails. */
export function useTimeActions() {
  const { device } = useServices();
  const { outbox, userId } = useUserServices();

  const enqueueChange = (change: TimeChange) => outbox.enqueue('time.change', change);
  const buildSplit = (
    workEntry: TimeEntry,
    input: EntryInput,
    id = device.createUuid(),
  ): TimeChange => ({
    action: 'split',
    entry: workEntry,
    machineEntry: { ...createDraftEntry(id, userId, { ...input, breakMin: 0 }), end: input.end },
    trailingEntryId: device.createUuid(),
  });

  return {
    createEntry: (input: EntryInput | TimerInput) =>
      enqueueChange({
        action: 'create',
        entry: createDraftEntry(device.createUuid(), userId, input),
      }),

    async updateEntry(entry: TimeEntry, input: EntryInput): Promise<void> {
      const changes = getEntryChanges(entry, input);
      if (Object.keys(changes).length > 0)
        await enqueueChange({ action: 'update', entry, changes });
    },

    deleteEntry: (entry: TimeEntry) => enqueueChange({ action: 'delete', entry }),

    splitEntry: (workEntry: TimeEntry, machineInput: EntryInput) =>
      enqueueChange(buildSplit(workEntry, machineInput)),

    submitWeek: (week: Week, entries: readonly TimeEntry[]) =>
      enqueueChange({ action: 'submit', week, entryIds: entries.map(({ id }) => id) }),

    toggleBreak(timer: TimeEntry): Promise<void> {
      const now = Date.now();
      const changes = timer.breakStartedAt
        ? { breakStartedAt: null, breakMin: getBreakMin(timer, now) }
        : { breakStartedAt: truncateToMinute(now) };
      return enqueueChange({ action: 'update', entry: timer, changes });
    },

    stopTimer: (timer: TimeEntry, { start, end, breakMin }: TimeValues) =>
      enqueueChange({ action: 'stop', entry: timer, changes: { start, end, breakMin } }),

    repairEntry(item: OutboxItem<'time.change'>, repair: Repair, input: EntryInput): Promise<void> {
      const change = createRepairChange(item.payload, repair.entry, input, {
        isMissing: item.errorCode === 'not_found',
        spareId: device.createUuid(),
      });
      return repairTimeItem(outbox, repair, change);
    },

    repairAsSplit: (repair: Repair, workEntry: TimeEntry, machineInput: EntryInput) =>
      repairTimeItem(outbox, repair, buildSplit(workEntry, machineInput, repair.entry.id)),
  };
}
