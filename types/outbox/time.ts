import type { TimeEntry } from '../models';

type Interval = { start: string; end: string };

/** The order's number and title are not sent; they label the entry until the server answers. */
export type EntryChanges = Partial<
  Interval &
    Pick<
      TimeEntry,
      | 'orderId'
      | 'orderNumber'
      | 'orderTitle'
      | 'type'
      | 'machineId'
      | 'breakMin'
      | 'breakStartedAt'
    >
>;

/**
 * `entry` is the entry as the user saw it. It is the base when no loaded week holds the entry, as
 * when an edit moves it to another week. Creating an entry without an end starts a timer.
 */
export type TimeChange =
  | { action: 'create'; entry: TimeEntry }
  | { action: 'update'; entry: TimeEntry; changes: EntryChanges }
  | { action: 'stop'; entry: TimeEntry; changes: Interval & { breakMin: number } }
  | { action: 'delete'; entry: TimeEntry }
  | {
      action: 'split';
      entry: TimeEntry;
      machineEntry: TimeEntry & Interval;
      trailingEntryId: string;
    }
  | { action: 'submit'; week: string; entryIds: string[] };

export interface TimePayloads {
  'time.change': TimeChange;
}
