import sharp from 'sharp';

import { expect, test } from './support';
import { addProgress, openOrder, openOrderTab, takePhotos } from './support/orders';

async function openAssignedOrder(office, phone) {
  const worker = await office.createUser();
  const order = await office.createOrder({ assignees: [worker], plannedVolumeM3: 200 });
  await phone.signIn(worker);
  await openOrder(phone);
  return { worker, order };
}

async function downloadPhoto({ apiUrl, erpKey }, url) {
  const response = await fetch(apiUrl + url, { headers: { Authorization: `Bearer ${erpKey}` } });
  return sharp(await response.arrayBuffer()).metadata();
}

test('offline progress with a photo is pending, then syncs', async ({ office, phone }) => {
  const { order } = await openAssignedOrder(office, phone);
  await phone.goOffline();
  await addProgress(phone, { photoCount: 1 });
  await expect(phone.getByText('Pending', { exact: true })).toBeVisible();

  await phone.goOnline();

  await phone.waitUntilSynced();
  await expect(phone.getByText('Pending', { exact: true })).toHaveCount(0);
  expect(await office.listProgress(order.id)).toMatchObject([
    { note: 'Skid trail 3 finished', photoUrls: [expect.any(String)] },
  ]);
});

test('the second half of a double tap on Save does not stop the timer', async ({
  office,
  phone,
}) => {
  await openAssignedOrder(office, phone);
  await phone.goOffline();
  await phone.getButton('Start timer').click();
  const { x, y } = await phone.getButton('Stop timer').boundingBox();
  await phone.getButton('Add progress').click();
  await phone.getField('Note').fill('Log pile');
  // With the clock paused, the second tap follows the first at once on any machine.
  await phone.context.clock.pauseAt(Date.now() + 60_000);
  await phone.getButton('Save progress').click();
  await phone.page.getByRole('tab', { name: 'Progress', selected: true }).waitFor();

  await phone.page.mouse.click(x + 20, y + 20);

  await phone.context.clock.resume();
  await expect(phone.getByText('Offline · 2')).toBeVisible();
  await expect(phone.getButton('Stop timer')).toBeVisible();
});

test('queued photos survive a restart', async ({ office, phone, environment }) => {
  const { order } = await openAssignedOrder(office, phone);
  await phone.goOffline();
  await addProgress(phone, { photoCount: 2 });

  await phone.restart();
  await expect(phone.getByText('Offline · 1')).toBeVisible();
  await phone.goOnline();
  await phone.waitUntilSynced();

  const [entry] = await office.listProgress(order.id);
  const photos = await Promise.all(entry.photoUrls.map((url) => downloadPhoto(environment, url)));
  expect(photos).toMatchObject([{ format: 'jpeg' }, { format: 'jpeg' }]);
});

test('the form keeps its note and photo when the app is killed', async ({ office, phone }) => {
  await openAssignedOrder(office, phone);
  await phone.getButton('Add progress').click();
  await phone.getField('Note').fill('Half written');
  await takePhotos(phone, 1);

  await phone.restart();
  await openOrder(phone);
  await phone.getButton('Add progress').click();

  await expect(phone.getField('Note')).toHaveValue('Half written');
  await expect(phone.getButton('Photo 1 of 1').locator('img')).toBeVisible();
});

test('a rotated 4000x3000 photo arrives upright at 1200x1600 without EXIF data', async ({
  office,
  phone,
  environment,
}) => {
  const buffer = await sharp({
    create: { width: 4000, height: 3000, channels: 3, background: 'green' },
  })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '50/1 50/1 3/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { order } = await openAssignedOrder(office, phone);
  await phone.getButton('Add progress').click();
  await phone.getField('Note').fill('Log pile');

  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton('Library').click();
  await (await fileChooser).setFiles({ name: 'rotated.jpg', mimeType: 'image/jpeg', buffer });
  await phone.getButton('Photo 1 of 1').waitFor();
  await phone.getButton('Save progress').click();

  await expect.poll(() => office.listProgress(order.id)).toHaveLength(1);
  const [entry] = await office.listProgress(order.id);
  const { width, height, exif } = await downloadPhoto(environment, entry.photoUrls[0]);
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
});

test("a colleague's photo that was shown once is available offline", async ({
  office,
  phone,
  openPhone,
}) => {
  const { worker, order } = await openAssignedOrder(office, phone);
  const colleague = await office.createUser({ displayName: 'Marek Wolski' });
  await office.updateOrder(order, { assignees: [worker, colleague] });
  const colleaguePhone = await openPhone();
  await colleaguePhone.signIn(colleague);
  await openOrder(colleaguePhone);
  await addProgress(colleaguePhone, { photoCount: 1 });
  await openOrderTab(phone, 'Progress');
  await phone.getButton('Photo 1 of 1').locator('img').waitFor();

  await phone.goOffline();
  await phone.restart();
  await openOrder(phone);
  await openOrderTab(phone, 'Progress');
  await phone.getButton('Photo 1 of 1').click();

  await expect(phone.page.getByRole('img', { name: 'Photo 1 of 1' }).first()).toBeVisible();
});

test('a voided entry stays visible and leaves the total', async ({ office, phone }) => {
  const { order } = await openAssignedOrder(office, phone);
  await addProgress(phone, { volume: '50' });
  await expect.poll(() => office.getOrder(order.id)).toMatchObject({ progressPct: 25 });

  await phone.getButton('Void entry').click();
  await phone.getButton('Wrong quantity').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Void entry' }).click();

  await expect(phone.getByText('Voided · Wrong quantity')).toBeVisible();
  await expect.poll(() => office.getOrder(order.id)).toMatchObject({ progressPct: 0 });
});

test('progress written offline is accepted after the author was unassigned', async ({
  office,
  phone,
}) => {
  const { order } = await openAssignedOrder(office, phone);
  await phone.goOffline();
  await addProgress(phone, { photoCount: 1 });
  await office.updateOrder(order, { assignees: [await office.createUser()] });

  await phone.goOnline();

  await expect(phone.getByText('Order no longer available')).toBeVisible();
  expect(await office.listProgress(order.id)).toHaveLength(1);
});
