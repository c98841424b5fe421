import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '@/dev/testing/interactions';
import { createTestPhone } from '@/dev/testing/phone';
import { renderApp } from '@/dev/testing/renderApp';

async function openForgotPassword() {
  const phone = createTestPhone();
  phone.server.on('POST /auth/reset', () => ({}));
  await renderApp(phone);
  await fillField('E-mail', 'jonas@example.org');
  await pressButton('Forgot password');
  return phone;
}

it('requests a link for the address typed on the sign-in screen', async () => {
  const { server } = await openForgotPassword();

  await pressButton('Send link');

  expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/reset')[0].body).toEqual({ email: 'jonas@example.org' });
});

it('keeps the address and reports the missing connection when offline', async () => {
  const phone = await openForgotPassword();
  phone.goOffline();

  await pressButton('Send link');

  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('jonas@example.org');
});
