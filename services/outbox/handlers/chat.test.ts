import { waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/testing/adapters/stubServer';
import { getSentPayloads, stubChat } from '@/dev/testing/chat';
import { buildMessage, buildMessages, buildSendPayload } from '@/dev/testing/factories/chat';
import { buildOrderFields } from '@/dev/testing/factories/orders';
import { createTestPhone } from '@/dev/testing/phone';
import { importPhoto } from '@/services/photos/importPhoto';
import { getCachedMessages } from '@/services/queries/chatUpdates';

const READ_PAYLOAD = { conversationId: 'team-north', conversationTitle: 'Nord', sequenceNumber: 1 };

async function signIn() {
  const phone = createTestPhone();
  stubChat(phone);
  const user = await phone.signIn();
  return { phone, user, getItems: () => user.outbox.store.getState().items };
}

function loseAcknowledgements({ emitter }) {
  emitter.on('message:send', () => Promise.reject(new Error('operation has timed out')));
}

it('sends a delayed message with the time at which it was written', async () => {
  const { phone, user, getItems } = await signIn();
  phone.goOffline();
  await user.outbox.enqueue('chat.send', buildSendPayload());
  const [{ createdAt }] = getItems();

  phone.goOnline();
  await user.sync.run();

  expect(getSentPayloads(phone, 'message:send')).toMatchObject([{ sentAt: createdAt }]);
});

it('sends a message without an HTTP request', async () => {
  const { phone, user, getItems } = await signIn();
  phone.server.requests.length = 0;

  await user.outbox.enqueue('chat.send', buildSendPayload());

  await waitFor(() => expect(getItems()).toEqual([]));
  expect(phone.server.requests).toEqual([]);
});

describe('a message acknowledged after missed ones', () => {
  async function sendAfterGap(respondWithMessages) {
    const { phone, user, getItems } = await signIn();
    phone.emitter.on('message:send', ({ id }) => ({ message: buildMessage(3, { id }) }));
    phone.server.on('GET /conversations/*/messages', respondWithMessages);
    await user.outbox.enqueue('chat.send', buildSendPayload());
    await user.sync.push();
    return { user, items: getItems() };
  }

  it('is cached together with them', async () => {
    const { user } = await sendAfterGap(() => buildMessages(1, 3));

    expect(getCachedMessages(user, 'team-north')).toEqual(buildMessages(1, 3));
  });

  it('stays visible in the outbox if the signal ends before they load', async () => {
    const { items } = await sendAfterGap(() => Promise.reject(new Error('Network Error')));

    expect(items).toMatchObject([{ state: 'waiting' }]);
  });
});

it('leaves a message waiting while the socket is down', async () => {
  const { phone, user, getItems } = await signIn();
  phone.emitter.drop();

  await user.outbox.enqueue('chat.send', buildSendPayload());
  await user.sync.run();

  expect(getItems()).toMatchObject([{ state: 'waiting' }]);
});

it('leaves one message after three lost acknowledgements', async () => {
  const { phone, user } = await signIn();
  loseAcknowledgements(phone);
  await user.outbox.enqueue('chat.send', buildSendPayload());
  while (getSentPayloads(phone, 'message:send').length < 3) await user.sync.run();

  stubChat(phone);
  await user.sync.run();

  const sentIds = new Set(getSentPayloads(phone, 'message:send').map(({ id }) => id));
  expect(getCachedMessages(user, 'team-north').map(({ id }) => id)).toEqual([...sentIds]);
});

it('uploads a photo once when the message needs a second attempt', async () => {
  const { phone, user } = await signIn();
  phone.server.on('POST /media', () => ({ url: '/media/photo-1' }));
  const photo = await importPhoto(phone.adapters, user, 'file:///cache/picked.jpg');
  loseAcknowledgements(phone);
  await user.outbox.enqueue('chat.send', buildSendPayload({ photo }));
  await user.sync.run();

  stubChat(phone);
  await user.sync.run();

  expect(phone.server.getRequests('POST /media')).toHaveLength(1);
  expect(getSentPayloads(phone, 'message:send').at(-1).photoUrl).toBe('/media/photo-1');
});

it("holds a message back until its order's creation succeeds", async () => {
  const { phone, user } = await signIn();
  phone.server.on('POST /orders', () => createErrorResponse(503, 'service_unavailable'));
  const ids = { conversationId: 'order-1', orderId: 'order-1' };

  await user.outbox.enqueue('order.create', { orderId: 'order-1', fields: buildOrderFields() });
  await user.outbox.enqueue('chat.send', buildSendPayload(ids));
  await user.sync.run();

  expect(getSentPayloads(phone, 'message:send')).toEqual([]);
});

it('drops the read cursor of a conversation that the user has lost', async () => {
  const { phone, user, getItems } = await signIn();
  phone.emitter.on('message:read', () => ({ error: { code: 'not_found', detail: '' } }));

  await user.outbox.enqueue('chat.read', READ_PAYLOAD);
  await user.sync.run();

  expect(getItems()).toEqual([]);
});
