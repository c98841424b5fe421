import type { Schemas } from '@/scripts/lib/apiClient';

import { expect, type Office, test, type TestUser } from './support';
import { pickOption } from './support/actionSheet';
import { openChat, postMessages, sendMessage } from './support/chat';
import { createOrder, openOrder } from './support/orders';

async function createCrew(office: Office) {
  const anna = await office.createUser({ displayName: 'Anna Keller', role: 'lead' });
  const jonas = await office.createUser({ displayName: 'Jonas Becker' });
  const order = await office.createOrder({ assignees: [anna, jonas] });
  return { anna, jonas, order };
}

async function listTexts(office: Office, user: TestUser, conversationId: string) {
  const api = await office.signInAs(user);
  const messages = await api.get<Schemas['Message'][]>(`/conversations/${conversationId}/messages`);
  return messages.map(({ text }) => text);
}

function createTexts(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Pile ${index + 1}`);
}

test('a message in the order chat reaches the crew within 5 s, under the order header', async ({
  office,
  phone,
  openPhone,
}) => {
  const { anna, jonas, order } = await createCrew(office);
  const jonasPhone = await openPhone();
  await Promise.all([phone.signIn(anna), jonasPhone.signIn(jonas)]);
  await openChat(jonasPhone, order.title);
  await openOrder(phone);
  await phone.getButton('Order chat').click();

  await sendMessage(phone, 'The truck comes at 14:00.');

  await expect(jonasPhone.getByText('The truck comes at 14:00.')).toBeVisible({ timeout: 5000 });
  await expect(jonasPhone.getByText(`${order.number} · Spruce thinning`)).toBeVisible();
});

test('a message in an order created offline arrives after the order', async ({ office, phone }) => {
  const lead = await office.createUser({ role: 'lead' });
  await phone.signIn(lead);
  await phone.goOffline();
  await createOrder(phone, 'Windthrow salvage');
  await phone.getButton('Order chat').click();
  await sendMessage(phone, 'Bring the winch.');
  await expect(phone.getByText('Number pending · Windthrow salvage')).toBeVisible();

  await phone.goOnline();

  await expect(phone.getByText(/ · Sent$/)).toBeVisible();
  const { orders } = await (await office.signInAs(lead)).get<Schemas['OrderDelta']>('/orders');
  expect(await listTexts(office, lead, orders[0]?.id ?? '')).toEqual(['Bring the winch.']);
});

test('a message written offline survives a restart and is sent once', async ({ office, phone }) => {
  const { anna, jonas, order } = await createCrew(office);
  await phone.signIn(jonas);
  await phone.goOffline();
  await openChat(phone, order.title);
  await sendMessage(phone, 'I need diesel.');
  await expect(phone.getByText(/ · Sending$/)).toBeVisible();
  await phone.restart();
  await openChat(phone, order.title);
  await expect(phone.getByText(/ · Sending$/)).toBeVisible();

  await phone.goOnline();

  await expect(phone.getByText(/ · Sent$/)).toBeVisible();
  expect(await listTexts(office, anna, order.id)).toEqual(['I need diesel.']);
});

test('a photo with a caption shows on the other phone', async ({ office, phone, openPhone }) => {
  const { anna, jonas, order } = await createCrew(office);
  const annaPhone = await openPhone();
  await Promise.all([phone.signIn(jonas), annaPhone.signIn(anna)]);
  await openChat(phone, order.title);
  await phone.getButton('Add photo').click();
  await pickOption(phone.page, 'Camera');
  await phone.getButton('Take photo').click();
  await phone.getButton('Done').click();

  await sendMessage(phone, 'The pile is ready.');

  await openChat(annaPhone, order.title);
  await expect(annaPhone.getByText('The pile is ready.', { exact: true })).toBeVisible();
  const image = annaPhone.getButton('Open photo from Jonas Becker').locator('img');
  await expect(image).toHaveJSProperty('complete', true);
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
});

test('new messages count as unread on the Dashboard and the tab until they are opened', async ({
  office,
  phone,
}) => {
  const { anna, jonas, order } = await createCrew(office);
  await phone.signIn(jonas);
  await postMessages(office, anna, order.id, createTexts(2));
  await expect(phone.getButton('2 unread messages')).toBeVisible();
  await expect(phone.page.getByRole('tab', { name: 'Chats, 2 unread' })).toBeVisible();

  await openChat(phone, order.title);
  await expect(phone.page.getByRole('heading', { name: '2 unread messages' })).toBeVisible();
  await phone.getButton('Back').click();

  await expect(phone.page.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
});

test("a lead's new direct chat shows Read once the colleague opens it", async ({
  office,
  phone,
  openPhone,
}) => {
  const { anna, jonas } = await createCrew(office);
  const jonasPhone = await openPhone();
  await Promise.all([phone.signIn(anna), jonasPhone.signIn(jonas)]);
  await phone.openTab(/Chats/);
  await phone.getButton('New chat').click();
  await phone.getButton(/Jonas Becker/).click();
  await sendMessage(phone, 'Call me, please.');
  await expect(phone.getByText(/ · Sent$/)).toBeVisible();

  await openChat(jonasPhone, 'Anna Keller');

  await expect(phone.getByText(/ · Read$/)).toBeVisible();
});

test('a removed member loses the open chat at once', async ({ office, phone }) => {
  const { anna, jonas, order } = await createCrew(office);
  await postMessages(office, anna, order.id, ['The gate code is 4711.']);
  await phone.signIn(jonas);
  await openChat(phone, order.title);
  await expect(phone.getByText('The gate code is 4711.')).toBeVisible();

  await office.updateOrder(order, { assignees: [anna] });

  await expect(phone.getByText('You are no longer in this chat')).toBeVisible();
  await phone.getButton('Show chats').click();
  await expect(phone.getByText(office.team.name)).toBeVisible();
  await expect(phone.getByText(/gate code/)).toHaveCount(0);
});

test('a chat opens at the first unread message and is read only at its end', async ({
  office,
  phone,
}) => {
  const { anna, jonas, order } = await createCrew(office);
  await postMessages(office, anna, order.id, createTexts(60));
  const api = await office.signInAs(jonas);
  await api.emitEvent('message:read', { conversationId: order.id, sequenceNumber: 30 });
  await phone.signIn(jonas);

  await openChat(phone, order.title);

  await expect(phone.page.getByRole('heading', { name: '30 unread messages' })).toBeInViewport();
  await phone.getButton('Go to the newest message, 30 unread').click();
  await expect(phone.getByText('Pile 60', { exact: true })).toBeInViewport();
  await expect
    .poll(() => api.get('/conversations'))
    .toContainEqual(expect.objectContaining({ id: order.id, unreadCount: 0 }));
});

test('after 250 missed messages all count as unread and the oldest load on scroll', async ({
  office,
  phone,
}) => {
  test.slow();
  const { anna, jonas, order } = await createCrew(office);
  await phone.signIn(jonas);
  await phone.goOffline();
  await postMessages(office, anna, order.id, createTexts(250));
  await phone.goOnline();
  await expect(phone.getButton('250 unread messages')).toBeVisible();
  await openChat(phone, order.title);
  await phone.getByText('Pile 250', { exact: true }).hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, -5000);
    await expect(phone.getByText('Pile 1', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('the list follows new messages at its end', async ({ office, phone }) => {
  const { anna, jonas, order } = await createCrew(office);
  await postMessages(office, jonas, order.id, createTexts(30));
  await phone.signIn(jonas);
  await openChat(phone, order.title);
  await expect(phone.getByText('Pile 30', { exact: true })).toBeInViewport();

  await postMessages(office, anna, order.id, ['Well done.']);

  await expect(phone.getByText('Well done.', { exact: true })).toBeInViewport({ ratio: 1 });
});

test('a draft survives a restart', async ({ office, phone }) => {
  const { jonas, order } = await createCrew(office);
  await phone.signIn(jonas);
  await openChat(phone, order.title);
  await phone.getField('Message').fill('Trail 4 is');

  await phone.restart();

  await openChat(phone, order.title);
  await expect(phone.getField('Message')).toHaveValue('Trail 4 is');
});
