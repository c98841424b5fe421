import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/testing/adapters/stubServer';
import { buildInstant, buildInterval, buildTimeEntry } from '@/dev/testing/factories/time';
import { fillField, pressButton } from '@/dev/testing/interactions';
import {
  createTimePhone,
  getQueuedPayloads,
  pickValue,
  renderOfflineWeek,
  renderWeek,
} from '@/dev/testing/timePhone';

const fridayEntry = buildTimeEntry({
  ...buildInterval('07:00', '15:30', '2027-01-08'),
  breakMin: 30,
});

beforeEach(() => jest.useFakeTimers({ now: new Date(buildInstant('16:00')), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

async function renderNewEntry(entries = [fridayEntry]) {
  const phone = await renderOfflineWeek(entries);
  await pressButton('Add time');
  return phone;
}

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

  test('can be booked on a recent order that the user was unassigned from', async () => {
    const phone = await renderNewEntry([
      { ...fridayEntry, orderId: 'former-order', orderTitle: 'Oak planting' },
    ]);

    await pressButton(/^Order: /);
    const option = await screen.findByRole('radio', { name: /Oak planting/ });
    await act(async () => fireEvent.press(option));
    await pressButton('Save');

    expect(getQueuedPayloads(phone)).toMatchObject([{ entry: { orderId: 'former-order' } }]);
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

describe('repeating a day with three entries', () => {
  const INTERVALS = [
    ['07:00', '09:00'],
    ['09:00', '12:00'],
    ['12:30', '16:00'],
  ];
  const buildDay = (date) => INTERVALS.map(([start, end]) => buildInterval(start, end, date));

  test('books each entry once when it is repeated after an interruption', async () => {
    const phone = await renderNewEntry(buildDay('2027-01-08').map(buildTimeEntry));
    const { storage } = phone.adapters;
    const { setItem } = storage;
    const setItemSpy = jest.spyOn(storage, 'setItem');
    setItemSpy.mockImplementationOnce(setItem).mockRejectedValueOnce(new Error('Killed'));
    await pressButton(/^Book the same as Friday/);
    screen.unmount();
    await phone.restart();
    await renderWeek(phone);

    await pressButton('Add time');
    await pressButton(/^Book the rest like Friday/);

    expect(getQueuedPayloads(phone).map(({ entry }) => entry)).toMatchObject(buildDay());
  });

  test('proposes the last entry in the fields when only that one is missing', async () => {
    const bookedIntervals = [...buildDay('2027-01-08'), ...buildDay().slice(0, 2)];
    const phone = await renderNewEntry(bookedIntervals.map(buildTimeEntry));

    await pressButton('Save');

    expect(getQueuedPayloads(phone)).toMatchObject([{ entry: buildInterval('12:30', '16:00') }]);
  });
});

describe('an entry that the server refused for an overlap unknown to the phone', () => {
  async function renderRepair() {
    const phone = await createTimePhone();
    const { outbox, sync } = phone.getUser();
    phone.server.on('POST /time-entries', () => createErrorResponse(409, 'time_entry_overlap'));
    await outbox.enqueue('time.change', { action: 'create', entry: buildTimeEntry() });
    await sync.run();
    phone.goOffline();
    await renderWeek(phone);
    await pressButton(/Not booked/);
    await pressButton('Edit');
    return phone;
  }

  test('names the cause beside the field', async () => {
    await renderRepair();

    expect(screen.getByRole('alert', { name: 'Overlaps an existing entry' })).toBeOnTheScreen();
    expect(screen.getByText('Check the marked field')).toBeOnTheScreen();
  });

  test('loses the error when the time is changed', async () => {
    await renderRepair();

    await pickValue('End', '11:00');

    expect(screen.queryByText('Overlaps an existing entry')).toBeNull();
  });

  test('can be saved unchanged, since the other entry may have been deleted', async () => {
    const phone = await renderRepair();

    await pressButton('Save');

    expect(phone.getUser().outbox.store.getState().items).toMatchObject([{ state: 'waiting' }]);
  });
});
