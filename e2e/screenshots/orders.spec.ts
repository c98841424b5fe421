import { pickOption } from '../support/actionSheet';
import { openDemoOrder, scrollDown } from '../support/scenes';
import { DEMO_ORDERS, DEMO_USERS, expect, test } from '../support/screenshots';

const { thinning, tending, roadSafety, marking, windthrow } = DEMO_ORDERS;

test('order list and overview', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.anna);
  await scrollDown(phone);
  await capture('orders-today');
  await phone.openTab(t('common.tabs.orders'));
  await capture('orders-list');
  await phone.getField(t('orders.search')).fill('Lärchenanbau');
  await capture('orders-no-match');

  await openDemoOrder(phone, t, thinning);
  await capture('order-overview');
  await phone.getButton(t('orders.changeStatus')).click();
  await capture('order-status-picker');
  await pickOption(phone.page, t('orders.finish'));
  await capture('order-finish');
  await phone.getButton(t('common.cancel')).click();

  await phone.getButton(t('common.back')).click();
  await openDemoOrder(phone, t, tending);
  await capture('order-overview-long');
  await scrollDown(phone, 250);
  await capture('order-overview-details');

  await phone.getButton(t('common.back')).click();
  await openDemoOrder(phone, t, roadSafety);
  await capture('order-overview-manual');
  await phone.getButton(t('orders.setProgress')).click();
  await capture('order-percentage');
});

test('empty order list', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.emil);
  await phone.openTab(t('common.tabs.orders'));
  await capture('orders-empty');
});

test('order and chat lists that have never loaded', async ({ phone, t, capture }) => {
  async function captureLists(state) {
    await phone.openTab(t('common.tabs.orders'));
    await capture(`orders-${state}`);
    await phone.openTab(t('common.tabs.chats'));
    await capture(`chat-list-${state}`);
  }
  const listUrl = /\/(orders|conversations)(\?|$)/;
  await phone.failRequests(listUrl, 503, 'service_unavailable');
  const releaseRequests = await phone.holdRequests(listUrl);
  await phone.submitSignIn(DEMO_USERS.jonas);
  await captureLists('loading');

  releaseRequests();
  await expect(phone.getByText(t('common.loadFailed'))).toBeVisible();
  await captureLists('error');

  await phone.goOffline();
  await captureLists('never-loaded');
});

test('order changes by a worker', async ({ phone, t, capture, erp }) => {
  await phone.signIn(DEMO_USERS.jonas);
  await openDemoOrder(phone, t, marking);
  await capture('order-overview-done');

  await phone.getButton(t('common.back')).click();
  await openDemoOrder(phone, t, windthrow);
  await phone.goOffline();
  await phone.getButton(t('orders.changeStatus')).click();
  await pickOption(phone.page, t('orders.start'));
  await capture('order-pending');

  const number = await phone.page.getByRole('heading').first().textContent();
  await erp.put('/erp/orders', [{ number, plannedVolumeM3: 240 }]);
  await phone.goOnline();
  await expect(phone.getByText(t('orders.conflictTitle'))).toBeVisible();
  await capture('order-conflict');

  await phone.failRequests(/\/orders\/[^/]+$/, 409, 'invalid_status_transition');
  await phone.getButton(t('orders.applyAgain')).click();
  await expect(phone.getByText(t('orders.sendFailed'))).toBeVisible();
  await capture('order-failed');

  const assigneePersonnelNumbers = [DEMO_USERS.anna.personnelNumber];
  await erp.put('/erp/orders', [{ number, assigneePersonnelNumbers }]);
  await expect(phone.getByText(t('orders.unavailableTitle'))).toBeVisible();
  await capture('order-unavailable');
});

test('order form', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.anna);
  await phone.openTab(t('common.tabs.orders'));
  await phone.getButton(t('orders.newOrder')).click();
  await capture('order-new');
  await phone.getField(t('orders.fields.plannedVolumeM3')).fill('1.250');
  await phone.getButton(t('orders.saveOrder')).click();
  await capture('order-new-errors');
  await scrollDown(phone);
  await capture('order-new-end');

  await phone.getButton(t('common.back')).click();
  await capture('order-discard');
  await phone.getButton(t('common.keepEditing')).click();

  await phone.getButton(t('maps.picker.pickOnMap')).click();
  await phone.page.getByRole('region', { name: t('maps.map') }).tap();
  await capture('meeting-point-picker');
  await phone.getButton(t('maps.picker.confirm')).click();
  await phone.getButton(t('maps.picker.useCurrentPosition')).click();
  await capture('meeting-point-location-denied');

  await phone.goOffline();
  await phone.getField(t('orders.fields.title')).fill('Käferholz am Südhang');
  await phone.getField(t('orders.fields.client')).fill('Forstamt Eichberg');
  await phone.getField(t('orders.fields.plannedVolumeM3')).fill('85');
  await phone.getButton(t('orders.saveOrder')).click();
  await capture('order-number-pending');
  await phone.getButton(t('orders.editOrder')).click();
  await capture('order-edit');
});
