import { DEMO_TEAM_NAME } from '@/dev/demo/people';
import { getToday } from '@/scripts/lib/companyTime';

import { pickOption } from '../support/actionSheet';
import { openChat } from '../support/chat';
import { DEMO_ORDERS, DEMO_USERS, expect, test } from '../support/screenshots';

const THINNING = DEMO_ORDERS.thinning;

test('chats of a worker', async ({ phone, t, capture, erp }) => {
  await phone.signIn(DEMO_USERS.jonas);
  await phone.openTab(/Chats/);
  await capture('chat-list');
  await openChat(phone, DEMO_TEAM_NAME);
  await capture('chat-team');
  await phone.getButton(t('common.back')).click();
  await openChat(phone, THINNING.fields.title);
  await capture('chat-order');
  await phone.getByText(/^Mache ich/).click();
  await capture('chat-message-menu');
  await pickOption(phone.page, t('common.cancel'));

  await phone.goOffline();
  await phone.getField(t('chat.message')).fill('Ich brauche morgen früh Diesel.');
  await phone.getButton(t('chat.send')).click();
  await capture('chat-offline');
  await phone.getButton(t('chat.addPhoto')).click();
  await pickOption(phone.page, t('photos.camera'));
  await phone.getButton(t('photos.capture')).click();
  await phone.getButton(t('common.done')).click();
  await phone.getField(t('chat.message')).fill('Die Kette ist gerissen. '.repeat(170));
  await capture('chat-draft-too-long');

  const assigneePersonnelNumbers = [DEMO_USERS.anna.personnelNumber];
  const number = `${getToday().slice(0, 4)}-${THINNING.serialNumber}`;
  await erp.put('/erp/orders', [{ number, assigneePersonnelNumbers }]);
  await phone.goOnline();
  await expect(phone.getByText(t('chat.unavailableTitle'))).toBeVisible();
  await capture('chat-unavailable');
});

test('a photo message that fails', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.jonas);
  await phone.failRequests('**/media', 422, 'invalid_image');
  await openChat(phone, DEMO_USERS.anna.displayName);
  await phone.getButton(t('chat.addPhoto')).click();
  await pickOption(phone.page, t('photos.camera'));
  await phone.getButton(t('photos.capture')).click();
  await phone.getButton(t('common.done')).click();
  await phone.getButton(t('chat.send')).click();
  await expect(phone.getByText(t('errors.invalid_image'))).toBeVisible();
  await expect(phone.getByText(t('sync.uploadFailed'))).toBeHidden({ timeout: 15_000 });
  await capture('chat-failed');
});

test('chats of a lead', async ({ phone, t, capture, erp }) => {
  await phone.signIn(DEMO_USERS.anna);
  await phone.openTab(/Chats/);
  await capture('chat-list-lead');
  await phone.getButton(t('chat.newChat')).click();
  await capture('chat-new');
  await phone.getField(t('chat.searchColleagues')).fill('Xaver');
  await capture('chat-new-no-match');
  await phone.getButton(t('chat.showAllColleagues')).click();
  await phone.getButton(new RegExp(DEMO_USERS.lena.displayName)).click();
  await expect(phone.getByText(t('chat.noMessages'))).toBeVisible();
  await capture('chat-empty');

  const { personnelNumber, displayName } = DEMO_USERS.lena;
  await erp.put('/erp/users', [{ personnelNumber, active: false }]);
  await expect(phone.getByText(t('chat.inactiveRecipient', { title: displayName }))).toBeVisible();
  await capture('chat-read-only');

  await phone.goOffline();
  await phone.getButton(t('common.back')).click();
  await phone.getButton(t('chat.newChat')).click();
  await capture('chat-new-offline');
});
