import { screen } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/interactions';
import { createTestPhone } from '@/dev/testing/phone';
import { renderApp } from '@/dev/testing/renderApp';

import Greeting from './dashboard/Greeting';

jest.mock('./dashboard/Greeting');

async function renderCrashedDashboard() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.mocked(Greeting).mockImplementation(() => {
    throw new Error('render failed');
  });
  const phone = createTestPhone();
  await phone.signIn();
  await renderApp(phone);
}

it('keeps the other tabs usable when one crashes', async () => {
  await renderCrashedDashboard();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Profile');

  expect(screen.getByText('Jonas Becker')).toBeOnTheScreen();
});

it('renders the crashed screen again on Reload', async () => {
  await renderCrashedDashboard();
  jest.mocked(Greeting).mockReturnValue(null);

  await pressButton('Reload');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
