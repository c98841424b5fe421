import {
  buildInstant,
  buildInterval,
  buildTimeEntry,
  buildTimer,
} from '@/dev/testing/factories/time';
import { applyTimeChanges, findRunningTimer } from '@/domain/timeChanges';
import { sumDurations } from '@/domain/timeTotals';

const createPending = (change) => ({ itemId: 'waiting-item', change, isRefused: false });
const createRefused = (change) => ({ itemId: 'refused-item', change, isRefused: true });
const createStop = (entry, endTime) => ({
  action: 'stop',
  entry,
  changes: { start: entry.start, end: buildInstant(endTime), breakMin: 0 },
});
const getDurations = (entries) => entries.map((entry) => entry.durationMin);

test('a created entry that the server already stored counts once', () => {
  const entry = buildTimeEntry();

  const entries = applyTimeChanges([entry], [createPending({ action: 'create', entry })]);

  expect(entries).toMatchObject([{ id: entry.id, syncState: 'local' }]);
});

test('an edit shows an entry that no loaded week holds', () => {
  const entry = buildTimeEntry(buildInterval('08:00', '12:00', '2026-12-01'));
  const changes = buildInterval('08:00', '13:00');

  const entries = applyTimeChanges([], [createPending({ action: 'update', entry, changes })]);

  expect(entries).toMatchObject([{ id: entry.id, ...changes, durationMin: 300 }]);
});

test('an edit keeps the fields that another device changed', () => {
  const entry = buildTimeEntry();
  const edit = createPending({ action: 'update', entry, changes: { breakMin: 30 } });

  const entries = applyTimeChanges([{ ...entry, orderId: 'order-2' }], [edit]);

  expect(entries).toMatchObject([{ orderId: 'order-2', durationMin: 210 }]);
});

test('a deleted entry is hidden', () => {
  const entry = buildTimeEntry();

  expect(applyTimeChanges([entry], [createPending({ action: 'delete', entry })])).toEqual([]);
});

test('a refused deletion leaves the entry visible as failed', () => {
  const entry = buildTimeEntry();

  const entries = applyTimeChanges([entry], [createRefused({ action: 'delete', entry })]);

  expect(entries).toMatchObject([{ syncState: 'failed', refusedItemId: 'refused-item' }]);
});

test.each([{ action: 'delete' }, { action: 'update', changes: { breakMin: 60 } }])(
  'a refused $action leaves the minutes of an entry that was submitted elsewhere',
  (change) => {
    const entry = buildTimeEntry();

    const entries = applyTimeChanges(
      [{ ...entry, status: 'submitted' }],
      [createRefused({ ...change, entry })],
    );

    expect(entries).toMatchObject([{ durationMin: 240, status: 'submitted', syncState: 'synced' }]);
  },
);

describe('a timer', () => {
  test('that was started and stopped offline is one entry', () => {
    const timer = buildTimer();
    const changes = [{ action: 'create', entry: timer }, createStop(timer, '08:30')];

    expect(getDurations(applyTimeChanges([], changes.map(createPending)))).toEqual([30]);
  });

  test('that is stopped within its start minute leaves no entry', () => {
    const timer = buildTimer();

    expect(applyTimeChanges([timer], [createPending(createStop(timer, '08:00'))])).toEqual([]);
  });

  test('that another device stopped keeps that end', () => {
    const timer = buildTimer();
    const stoppedElsewhere = buildTimeEntry({ id: timer.id });

    const entries = applyTimeChanges(
      [stoppedElsewhere],
      [createPending(createStop(timer, '15:00'))],
    );

    expect(getDurations(entries)).toEqual([240]);
  });

  test('that another device stopped takes no break', () => {
    const timer = buildTimer();
    const changes = { breakStartedAt: null, breakMin: 30 };

    const entries = applyTimeChanges(
      [buildTimeEntry({ id: timer.id })],
      [createPending({ action: 'update', entry: timer, changes })],
    );

    expect(getDurations(entries)).toEqual([240]);
  });

  test("started here runs in place of another device's", () => {
    const ownTimer = buildTimer();
    const otherTimer = buildTimer({ start: buildInstant('09:00') });

    const entries = applyTimeChanges(
      [otherTimer],
      [createRefused({ action: 'create', entry: ownTimer })],
    );

    expect(findRunningTimer(entries).id).toBe(ownTimer.id);
  });
});

describe('a split', () => {
  const entry = buildTimeEntry({ ...buildInterval('06:00', '16:00'), breakMin: 30 });
  const createSplit = (startTime) => ({
    action: 'split',
    entry,
    machineEntry: buildTimeEntry({ ...buildInterval(startTime, '15:00'), type: 'machine' }),
    trailingEntryId: 'trailing',
  });

  test('cuts the work entry and keeps the break once', () => {
    const entries = applyTimeChanges([entry], [createPending(createSplit('07:00'))]);

    expect(getDurations(entries)).toEqual([60, 450, 60]);
  });

  test.each(['07:00', '06:00'])(
    'from %s that the server already stored counts once',
    (startTime) => {
      const split = createPending(createSplit(startTime));
      const storedParts = applyTimeChanges([entry], [split]);

      expect(getDurations(applyTimeChanges(storedParts, [split]))).toEqual(
        getDurations(storedParts),
      );
    },
  );

  test('of an entry that another device has submitted counts its minutes once', () => {
    const submittedEntry = { ...entry, status: 'submitted' };

    const entries = applyTimeChanges([submittedEntry], [createPending(createSplit('07:00'))]);

    expect(sumDurations(entries)).toBe(570);
  });

  test('of which only the leading part is cached keeps the later parts', () => {
    const split = createPending(createSplit('07:00'));
    const [leadingPart] = applyTimeChanges([entry], [split]);

    expect(getDurations(applyTimeChanges([leadingPart], [split]))).toEqual([60, 450, 60]);
  });

  test('that was refused leaves the work entry whole', () => {
    const entries = applyTimeChanges([entry], [createRefused(createSplit('07:00'))]);

    expect(entries).toMatchObject([
      { durationMin: 570, syncState: 'synced' },
      { type: 'machine', syncState: 'failed' },
    ]);
  });
});

describe('a submission', () => {
  const createSubmit = (entries) =>
    createPending({ action: 'submit', week: '2027-W02', entryIds: entries.map(({ id }) => id) });

  test('of five offline entries of 480 min locks 2,400 min', () => {
    const created = [11, 12, 13, 14, 15].map((day) =>
      buildTimeEntry(buildInterval('07:00', '15:00', `2027-01-${day}`)),
    );
    const creations = created.map((entry) => createPending({ action: 'create', entry }));

    const entries = applyTimeChanges([], [...creations, createSubmit(created)]);

    expect(sumDurations(entries.filter(({ status }) => status === 'submitted'))).toBe(2400);
  });

  test('does not lock a refused entry', () => {
    const entry = buildTimeEntry();

    const entries = applyTimeChanges(
      [],
      [createRefused({ action: 'create', entry }), createSubmit([entry])],
    );

    expect(entries).toMatchObject([{ status: 'draft', syncState: 'failed' }]);
  });

  test('clears the comment of a returned entry', () => {
    const entry = buildTimeEntry({ status: 'returned', returnComment: 'Break missing' });

    expect(applyTimeChanges([entry], [createSubmit([entry])])).toMatchObject([
      { status: 'submitted', returnComment: null },
    ]);
  });
});
