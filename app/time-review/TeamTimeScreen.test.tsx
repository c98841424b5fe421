import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/testing/adapters/stubServer';
import { buildColleague, buildUser } from '@/dev/testing/factories/accounts';
import { buildInstant, buildInterval, buildTimeEntry } from '@/dev/testing/factories/time';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/renderApp';
import { createTimePhone } from '@/dev/testing/timePhone';

const submittedEntry = buildTimeEntry({ status: 'submitted' });

beforeEach(() => jest.useFakeTimers({ now: new Date(buildInstant('16:00')), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

async function renderReview(entries) {
  const phone = await createTimePhone({ user: buildUser({ role: 'lead' }) });
  const user = buildColleague({ id: 'user-tom', displayName: 'Tom Schulz', role: 'worker' });
  const member = {
    user,
    entries,
    lastSyncedAt: buildInstant('17:02', '2027-01-07'),
    previousWorkEnd: null,
  };
  phone.server.on('GET /team/time', ({ params }) => (params.week === '2027-W02' ? [member] : []));
  await renderApp(phone);
  await pressButton(/Team time/);
  await screen.findByText('Tom Schulz');
  return phone;
}

test('a worker is not offered the review', async () => {
  await renderApp(await createTimePhone());

  await pressButton(/^Booked today/);

  expect(screen.queryByText('Team time', { includeHiddenElements: true })).toBeNull();
});

describe('with people waiting in two past weeks', () => {
  async function openFromDashboard() {
    const phone = await createTimePhone({ user: buildUser({ role: 'lead' }) });
    phone.server.on('GET /team/time', () => []);
    phone.server.on('GET /team/time/submitted-weeks', () => [
      { week: '2026-W49', personCount: 1 },
      { week: '2027-W01', personCount: 3 },
    ]);
    await renderApp(phone);
    await pressButton(/Week 49: 1 person to review/);
  }

  test('the Dashboard opens the older week', async () => {
    await openFromDashboard();

    expect(screen.getByRole('heading', { name: 'Week 49' })).toBeOnTheScreen();
  });

  test('the review leads on to the other week', async () => {
    await openFromDashboard();

    await pressButton(/Week 1: 3 people to review/);

    expect(screen.getByRole('heading', { name: 'Week 1' })).toBeOnTheScreen();
  });
});

test('a member who has submitted nothing is listed with the last sync', async () => {
  await renderReview([]);

  expect(screen.getByText('Not submitted · 1')).toBeOnTheScreen();
  expect(screen.getByText('Last synced: 7 Jan, 17:02')).toBeOnTheScreen();
});

test('"Approve all" sends the submitted entries and not the drafts', async () => {
  const { server } = await renderReview([submittedEntry, buildTimeEntry()]);
  server.on('POST /team/time/approve', () => [{ ...submittedEntry, status: 'approved' }]);

  await pressButton('Approve all: Tom Schulz');

  expect(server.getRequests('POST /team/time/approve')).toMatchObject([
    { body: { entryIds: [submittedEntry.id] } },
  ]);
});

test('the second tap of a double tap does not approve the next entry', async () => {
  const nextEntry = buildTimeEntry({ ...buildInterval('13:00', '15:00'), status: 'submitted' });
  const { server } = await renderReview([submittedEntry, nextEntry]);
  server.on('POST /team/time/approve', () => [{ ...submittedEntry, status: 'approved' }]);
  await pressButton('Tom Schulz');
  jest.useFakeTimers({ now: Date.now(), advanceTimers: false });

  await pressButton(/^Approve: .*08:00/);
  await pressButton(/^Approve: .*13:00/);

  expect(server.getRequests('POST /team/time/approve')).toHaveLength(1);
});

test('returning without a comment is refused beside the field', async () => {
  const { server } = await renderReview([submittedEntry]);
  await pressButton('Return: Tom Schulz');

  await fillField('What needs correcting?', '  ');
  await pressButton('Return 1 entry');

  expect(await screen.findByText('Please fill this in')).toBeOnTheScreen();
  expect(server.getRequests('POST /team/time/return')).toEqual([]);
});

test('a failed return names the cause and keeps the comment', async () => {
  const { server } = await renderReview([submittedEntry]);
  server.on('POST /team/time/return', () => createErrorResponse(503, 'service_unavailable'));
  await pressButton('Return: Tom Schulz');

  await fillField('What needs correcting?', 'Break missing');
  await pressButton('Return 1 entry');

  expect(await screen.findByText(/The server is unavailable/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Break missing')).toBeOnTheScreen();
});

test('offline, the review says that it needs signal and disables its buttons', async () => {
  const phone = await renderReview([submittedEntry]);

  await act(async () => phone.goOffline());

  expect(screen.getByText('Reviewing needs signal')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Approve all: Tom Schulz' })).toBeDisabled();
});
