import { createFileForm } from '@/scripts/lib/apiClient';

import { grantDemoPosition, openDemoOrder, scrollDown } from '../support/scenes';
import { DEMO_ORDERS, DEMO_USERS, expect, test } from '../support/screenshots';

test('map with position, and the emergency sheet offline', async ({ phone, t, capture }) => {
  await grantDemoPosition(phone);
  await phone.signIn(DEMO_USERS.jonas);
  await openDemoOrder(phone, t, DEMO_ORDERS.thinning, 'map');
  await expect(phone.getByText(t('maps.tiles.saved'))).toBeVisible();
  await capture('map');

  await phone.goOffline();
  await phone.getButton(t('maps.emergency.title')).click();
  await capture('map-emergency');
  await scrollDown(phone);
  await capture('map-emergency-crew');
});

test('map with a hole and location denied', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.anna);
  await openDemoOrder(phone, t, DEMO_ORDERS.felling, 'map');
  await expect(phone.getByText(t('maps.tiles.saved'))).toBeVisible();
  await capture('map-location-denied');

  await phone.getButton(t('maps.emergency.title')).click();
  await capture('map-emergency-location-denied');
});

test('map of two parts whose tiles are not saved', async ({ phone, t, capture }) => {
  await phone.context.route(/\/tiles\/\d+\/\d+\/\d+$/, (route) => route.abort());
  await phone.signIn(DEMO_USERS.jonas);
  await openDemoOrder(phone, t, DEMO_ORDERS.windthrow, 'map');
  await expect(phone.getByText(t('maps.tiles.notSaved'))).toBeVisible();
  await capture('map-without-tiles');
});

test('order without boundary and documents', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.anna);
  await openDemoOrder(phone, t, DEMO_ORDERS.roadSafety, 'map');
  await capture('map-without-boundary');

  await phone.openTab(t('orders.tabs.documents'));
  await capture('documents-empty');
});

test('documents and their viewers', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.jonas);
  await openDemoOrder(phone, t, DEMO_ORDERS.thinning, 'documents');
  await expect(
    phone.getByText(t('documents.savedSummary', { savedCount: 4, totalCount: 4 })),
  ).toBeVisible();
  await capture('documents');

  await phone.getByText('Hiebsplan Abt. 12.pdf').click();
  await expect(phone.page.frameLocator('iframe').locator('canvas').first()).toBeVisible();
  await capture('document-pdf');

  for (const [fileName, sceneName] of [
    ['Rückegassen.png', 'document-image'],
    ['Polterliste.xlsx', 'document-other'],
  ]) {
    await phone.getButton(t('common.back')).click();
    await phone.getByText(fileName).click();
    await capture(sceneName);
  }
});

test('documents that are not on the phone', async ({ phone, t, capture, erp }) => {
  const { records } = await erp.get('/erp/orders');
  const order = records.find(({ title }) => title === DEMO_ORDERS.windthrow.fields.title);
  async function uploadDocument(name, sizeBytes) {
    return erp.post(
      `/erp/orders/${order.id}/documents`,
      createFileForm(name, new Uint8Array(sizeBytes)),
    );
  }
  await uploadDocument('Luftbild Rabenstein nach dem Sturm, Befliegung Nordhang.tif', 53_000_000);
  await uploadDocument('Beschädigt.pdf', 2000);
  const failing = await uploadDocument('Abfuhrwege.pdf', 400_000);
  const stalled = await uploadDocument('Wegebau.pdf', 3_000_000);
  await phone.context.route(`**${failing.url}`, (route) => route.abort());
  await phone.context.route(`**${stalled.url}`, () => {});

  await phone.signIn(DEMO_USERS.jonas);
  await openDemoOrder(phone, t, DEMO_ORDERS.windthrow, 'documents');
  await expect(phone.getByText(t('documents.status.failed'))).toBeVisible();
  await capture('documents-states');

  for (const [fileName, sceneName] of [
    ['Wegebau.pdf', 'document-downloading'],
    ['Abfuhrwege.pdf', 'document-failed'],
    ['Beschädigt.pdf', 'document-unreadable'],
  ]) {
    await phone.getByText(fileName).click();
    await expect(phone.page.getByLabel(t('common.loading'))).toBeHidden();
    await capture(sceneName);
    await phone.getButton(t('common.back')).click();
  }

  await phone.goOffline();
  await phone.getByText(t('documents.status.onlineOnly')).click();
  await capture('document-online-only');
});
