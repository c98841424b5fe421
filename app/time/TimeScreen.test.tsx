import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/testing/adapters/stubServer';
import {
  buildInstant,
  buildInterval,
  buildTimeEntry,
  buildTimer,
} from '@/dev/testing/factories/time';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/renderApp';
import {
  createTimePhone,
  getQueuedPayloads,
  pickValue,
  stubTimeEntries,
} from '@/dev/testing/timePhone';

const fridayEntry = buildTimeEntry({
  ...buildInterval('07:00', '15:30', '2027-01-08'),
  breakMin: 30,
});

beforeEach(() => jest.useFakeTimers({ now: new Date(buildInstant('16:00')), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

async function renderWeek(phone) {
  await renderApp(phone);
  await pressButton(/^Booked today/);
  return phone;
}

async function renderOfflineWeek(entries = []) {
  const phone = await createTimePhone({ entries });
  phone.goOffline();
  return renderWeek(phone);
}

async function renderNewEntry(entries = [fridayEntry]) {
  const phone = await renderOfflineWeek(entries);
  await pressButton('Add time');
  return phone;
}

describe('the week', () => {
  test('shows work and machine totals', async () => {
    await renderOfflineWeek([
      buildTimeEntry(buildInterval('07:00', '08:30')),
      buildTimeEntry({
        ...buildInterval('09:00', '13:00'),
        type: 'machine',
        machineId: 'machine-1',
      }),
    ]);

    for (const label of ['Work: 1:30', 'Machine: 4:00', 'Total: 5:30', 'Monday: 5:30']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('shows a working-time hint without deducting time', async () => {
    await renderOfflineWeek([buildTimeEntry(buildInterval('07:00', '14:00'))]);

    expect(screen.getByText('Break under 30 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total: 7:00')).toBeOnTheScreen();
  });

  test('moves on when the app stays open until the next Monday', async () => {
    await renderOfflineWeek();

    jest.setSystemTime(new Date(buildInstant('06:00', '2027-01-18')));
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByRole('heading', { name: 'Week 3' })).toBeOnTheScreen();
  });

  test('that was never loaded says so offline, instead of showing no hours', async () => {
    await renderOfflineWeek();

    await pressButton('Previous week');
    await pressButton('Previous week');

    expect(await screen.findByText('No signal')).toBeOnTheScreen();
  });

  test('counts an entry once when the server stored it but its answer was lost', async () => {
    const phone = await createTimePhone();
    const entry = buildTimeEntry();
    phone.server.on('POST /time-entries', () => createErrorResponse(503, 'service_unavailable'));
    await phone.getUser().outbox.enqueue('time.change', { action: 'create', entry });
    stubTimeEntries(phone, [entry]);
    await phone.getUser().sync.refresh();

    await renderWeek(phone);

    expect(screen.getByLabelText('Total: 4:00')).toBeOnTheScreen();
  });

  test('lists a refused entry and leaves it out of the total', async () => {
    const phone = await createTimePhone({ entries: [buildTimeEntry()] });
    phone.server.on('POST /time-entries', () => createErrorResponse(409, 'time_entry_overlap'));
    await phone
      .getUser()
      .outbox.enqueue('time.change', { action: 'create', entry: buildTimeEntry() });
    await phone.getUser().sync.run();

    await renderWeek(phone);

    expect(screen.getByText('Not booked')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total: 4:00')).toBeOnTheScreen();
  });
});

describe('submitting', () => {
  test("names only this week's draft and returned entries", async () => {
    const draft = buildTimeEntry(buildInterval('07:00', '08:00'));
    const returned = buildTimeEntry({ ...buildInterval('08:00', '09:00'), status: 'returned' });
    const approved = buildTimeEntry({ ...buildInterval('09:00', '10:00'), status: 'approved' });
    const phone = await renderOfflineWeek([fridayEntry, draft, returned, approved]);

    await pressButton('Submit week');
    await pressButton('Submit');

    expect(getQueuedPayloads(phone)).toEqual([
      { action: 'submit', week: '2027-W02', entryIds: [draft.id, returned.id] },
    ]);
  });

  test('says that a running timer is skipped', async () => {
    await renderOfflineWeek([buildTimeEntry(), buildTimer({ start: buildInstant('13:00') })]);

    await pressButton('Submit week');

    expect(screen.getByText(/The running timer is not included/)).toBeOnTheScreen();
  });
});

describe('a new entry', () => {
  test('is stored once after a double tap on Save', async () => {
    const phone = await renderNewEntry();
    const button = screen.getByRole('button', { name: 'Save' });

    await act(async () => [button, button].forEach((element) => fireEvent.press(element)));

    expect(getQueuedPayloads(phone)).toMatchObject([{ entry: { durationMin: 480 } }]);
  });

  test('says that an earlier end means the next day', async () => {
    await renderNewEntry();

    await pickValue('End', '06:00');

    expect(screen.getByText('Ends on the next day, Tue, 12 Jan')).toBeOnTheScreen();
  });

  test("with a duration starts at the end of that day's last entry", async () => {
    const phone = await renderNewEntry([buildTimeEntry()]);

    await pressButton('Enter a duration instead');
    await fillField('Hours', '2');
    await pressButton('Save');

    expect(getQueuedPayloads(phone)).toMatchObject([{ entry: buildInterval('12:00', '14:00') }]);
  });

  test('loses its overlap error when the start is moved', async () => {
    await renderNewEntry([buildTimeEntry()]);
    await pickValue('Start', '11:00');
    await pickValue('End', '13:00');
    await pressButton('Save');
    await screen.findByText('Overlaps an existing entry');

    await pickValue('Start', '12:00');

    expect(screen.queryByText('Overlaps an existing entry')).toBeNull();
  });

  test('keeps its input when the phone cannot store it', async () => {
    const phone = await renderNewEntry();
    await pickValue('End', '14:00');
    jest.spyOn(phone.adapters.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await pressButton('Save');

    expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'End: 14:00' })).toBeOnTheScreen();
  });

  test('keeps its input when the app is killed', async () => {
    const phone = await renderNewEntry();
    await pickValue('End', '14:00');

    screen.unmount();
    await phone.restart();
    await renderWeek(phone);
    await pressButton('Add time');

    expect(screen.getByRole('button', { name: 'End: 14:00' })).toBeOnTheScreen();
  });

  test('asks before its input is discarded', async () => {
    await renderNewEntry();
    await pickValue('End', '14:00');

    await pressButton('Back');

    expect(await screen.findByText('Discard your input?')).toBeOnTheScreen();
  });
});

describe('a stored entry', () => {
  test("keeps its order's title after the user was unassigned", async () => {
    await renderOfflineWeek([buildTimeEntry({ orderId: 'former', orderTitle: 'Oak planting' })]);

    await pressButton(/08:00–12:00/);

    expect(
      screen.getByRole('button', { name: 'Order: 2027-014 · Oak planting' }),
    ).toBeOnTheScreen();
  });

  test('queues nothing when it is saved unchanged', async () => {
    const phone = await renderOfflineWeek([buildTimeEntry()]);
    await pressButton(/08:00–12:00/);

    await pressButton('Save');

    expect(getQueuedPayloads(phone)).toEqual([]);
  });

  test('leaves the week once its deletion is confirmed', async () => {
    await renderOfflineWeek([buildTimeEntry()]);
    await pressButton(/08:00–12:00/);

    await pressButton('Delete');
    await pressButton('Delete');

    expect(await screen.findByText('No time in this week')).toBeOnTheScreen();
  });
});
