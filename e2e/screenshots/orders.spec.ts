import { pickOption } from '../support/actionSheet';
import { getButton, getField, openOrder, openOrderTab } from '../support/orders';
import { DEMO_ORDERS, DEMO_POSITION, DEMO_USERS, expect, test } from '../support/screenshots';

const { thinning, tending, roadSafety, marking, windthrow } = DEMO_ORDERS;

async function scrollToEnd({ page }) {
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, 5000);
}

test('order list', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.anna);
  await phone.openTab(t('common.tabs.orders'));
  await capture('orders-list');
  await getField(phone, t('orders.search')).fill('Lärchenanbau');
  await capture('orders-no-match');
});

test('empty order list', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.emil);
  await phone.openTab(t('common.tabs.orders'));
  await capture('orders-empty');
});

test('order overview', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.anna);
  await openOrder(phone, thinning.fields.title);
  await capture('order-overview');
  await getButton(phone, t('orders.changeStatus')).click();
  await capture('order-status-picker');
  await pickOption(phone.page, t('common.cancel'));

  for (const [name, order] of Object.entries({
    long: tending,
    done: marking,
    manual: roadSafety,
  })) {
    await getButton(phone, t('common.back')).click();
    // In a browser, FlashList throws if rows are removed before it has measured them again.
    await phone.page.waitForTimeout(300);
    await getField(phone, t('orders.search')).fill(order.fields.title);
    await openOrder(phone, order.fields.title);
    await capture(`order-overview-${name}`);
  }
  await getButton(phone, t('orders.setProgress')).click();
  await capture('order-percentage');
  await getButton(phone, t('common.close')).click();
  await openOrderTab(phone, t('orders.tabs.progress'));
  await capture('progress-empty');
});

test('order conflict', async ({ phone, t, capture, erp }) => {
  await phone.signIn(DEMO_USERS.anna);
  await openOrder(phone, windthrow.fields.title);
  await phone.goOffline();
  await getButton(phone, t('orders.changeStatus')).click();
  await pickOption(phone.page, t('orders.start'));
  await capture('order-pending');
  const number = await phone.page.getByRole('heading').first().textContent();
  await erp.put('/erp/orders', [{ number, plannedVolumeM3: 240 }]);
  await phone.goOnline();
  await expect(phone.getByText(t('orders.conflictTitle'))).toBeVisible();
  await capture('order-conflict');
});

test('order form', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.anna);
  await phone.openTab(t('common.tabs.orders'));
  await getButton(phone, t('orders.newOrder')).click();
  await capture('order-new');
  await getField(phone, t('orders.fields.plannedVolumeM3')).fill('1.250');
  await getButton(phone, t('orders.saveOrder')).click();
  await capture('order-new-errors');
  await scrollToEnd(phone);
  await capture('order-new-end');
});

test('progress timeline', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.jonas);
  await openOrder(phone, thinning.fields.title);
  await openOrderTab(phone, t('orders.tabs.progress'));
  await capture('progress-timeline');
  await getButton(phone, t('photos.position', { number: 1, total: 3 })).click();
  await capture('photo-viewer');
  await getButton(phone, t('photos.zoomIn')).click();
  await capture('photo-viewer-zoomed');
  await getButton(phone, t('common.close')).click();
  await getButton(phone, t('progress.void')).first().click();
  await capture('progress-void');
  await getButton(phone, t('common.close')).click();
  await scrollToEnd(phone);
  await capture('progress-timeline-end');
});

test('progress form', async ({ phone, t, capture }) => {
  await phone.context.grantPermissions(['geolocation']);
  await phone.context.setGeolocation(DEMO_POSITION);
  await phone.signIn(DEMO_USERS.jonas);
  await openOrder(phone, thinning.fields.title);
  await getButton(phone, t('progress.add')).click();
  await getButton(phone, t('progress.notePresets.piled')).click();
  await getField(phone, t('progress.volume')).fill('45,5');
  await capture('progress-add');

  await getButton(phone, t('photos.camera')).click();
  for (const count of [1, 2]) {
    await getButton(phone, t('photos.capture')).click();
    await expect(phone.page.getByText(t('photos.capturedCount', { count }))).toBeVisible();
  }
  await capture('camera');
  await getButton(phone, t('common.done')).click();
  await scrollToEnd(phone);
  await capture('progress-add-photos');

  await phone.goOffline();
  await getButton(phone, t('progress.save')).click();
  await capture('progress-pending');

  await phone.context.route('**/media', (route) =>
    route.fulfill({
      status: 422,
      headers: {
        'waldtakt-api': '1',
        'access-control-allow-origin': '*',
        'access-control-expose-headers': '*',
      },
      json: { code: 'invalid_image', detail: '' },
    }),
  );
  await phone.goOnline();
  await expect(phone.getByText(t('errors.invalid_image'))).toBeVisible();
  await capture('progress-failed');
});
