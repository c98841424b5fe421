import {
  buildInstant,
  buildInterval,
  buildTimeEntry,
  buildTimer,
} from '@/dev/testing/factories/time';
import { createRepairChange, findRepair, getEntryChanges } from '@/domain/timeEdits';

/** The first change is the refused one. */
const buildQueue = (...changes) =>
  changes.map((change, index) => ({ itemId: `item-${index}`, change, isRefused: index === 0 }));

const input = {
  ...buildInterval('08:00', '11:00'),
  orderId: 'order-1',
  orderNumber: '2027-014',
  orderTitle: 'Spruce thinning',
  type: 'work',
  machineId: null,
  breakMin: 0,
};
const timer = buildTimer();
const stop = {
  action: 'stop',
  entry: timer,
  changes: { ...buildInterval('08:00', '12:00'), breakMin: 30 },
};
const STORED = { isMissing: false, spareId: 'spare' };

test('an edit names only the fields that changed, whatever the format of the instants', () => {
  const entry = buildTimeEntry({ start: '2027-01-11T07:00:00Z' });

  expect(getEntryChanges(entry, input)).toEqual({ end: input.end });
});

describe('findRepair', () => {
  test("folds a timer's break and stop into its refused start", () => {
    const breakStart = {
      action: 'update',
      entry: timer,
      changes: { breakStartedAt: buildInstant('11:30') },
    };
    const queue = buildQueue({ action: 'create', entry: timer }, breakStart, stop);

    expect(findRepair('item-0', [], queue)).toMatchObject({
      entry: { id: timer.id, durationMin: 210 },
      supersededItemIds: ['item-1', 'item-2'],
    });
  });

  test('leaves the changes of other entries in the queue', () => {
    const queue = buildQueue({ action: 'create', entry: buildTimeEntry() }, stop);

    expect(findRepair('item-0', [], queue).supersededItemIds).toEqual([]);
  });

  test('leaves the edits that follow a split of the entry', () => {
    const entry = buildTimeEntry();
    const machineEntry = buildTimeEntry(buildInterval('09:00', '10:00'));
    const queue = buildQueue(
      { action: 'create', entry },
      { action: 'split', entry, machineEntry, trailingEntryId: 'trailing' },
      { action: 'update', entry, changes: { start: buildInstant('08:30') } },
    );

    expect(findRepair('item-0', [], queue)).toMatchObject({
      entry: { durationMin: 240 },
      supersededItemIds: [],
    });
  });

  test('finds nothing for an item that is only waiting', () => {
    expect(findRepair('item-1', [], buildQueue(stop, stop))).toBeUndefined();
  });
});

describe('createRepairChange', () => {
  test('turns a refused timer start into a finished entry with the same id', () => {
    const change = createRepairChange({ action: 'create', entry: timer }, timer, input, STORED);

    expect(change).toMatchObject({ action: 'create', entry: { id: timer.id, durationMin: 180 } });
  });

  test('keeps a corrected stop a stop', () => {
    expect(createRepairChange(stop, timer, input, STORED)).toMatchObject({
      action: 'stop',
      changes: { end: input.end },
    });
  });

  test('sends a stop with another order as an edit that sets the end', () => {
    const change = createRepairChange(stop, timer, { ...input, orderId: 'order-2' }, STORED);

    expect(change).toMatchObject({
      action: 'update',
      changes: { orderId: 'order-2', end: input.end },
    });
  });

  test('books an edit of a deleted entry as a new entry', () => {
    const entry = buildTimeEntry();
    const update = { action: 'update', entry, changes: {} };

    const change = createRepairChange(update, entry, input, { ...STORED, isMissing: true });

    expect(change).toMatchObject({ action: 'create', entry: { id: 'spare' } });
  });
});
