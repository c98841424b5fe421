import { screen, within } from '@testing-library/react-native';

import { createTestPhone } from '@/dev/testing/phone';
import { renderApp } from '@/dev/testing/renderApp';

const TEAM_CHANNEL = {
  id: 'team-north',
  kind: 'team',
  orderId: null,
  title: 'Rotte Nord',
  memberIds: [],
  members: [],
  lastMessage: null,
  lastMessageAt: null,
};

it.each([
  [3, '3'],
  [250, '99+'],
])('shows %i unread messages on the Chats tab as "%s"', async (unreadCount, badgeText) => {
  const phone = createTestPhone();
  phone.server.on('GET /conversations', () => [{ ...TEAM_CHANNEL, unreadCount }]);
  await phone.signIn();

  await renderApp(phone);

  const tab = screen.getByRole('button', { name: `Chats, ${unreadCount} unread` });
  expect(within(tab).getByText(badgeText)).toBeOnTheScreen();
});
