import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/testing/adapters/stubServer';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { createTestPhone, TEST_PASSWORD } from '@/dev/testing/phone';
import { renderApp } from '@/dev/testing/renderApp';

async function openChangePassword() {
  const phone = createTestPhone();
  phone.server.on('POST /auth/password', () => ({}));
  await phone.signIn();
  await renderApp(phone);
  await pressButton('Profile');
  await pressButton(/Change password/);
  return phone;
}

async function submitPasswords(newPassword, repeatedPassword = newPassword) {
  await fillField('Current password', TEST_PASSWORD);
  await fillField('New password', newPassword);
  await fillField('Repeat new password', repeatedPassword);
  await pressButton('Change password');
}

it('sends both passwords and confirms the change', async () => {
  const { server } = await openChangePassword();

  await submitPasswords('Rückegasse-7');

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/password')[0].body).toEqual({
    currentPassword: TEST_PASSWORD,
    newPassword: 'Rückegasse-7',
  });
});

it.each([
  ['a weak password', 'abc123', 'abc123', /at least 10 characters, including a letter and a digit/],
  ['the current password', TEST_PASSWORD, TEST_PASSWORD, /must differ from the current one/],
  ['a different repetition', 'Rückegasse-7', 'Rückegasse-8', /not the same/],
])('refuses %s without a request', async (_name, newPassword, repeatedPassword, message) => {
  const { server } = await openChangePassword();

  await submitPasswords(newPassword, repeatedPassword);

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
  expect(server.getRequests('POST /auth/password')).toEqual([]);
});

it('reports a wrong current password and keeps the input', async () => {
  const { server } = await openChangePassword();
  server.on('POST /auth/password', () => createErrorResponse(400, 'wrong_password'));

  await submitPasswords('Rückegasse-7');

  expect(await screen.findByRole('alert')).toHaveTextContent('The current password is wrong');
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('Rückegasse-7');
});

it('says that the change needs signal when offline', async () => {
  const phone = await openChangePassword();

  await act(async () => phone.goOffline());

  expect(screen.getByText('Changing the password needs signal')).toBeOnTheScreen();
});
