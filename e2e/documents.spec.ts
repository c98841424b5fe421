import { expect, test } from './support';
import { createPdf, createPng } from './support/generatedFiles';

const MEGABYTE = 1024 * 1024;

async function openDocumentsTab(phone) {
  await phone.getByText('Spruce thinning').first().click();
  await phone.openTab('Documents');
}

/** Signs in a worker whose order has one document, and opens its Documents tab. */
async function showDocument({ office, phone }, name, content) {
  const user = await office.createUser();
  const order = await office.createOrder({ assignees: [user] });
  await office.uploadDocument(order, name, content);
  await phone.signIn(user);
  await openDocumentsTab(phone);
  return order;
}

test('a PDF that was never opened can be read offline after a restart', async ({
  office,
  phone,
}) => {
  await showDocument(
    { office, phone },
    'Felling plan.pdf',
    createPdf(['Skid trails', 'Log piles']),
  );
  await expect(phone.getByText('Available offline', { exact: true })).toBeVisible();

  await phone.goOffline();
  await phone.restart();
  await openDocumentsTab(phone);
  await phone.getByText('Felling plan.pdf').click();

  await expect(phone.page.frameLocator('iframe').getByText('Skid trails')).toBeVisible();
  await expect(phone.getByText('Page 1 of 2')).toBeVisible();
});

test('an image opens offline', async ({ office, phone }) => {
  await showDocument({ office, phone }, 'Skid trails.png', await createPng());
  await expect(phone.getByText('Available offline', { exact: true })).toBeVisible();

  await phone.goOffline();
  await phone.getByText('Skid trails.png').click();

  await expect(phone.page.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 256);
});

test('another type is handed to another app under its name', async ({ office, phone }) => {
  await showDocument({ office, phone }, 'Polterliste Süd.csv', 'Polter;Fm\n1;12,5\n');
  await phone.getByText('Polterliste Süd.csv').click();

  const download = phone.page.waitForEvent('download');
  await phone.page.getByRole('button', { name: 'Open in another app' }).click();

  expect((await download).suggestedFilename()).toBe('Polterliste Süd.csv');
});

test('a document that the office adds appears and is saved without a tap', async ({
  office,
  phone,
}) => {
  const order = await showDocument({ office, phone }, 'Felling plan.pdf', createPdf(['Plan']));

  await office.uploadDocument(order, 'Hazards.pdf', createPdf(['Dead wood']));

  await expect(phone.getByText('2 of 2 available offline')).toBeVisible();
});

test('a document over 50 MB opens online, and not offline afterwards', async ({
  office,
  phone,
}) => {
  const content = createPdf([`Aerial survey) Tj ET ${' '.repeat(50 * MEGABYTE)} BT (`]);
  await showDocument({ office, phone }, 'Survey.pdf', content);
  await phone.getByText('Online only').click();
  await expect(phone.page.frameLocator('iframe').getByText('Aerial survey')).toBeVisible();
  await phone.page.getByRole('button', { name: 'Back' }).click();

  await phone.goOffline();
  await expect(phone.getByText('Offline', { exact: true })).toBeVisible();
  await phone.getByText('Online only').click();

  await expect(phone.getByText('Documents over 50 MB open only online.')).toBeVisible();
});

test('the documents of an order that is done leave the phone', async ({ office, phone }) => {
  const order = await showDocument({ office, phone }, 'Felling plan.pdf', createPdf(['Plan']));
  await expect(phone.getByText('1 of 1 available offline')).toBeVisible();

  await office.updateOrder(order, { status: 'done' });

  await expect(phone.getByText('0 of 1 available offline')).toBeVisible();
});
