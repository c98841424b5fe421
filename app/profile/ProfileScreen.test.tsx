import { act, screen } from '@testing-library/react-native';

import { buildUser } from '@/dev/testing/factories/accounts';
import { buildTimer } from '@/dev/testing/factories/time';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { createTestPhone } from '@/dev/testing/phone';
import { renderApp } from '@/dev/testing/renderApp';

async function openProfile({ user = buildUser(), isOffline = false, timer = null } = {}) {
  const phone = createTestPhone({ user });
  phone.server.on('PATCH /me', ({ body }) => ({ ...user, ...body }));
  phone.server.on('GET /health', () => ({ database: 'ok', redis: 'ok' }));
  phone.server.on('GET /time-entries/running', () => timer);
  await phone.signIn();
  if (isOffline) phone.goOffline();
  await renderApp(phone);
  await pressButton('Profile');
  return phone;
}

async function saveEmergencyContact(text) {
  await pressButton(/Emergency contact/);
  await fillField('Name and phone number', text);
  await pressButton('Save');
}

it.each([
  'Jonas Becker',
  'Field worker · Rotte Nord',
  'jonas@example.org',
  '+49 151 0000001',
  'Version 1.0.0',
])('shows "%s"', async (text) => {
  await openProfile();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

describe('emergency contact', () => {
  it('is shown at once when saved offline', async () => {
    await openProfile({ isOffline: true });

    await saveEmergencyContact('Eva 0170 1');

    expect(await screen.findByText('Eva 0170 1')).toBeOnTheScreen();
  });

  it('is sent as null when emptied', async () => {
    const { server } = await openProfile({ user: buildUser({ emergencyContact: 'Eva' }) });

    await saveEmergencyContact('  ');

    expect(server.getRequests('PATCH /me')[0].body).toEqual({
      mutationId: expect.any(String),
      emergencyContact: null,
    });
  });

  it('is refused beyond 200 characters', async () => {
    await openProfile();

    await saveEmergencyContact('a'.repeat(201));

    expect(await screen.findByRole('alert')).toHaveTextContent('At most 200 characters');
  });

  it('stays in the form when the storage is full', async () => {
    const { adapters } = await openProfile();
    jest.spyOn(adapters.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    await saveEmergencyContact('Eva 0170 1');

    expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name and phone number')).toHaveDisplayValue('Eva 0170 1');
  });

  it('asks before discarding typed text', async () => {
    await openProfile();
    await pressButton(/Emergency contact/);
    await fillField('Name and phone number', 'Eva');

    await pressButton('Back');

    expect(await screen.findByText('Discard your input?')).toBeOnTheScreen();
  });

  it('keeps typed text across a restart', async () => {
    const phone = await openProfile();
    await pressButton(/Emergency contact/);
    await fillField('Name and phone number', 'Eva');

    screen.unmount();
    await phone.restart();
    await renderApp(phone);
    await pressButton('Profile');
    await pressButton(/Emergency contact/);

    expect(screen.getByLabelText('Name and phone number')).toHaveDisplayValue('Eva');
  });
});

it('applies an unsent language change at once', async () => {
  const phone = await openProfile({ isOffline: true });

  await act(() => phone.getUser().outbox.enqueue('profile.update', { language: 'de' }));

  expect(await screen.findByText('Notfallkontakt')).toBeOnTheScreen();
});

describe('sign-out', () => {
  it('warns that signing in needs signal', async () => {
    await openProfile();

    await pressButton('Sign out');

    expect(screen.getByText('Signing in again needs signal.')).toBeOnTheScreen();
  });

  it('warns of unsent items', async () => {
    await openProfile({ isOffline: true });
    await saveEmergencyContact('Eva');

    await pressButton('Sign out');

    expect(screen.getByText(/^1 entry has not been sent/)).toBeOnTheScreen();
  });

  it('warns of a running timer', async () => {
    await openProfile({ timer: buildTimer({ start: new Date().toISOString() }) });

    await pressButton('Sign out');

    expect(screen.getByText('Your timer is running and keeps running.')).toBeOnTheScreen();
  });

  it('returns to the sign-in screen once confirmed', async () => {
    await openProfile();
    await pressButton('Sign out');

    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('keeps the session when cancelled', async () => {
    const phone = await openProfile();
    await pressButton('Sign out');

    await pressButton('Cancel');

    expect(phone.services.session.store.getState().user).not.toBeNull();
  });
});

describe('diagnostics', () => {
  it("shows the server's response time", async () => {
    await openProfile();

    await pressButton(/Connection/);

    expect(await screen.findByText(/^Reachable, [\d,]+ ms$/)).toBeOnTheScreen();
  });

  it('reports the server as unreachable when offline', async () => {
    await openProfile({ isOffline: true });

    await pressButton(/Connection/);

    expect(await screen.findByText('Not reachable')).toBeOnTheScreen();
  });
});
