import { screen } from '@testing-library/react-native';

import { stubChat } from '@/dev/testing/chat';
import { buildColleague, buildUser } from '@/dev/testing/factories/accounts';
import { buildMessages } from '@/dev/testing/factories/chat';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { createTestPhone } from '@/dev/testing/phone';
import { renderApp } from '@/dev/testing/renderApp';

const COLLEAGUES = [
  buildColleague(),
  buildColleague({ id: 'user-marek', displayName: 'Marek Wójcik' }),
  buildColleague({ id: 'user-paul', displayName: 'Paul Richter', active: false }),
];

async function openChats({ role = 'worker', isOffline = false, ...overrides } = {}) {
  const phone = createTestPhone({ user: buildUser({ role }) });
  phone.server.on('GET /colleagues', () => COLLEAGUES);
  stubChat(phone, buildMessages(1, 2), overrides);
  await phone.signIn();
  if (isOffline) phone.goOffline();
  await renderApp(phone);
  await pressButton(/^Chats/);
}

async function openNewChat(options = {}) {
  await openChats({ role: 'lead', ...options });
  await pressButton('New chat');
}

it('shows the last message and the unread count of a chat', async () => {
  await openChats();

  const name = /^Rotte Nord, Team channel, 2 unread messages, Anna: Text 2/;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('offers no New chat to a worker', async () => {
  await openChats();

  await screen.findByText('Rotte Nord');
  expect(screen.queryByRole('button', { name: 'New chat' })).toBeNull();
});

describe('New chat', () => {
  it('lists only active colleagues', async () => {
    await openNewChat();

    expect(await screen.findByText('Marek Wójcik')).toBeOnTheScreen();
    expect(screen.queryByText('Paul Richter')).toBeNull();
  });

  it('finds a name typed without diacritics', async () => {
    await openNewChat();

    await fillField('Search name', 'wojcik');

    expect(screen.getByText('Marek Wójcik')).toBeOnTheScreen();
    expect(screen.queryByText('Anna Keller')).toBeNull();
  });

  it('opens an existing direct chat without signal', async () => {
    await openNewChat({ isOffline: true, kind: 'direct' });

    await pressButton(/^Anna Keller/);

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  it('says that starting a chat needs signal', async () => {
    await openNewChat({ isOffline: true });

    await pressButton(/^Anna Keller/);

    expect(await screen.findByRole('alert', { name: /needs signal/ })).toBeOnTheScreen();
  });
});
