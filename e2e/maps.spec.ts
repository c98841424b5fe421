import { listTiles } from '@/domain/mapProjection';

import { expect, test } from './support';
import { writeMbtiles } from './support/generatedFiles';

const MEETING_POINT = { lat: 51, lng: 9 };
const BOUNDARY = {
  type: 'Polygon',
  coordinates: [
    [
      [9, 51],
      [9.005, 51],
      [9.005, 51.004],
      [9, 51.004],
      [9, 51],
    ],
  ],
};
const WITH_POSITION = {
  permissions: ['geolocation'],
  geolocation: { latitude: 51.002, longitude: 9.003, accuracy: 8 },
};

async function openMapTab(phone) {
  await phone.getByText('Spruce thinning').first().click();
  await phone.openTab('Map');
}

async function signInWithOrder(office, phone, colleagues = []) {
  const user = await office.createUser();
  const assignees = [user, ...colleagues];
  await office.createOrder({ assignees, boundary: BOUNDARY, meetingPoint: MEETING_POINT });
  await phone.signIn(user);
}

function getMapFeature(phone, name) {
  return phone.page.getByRole('img', { name, exact: true });
}

test('with location denied, the boundary shows without a position and nothing blocks the map', async ({
  office,
  phone,
}) => {
  await signInWithOrder(office, phone);

  await openMapTab(phone);

  await expect(phone.getByText('Location access is off')).toBeVisible();
  await expect(getMapFeature(phone, 'Order boundary').locator('path')).toBeInViewport({ ratio: 1 });
  await expect(getMapFeature(phone, 'Your position')).toHaveCount(0);
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
  await phone.page
    .getByRole('button', { name: 'Navigate to meeting point' })
    .click({ trial: true });
});

test('with location granted, the position and the way to the meeting point show', async ({
  office,
  openPhone,
}) => {
  const phone = await openPhone(WITH_POSITION);
  await signInWithOrder(office, phone);

  await openMapTab(phone);

  await expect(getMapFeature(phone, 'Your position')).toBeInViewport();
  await expect(phone.getByText('310 m south-west')).toBeVisible();
});

test('the zoom button doubles the size of the boundary', async ({ office, phone }) => {
  await signInWithOrder(office, phone);
  await openMapTab(phone);
  const path = getMapFeature(phone, 'Order boundary').locator('path');
  const getWidth = () => path.evaluate((element) => element.getBBox().width);
  await expect(phone.getByText('Location access is off')).toBeVisible();
  const initialWidth = await getWidth();

  await phone.page.getByRole('button', { name: 'Zoom in' }).click();

  await expect.poll(getWidth).toBeCloseTo(2 * initialWidth, 0);
});

test('dragging moves the map', async ({ office, phone }) => {
  await signInWithOrder(office, phone);
  await openMapTab(phone);
  await expect(phone.getByText('Location access is off')).toBeVisible();
  const getMarkerX = async () => (await getMapFeature(phone, 'Meeting point').boundingBox()).x;
  const initialX = await getMarkerX();

  await phone.page.mouse.move(100, 350);
  await phone.page.mouse.down();
  await phone.page.mouse.move(250, 350, { steps: 15 });
  await phone.page.mouse.up();

  await expect.poll(getMarkerX).toBeGreaterThan(initialX + 100);
});

test('imported tiles show offline after a restart', async ({ office, phone, runCli }) => {
  const bounds = { west: 8.99, south: 50.99, east: 9.015, north: 51.01 };
  const tilesPath = test.info().outputPath('district.mbtiles');
  await writeMbtiles(
    tilesPath,
    '© Forest survey',
    [14, 15, 16].flatMap((z) => listTiles(bounds, z)),
  );
  expect(await runCli('import', 'tiles', tilesPath)).toMatchObject({ exitCode: 0 });
  await signInWithOrder(office, phone);
  await openMapTab(phone);
  await expect(phone.getByText('Map saved')).toBeVisible();

  await phone.goOffline();
  await phone.restart();
  await openMapTab(phone);

  const tile = phone.page.getByTestId('saved-tile').first().locator('img');
  await expect(tile).toHaveJSProperty('naturalWidth', 256);
  await expect(phone.getByText('© Forest survey')).toBeVisible();
});

test('the emergency sheet is complete offline, even if the map was never opened', async ({
  office,
  openPhone,
}) => {
  await office.put('/erp/rescue-points', [
    { number: 'MR-4', description: 'Quarry', lat: 51.2, lng: 9 },
    { number: 'MR-3', description: 'Sports ground', lat: 51.002, lng: 9.05 },
    { number: 'MR-2', description: 'Barrier', lat: 50.991, lng: 9.003 },
    { number: 'MR-1', description: 'Car park', lat: 51.007, lng: 9.003 },
  ]);
  const phone = await openPhone(WITH_POSITION);
  const colleague = await office.createUser({ displayName: 'Anna Keller', phone: '0171 123456' });
  const mapResponse = phone.page.waitForResponse(/\/map$/);
  await signInWithOrder(office, phone, [colleague]);
  await mapResponse;

  await phone.goOffline();
  await openMapTab(phone);
  await phone.page.getByRole('button', { name: 'Emergency' }).click();

  const sheet = phone.page.getByRole('dialog', { name: 'Emergency' });
  await expect(sheet).toContainText(/51\.00200° N.*9\.00300° E/);
  await expect(sheet).toContainText(/MR-1.*560 m north.*MR-2.*1\.2 km south.*MR-3.*3\.3 km east/);
  await expect(sheet).not.toContainText('MR-4');
  await expect(sheet.getByRole('button', { name: 'Call 112' })).toBeVisible();
  await expect(sheet.getByRole('button', { name: 'Call Anna Keller' })).toBeVisible();
});

test('a lead picks the meeting point of a new order on the map', async ({ office, phone }) => {
  const lead = await office.createUser({ role: 'lead' });
  await office.createOrder({ assignees: [lead], meetingPoint: MEETING_POINT });
  await phone.signIn(lead);
  await phone.openTab('Orders');
  await phone.page.getByRole('button', { name: 'New order' }).click();

  await phone.page.getByRole('button', { name: 'Pick on map' }).click();
  await phone.page.getByRole('region', { name: 'Map' }).tap();
  await phone.page.getByRole('button', { name: 'Use this point' }).click();

  await expect(phone.page.getByRole('button', { name: 'Remove meeting point' })).toBeVisible();
  await expect(phone.getByText(/^(51\.0000|50\.9999)\d, (9\.0000|8\.9999)\d$/)).toBeVisible();
});
