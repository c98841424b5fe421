import { act, screen, waitFor } from '@testing-library/react-native';
import { ActionSheetIOS, AppState } from 'react-native';

import { getSentPayloads, stubChat } from '@/dev/testing/chat';
import { buildMember, buildMessage, buildMessages } from '@/dev/testing/factories/chat';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { createTestPhone } from '@/dev/testing/phone';
import { renderApp } from '@/dev/testing/renderApp';

async function openConversation({ messages = [], isOffline = false, ...overrides } = {}) {
  const phone = createTestPhone();
  stubChat(phone, messages, overrides);
  await phone.signIn();
  if (isOffline) phone.goOffline();
  await renderApp(phone);
  await pressButton(/^Chats/);
  await pressButton(/^Rotte Nord/);
  return phone;
}

async function sendText(text) {
  await fillField('Message', text);
  await pressButton('Send');
}

function stubPickedOption(label) {
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(({ options }, pick) => pick(options.indexOf(label)));
}

beforeEach(() => {
  AppState.currentState = 'active';
});
afterEach(() => jest.restoreAllMocks());

describe('composer', () => {
  it('sends the trimmed text and empties the field', async () => {
    const phone = await openConversation();

    await sendText('  I need diesel.\n');

    expect(await screen.findByText(/ · Sent$/)).toBeOnTheScreen();
    expect(getSentPayloads(phone, 'message:send')).toMatchObject([{ text: 'I need diesel.' }]);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('treats whitespace as empty', async () => {
    await openConversation();

    await fillField('Message', ' \n ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('accepts 4,000 emoji', async () => {
    await openConversation();

    await fillField('Message', '🌲'.repeat(4000));

    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  it('refuses 4,001 characters and says why', async () => {
    await openConversation();

    await fillField('Message', 'a'.repeat(4001));

    expect(screen.getByText('Too long: 4,001 of 4,000 characters')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps the text when storage is full', async () => {
    const phone = await openConversation();
    jest.spyOn(phone.adapters.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    await sendText('I need diesel.');

    expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('I need diesel.');
  });

  it('keeps what is typed while the message is being stored', async () => {
    const { outbox } = (await openConversation()).getUser();
    let finishWrite;
    jest
      .spyOn(outbox, 'enqueue')
      .mockReturnValue(new Promise((resolve) => (finishWrite = resolve)));
    await sendText('I need diesel.');
    await fillField('Message', 'I need diesel.And oil');

    await act(async () => finishWrite());

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('And oil');
  });

  it('sends one message per photo, with the text on the first', async () => {
    const phone = await openConversation();
    phone.adapters.pickPhotos.mockResolvedValue(['file:///a.jpg', 'file:///b.jpg']);
    phone.server.on('POST /media', () => ({ url: '/media/photo' }));
    stubPickedOption('Library');
    await pressButton('Add photo');
    await screen.findByRole('button', { name: 'Remove photo 2' });

    await sendText('Two piles.');

    await waitFor(() =>
      expect(getSentPayloads(phone, 'message:send')).toMatchObject([
        { text: 'Two piles.', photoUrl: '/media/photo' },
        { text: null, photoUrl: '/media/photo' },
      ]),
    );
  });

  it('is replaced by a notice when the other account is inactive', async () => {
    const members = [buildMember('Jonas'), buildMember('Paul', { active: false })];

    await openConversation({ kind: 'direct', members });

    expect(screen.getByText(/is inactive and receives no messages/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('delivery status', () => {
  it('stays Sending while offline', async () => {
    await openConversation({ isOffline: true });

    await sendText('I need diesel.');

    expect(await screen.findByText(/ · Sending$/)).toBeOnTheScreen();
  });

  it('is Failed without an acknowledgement, and Sent after Retry', async () => {
    const phone = await openConversation();
    phone.emitter.on('message:send', () => Promise.reject(new Error('operation has timed out')));
    await sendText('I need diesel.');
    await screen.findByText(/ · Failed$/);
    stubChat(phone);

    await pressButton('Retry');

    expect(await screen.findByText(/ · Sent$/)).toBeOnTheScreen();
  });

  it('lets the user discard a refused message', async () => {
    const phone = await openConversation();
    phone.emitter.on('message:send', () => ({ error: { code: 'validation_failed', detail: '' } }));
    await sendText('I need diesel.');

    await pressButton('Discard');
    await screen.findByText('Discard this message?');
    await pressButton('Discard');

    await waitFor(() => expect(screen.queryByText('I need diesel.')).toBeNull());
  });

  it('counts the readers in a group', async () => {
    const messages = [buildMessage(1, { senderId: 'user-jonas' })];
    const phone = await openConversation({ messages, unreadCount: 0 });
    const cursor = { conversationId: 'team-north', userId: 'user-anna', sequenceNumber: 1 };

    await act(async () => phone.emitter.emit('message:read', cursor));

    expect(await screen.findByText('09:12 · Read by 1')).toBeOnTheScreen();
  });
});

describe('read cursor', () => {
  it('is sent once for the messages on the screen', async () => {
    const phone = await openConversation({ messages: buildMessages(1, 2) });

    await act(() => phone.getUser().sync.run());

    expect(getSentPayloads(phone, 'message:read')).toEqual([
      { conversationId: 'team-north', sequenceNumber: 2 },
    ]);
  });

  it('clears the unread count while offline', async () => {
    await openConversation({ messages: buildMessages(1, 2), isOffline: true });

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Chats' })).toBeOnTheScreen();
  });

  it('does not move while the app is in the background', async () => {
    AppState.currentState = 'background';
    const phone = await openConversation({ messages: buildMessages(1, 2) });

    await act(() => phone.getUser().sync.run());

    expect(getSentPayloads(phone, 'message:read')).toEqual([]);
  });
});

it('copies the text of a message after a tap', async () => {
  const phone = await openConversation({ messages: [buildMessage(1)] });
  stubPickedOption('Copy text');

  await pressButton(/^Anna Keller: Text 1/);

  expect(await screen.findByText('Text copied')).toBeOnTheScreen();
  expect(phone.adapters.clipboard.setText).toHaveBeenCalledWith('Text 1');
});
