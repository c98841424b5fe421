import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/testing/adapters/stubServer';
import { buildUser } from '@/dev/testing/factories/accounts';
import { buildInstant, buildTimer } from '@/dev/testing/factories/time';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { createTestPhone } from '@/dev/testing/phone';
import { renderApp } from '@/dev/testing/renderApp';

const REFUSAL = createErrorResponse(422, 'validation_failed');
const OUTAGE = createErrorResponse(503, 'service_unavailable');
const CONFLICT = createErrorResponse(409, 'stale_rev');

/** Queues profile changes, which the server answers with `response`. */
async function renderWithItems({ response = buildUser(), itemCount = 1, isOffline = false } = {}) {
  const phone = createTestPhone();
  const { outbox, sync } = await phone.signIn();
  phone.server.on('PATCH /me', () => response);
  if (isOffline) phone.goOffline();
  for (let index = 1; index <= itemCount; index += 1) {
    await outbox.enqueue('profile.update', { emergencyContact: `Contact ${index}` });
  }
  await sync.run();
  await renderApp(phone);
  return phone;
}

function acceptItems({ server }) {
  server.on('PATCH /me', () => buildUser());
}

describe('badge', () => {
  it.each([
    ['Synced', 'everything is sent', {}],
    ['Offline', 'offline with nothing unsent', { isOffline: true, itemCount: 0 }],
    ['Offline · 3', 'offline with unsent items', { isOffline: true, itemCount: 3 }],
    ['Pending 2', 'items await another attempt', { response: OUTAGE, itemCount: 2 }],
    ['Pending 1', 'an item was refused', { response: REFUSAL }],
  ])('shows "%s" when %s', async (label, _condition, options) => {
    await renderWithItems(options);

    expect(await screen.findByRole('button', { name: label })).toBeOnTheScreen();
  });

  it('shows "Syncing" until the first sync has completed', async () => {
    const phone = createTestPhone();
    phone.server.on('GET /orders', () => OUTAGE);
    await phone.signIn();

    await renderApp(phone);

    expect(await screen.findByRole('button', { name: 'Syncing' })).toBeOnTheScreen();
  });

  it('shows "Offline" when the socket drops', async () => {
    const { emitter } = await renderWithItems();

    await act(async () => emitter.drop());

    expect(await screen.findByRole('button', { name: 'Offline' })).toBeOnTheScreen();
  });
});

it('shows the time of the last sync', async () => {
  await renderWithItems();

  await pressButton('Synced');

  expect(screen.getByText(/^Last synced: Today, \d\d:\d\d$/)).toBeOnTheScreen();
});

it('lists waiting items twenty at a time', async () => {
  await renderWithItems({ isOffline: true, itemCount: 21 });
  await pressButton('Offline · 21');
  expect(screen.getAllByText(/^Contact \d+$/)).toHaveLength(20);

  await pressButton('Show more');

  expect(screen.getAllByText(/^Contact \d+$/)).toHaveLength(21);
});

it('offers only Retry for an item that the server may have stored', async () => {
  await renderWithItems({ response: OUTAGE });

  await pressButton('Pending 1');

  expect(screen.getByRole('button', { name: 'Retry: Emergency contact' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Discard/ })).toBeNull();
});

describe('a refused item', () => {
  async function openFromDashboard() {
    const phone = await renderWithItems({ response: REFUSAL });
    await pressButton(/1 entry could not be sent/);
    acceptItems(phone);
    return phone;
  }

  it('names the reason', async () => {
    await openFromDashboard();

    expect(screen.getByText('The server did not accept these values')).toBeOnTheScreen();
  });

  it('is sent again on Retry', async () => {
    await openFromDashboard();

    await pressButton('Retry');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });

  it('is replaced by its edited version', async () => {
    const { server } = await openFromDashboard();

    await pressButton('Edit');
    await fillField('Name and phone number', 'Corrected');
    await pressButton('Save');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
    expect(server.getRequests('PATCH /me').at(-1).body.emergencyContact).toBe('Corrected');
  });

  it('is removed after a confirmed Discard', async () => {
    const phone = await openFromDashboard();

    await pressButton('Discard');
    await pressButton('Discard');

    expect(phone.getUser().outbox.store.getState().items).toEqual([]);
  });

  it('stays after a cancelled Discard', async () => {
    await openFromDashboard();

    await pressButton('Discard');
    await pressButton('Cancel');

    expect(screen.getByText('Contact 1')).toBeOnTheScreen();
  });
});

describe('discarding a refused timer start', () => {
  async function openDiscardDialog() {
    const phone = createTestPhone();
    const { outbox, sync } = await phone.signIn();
    const entry = buildTimer();
    const changes = { start: entry.start, end: buildInstant('12:00'), breakMin: 0 };
    phone.server.on('POST /time-entries', () => createErrorResponse(409, 'timer_already_running'));
    await outbox.enqueue('time.change', { action: 'create', entry });
    await outbox.enqueue('time.change', { action: 'stop', entry, changes });
    await sync.run();
    await renderApp(phone);
    await pressButton('Pending 2');
    await pressButton('Discard');
    return phone;
  }

  it('first lists the stop that depends on it, with its hours', async () => {
    await openDiscardDialog();

    expect(screen.getByText(/^Timer stop · .* · 08:00–12:00 · 4:00\sh/)).toBeOnTheScreen();
  });

  it('removes both items', async () => {
    const phone = await openDiscardDialog();

    await pressButton('Discard');

    expect(phone.getUser().outbox.store.getState().items).toEqual([]);
  });
});

describe('a conflict notice', () => {
  it('shows the values that were not applied', async () => {
    await renderWithItems({ response: CONFLICT });

    await pressButton(/1 change was not applied/);

    expect(screen.getByText('Your change: Contact 1')).toBeOnTheScreen();
  });

  it('disappears when acknowledged', async () => {
    await renderWithItems({ response: CONFLICT });
    await pressButton(/1 change was not applied/);

    await pressButton('Got it');

    expect(screen.queryByText('Not applied')).toBeNull();
  });
});
