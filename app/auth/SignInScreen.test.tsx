import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/testing/adapters/stubServer';
import { buildUser } from '@/dev/testing/factories/accounts';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { createTestPhone, TEST_PASSWORD } from '@/dev/testing/phone';
import { renderApp } from '@/dev/testing/renderApp';

async function submitSignIn(password = TEST_PASSWORD) {
  await fillField('E-mail', ' jonas@example.org ');
  await fillField('Password', password);
  await pressButton('Sign in');
}

it('opens the Dashboard after a correct password', async () => {
  await renderApp(createTestPhone());

  await submitSignIn();

  expect(await screen.findByText(/^Good \w+, Jonas$/)).toBeOnTheScreen();
});

it('shows "Sign-in failed" after a wrong password', async () => {
  await renderApp(createTestPhone());

  await submitSignIn('wrong-password-1');

  expect(await screen.findByRole('alert')).toHaveTextContent('Sign-in failed');
});

it('tells a deactivated user to contact the office', async () => {
  await renderApp(createTestPhone({ user: buildUser({ active: false }) }));

  await submitSignIn();

  expect(await screen.findByText('Account inactive – contact your office')).toBeOnTheScreen();
});

it('asks to try again when the server is unreachable', async () => {
  const phone = createTestPhone();
  phone.goOffline();
  await renderApp(phone);

  await submitSignIn();

  expect(await screen.findByText(/cannot be reached.*try again/)).toBeOnTheScreen();
});

it('names each empty field without a request', async () => {
  const phone = createTestPhone();
  await renderApp(phone);

  await pressButton('Sign in');

  expect(await screen.findByText('Enter your e-mail address')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  expect(phone.server.requests).toEqual([]);
});

it('reveals the password on request', async () => {
  await renderApp(createTestPhone());

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it.each([
  ['de', 'Anmelden'],
  ['pl', 'Sign in'],
])('labels the button in device language %s as "%s"', async (languageCode, label) => {
  const phone = createTestPhone();
  phone.adapters.device.languageCode = languageCode;

  await renderApp(phone);

  expect(await screen.findByRole('button', { name: label })).toBeOnTheScreen();
});

it('shows the inactive notice and the unsent count when a sync finds the account deactivated', async () => {
  const phone = createTestPhone();
  const { outbox } = await phone.signIn();
  await renderApp(phone);
  phone.server.on('PATCH /me', () => createErrorResponse(403, 'inactive'));

  await act(() => outbox.enqueue('profile.update', { emergencyContact: 'Eva 0170 1' }));

  expect(await screen.findByText('Account inactive – contact your office')).toBeOnTheScreen();
  expect(await screen.findByText('1 unsent entry is saved on this phone')).toBeOnTheScreen();
});
