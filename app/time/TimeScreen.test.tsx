import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/testing/adapters/stubServer';
import {
  buildInstant,
  buildInterval,
  buildTimeEntry,
  buildTimer,
} from '@/dev/testing/factories/time';
import { pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/renderApp';
import {
  createTimePhone,
  getQueuedPayloads,
  renderOfflineWeek,
  renderWeek,
  stubTimeEntries,
} from '@/dev/testing/timePhone';

const fridayEntry = buildTimeEntry({
  ...buildInterval('07:00', '15:30', '2027-01-08'),
  breakMin: 30,
});

beforeEach(() => jest.useFakeTimers({ now: new Date(buildInstant('16:00')), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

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

describe("the previous week's reminder on the Dashboard", () => {
  test('opens that week while it has drafts', async () => {
    await renderApp(await createTimePhone({ entries: [fridayEntry] }));

    await pressButton(/Week 1 is not submitted yet/);

    expect(screen.getByRole('heading', { name: 'Week 1' })).toBeOnTheScreen();
  });

  test('is absent once the week is submitted', async () => {
    await renderApp(await createTimePhone({ entries: [{ ...fridayEntry, status: 'submitted' }] }));

    expect(screen.queryByText(/is not submitted yet/)).toBeNull();
  });
});
