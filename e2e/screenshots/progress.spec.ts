import { openOrderTab } from '../support/orders';
import { grantDemoPosition, openDemoOrder, scrollDown } from '../support/scenes';
import { DEMO_ORDERS, DEMO_USERS, expect, test } from '../support/screenshots';

const { thinning, roadSafety, marking } = DEMO_ORDERS;

test('progress timeline', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.jonas);
  await openDemoOrder(phone, t, thinning, 'progress');
  await capture('progress-timeline');
  await phone.getButton(t('photos.position', { number: 1, total: 3 })).click();
  await capture('photo-viewer');
  await phone.getButton(t('common.close')).click();
  await phone.page
    .getByRole('button', { name: t('progress.void') })
    .first()
    .click();
  await capture('progress-void');
  await phone.getButton(t('common.close')).click();
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await scrollDown(phone);
  await capture('progress-timeline-end');

  await phone.getButton(t('common.back')).click();
  await openDemoOrder(phone, t, roadSafety, 'progress');
  await capture('progress-empty');
});

// The app does not fetch the timeline and the documents of a done order ahead of need.
test('timeline, documents and photo that have never loaded', async ({ phone, t, capture }) => {
  async function captureTabs(state) {
    for (const tab of ['documents', 'progress']) {
      await openOrderTab(phone, t(`orders.tabs.${tab}`));
      await capture(`${tab}-${state}`);
    }
  }
  await phone.failRequests('**/media/*', 503, 'service_unavailable');
  await phone.signIn(DEMO_USERS.jonas);
  await openDemoOrder(phone, t, marking);
  const listUrl = /\/(progress|documents)$/;
  await phone.failRequests(listUrl, 503, 'service_unavailable');
  const releaseRequests = await phone.holdRequests(listUrl);
  await captureTabs('loading');

  releaseRequests();
  await expect(phone.getByText(t('common.loadFailed'))).toBeVisible();
  await captureTabs('error');

  await phone.goOffline();
  await captureTabs('never-loaded');
  await phone.getButton(t('progress.add')).click();
  await phone.getButton(t('progress.notePresets.felled')).click();
  await phone.getButton(t('progress.save')).click();
  await capture('progress-incomplete');

  await phone.getButton(t('common.back')).click();
  await openDemoOrder(phone, t, thinning, 'progress');
  await phone.getButton(t('photos.position', { number: 1, total: 3 })).click();
  await capture('photo-not-loaded');
});

test('progress form', async ({ phone, t, capture }) => {
  await grantDemoPosition(phone);
  await phone.signIn(DEMO_USERS.jonas);
  await openDemoOrder(phone, t, thinning);
  await phone.getButton(t('progress.add')).click();
  await phone.getButton(t('progress.notePresets.piled')).click();
  await phone.getField(t('progress.volume')).fill('45,5');
  await capture('progress-add');

  await phone.getButton(t('photos.camera')).click();
  for (const count of [1, 2]) {
    await phone.getButton(t('photos.capture')).click();
    await expect(phone.page.getByText(t('photos.capturedCount', { count }))).toBeVisible();
  }
  await capture('camera');
  await phone.getButton(t('common.done')).click();
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await scrollDown(phone);
  await capture('progress-add-photos');

  await phone.goOffline();
  await phone.getButton(t('progress.save')).click();
  await capture('progress-pending');

  await phone.failRequests('**/media', 422, 'invalid_image');
  await phone.goOnline();
  await expect(phone.getByText(t('errors.invalid_image'))).toBeVisible();
  await capture('progress-failed');
});

test('progress form with bad input and no permissions', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.jonas);
  await phone.page.evaluate(() => localStorage.setItem('isCameraDenied', 'true'));
  await openDemoOrder(phone, t, thinning);
  await phone.getButton(t('progress.add')).click();
  await phone.getField(t('progress.volume')).fill('455');
  await phone.getField(t('progress.area')).fill('1,2,3');
  await phone.getButton(t('progress.save')).click();
  await capture('progress-add-errors');
  await scrollDown(phone);
  await capture('progress-add-location-denied');

  await phone.getButton(t('photos.camera')).click();
  await capture('camera-denied');
});
