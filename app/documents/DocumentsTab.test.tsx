import { act, screen, userEvent } from '@testing-library/react-native';

import { buildDocument, MEGABYTE } from '@/dev/testing/factories/maps';
import { buildOrder } from '@/dev/testing/factories/orders';
import { pressButton } from '@/dev/testing/interactions';
import { createTestPhone } from '@/dev/testing/phone';
import { renderApp } from '@/dev/testing/renderApp';

const ORDER = buildOrder({ status: 'in_progress' });
const LARGE_DOCUMENT = buildDocument({ sizeBytes: 20 * MEGABYTE });

async function openDocumentsTab(documents) {
  const phone = createTestPhone({ orders: [ORDER] });
  phone.server.on('GET /orders/*/documents', () => documents);
  await (await phone.signIn()).offlineFiles.prefetch();
  await renderApp(phone);
  await userEvent.press(await screen.findByText(ORDER.title));
  await userEvent.press(screen.getByRole('tab', { name: 'Documents' }));
  return phone;
}

function openDocument() {
  return userEvent.press(screen.getByText('Felling plan.pdf'));
}

test('an order without documents shows the empty state', async () => {
  await openDocumentsTab([]);

  expect(screen.getByText('No documents')).toBeOnTheScreen();
});

test.each([
  [1, 'Available offline'],
  [20, 'Waits for Wi-Fi or a tap'],
  [51, 'Online only'],
])('on mobile data a document of %d MB shows "%s"', async (sizeMb, expected) => {
  await openDocumentsTab([buildDocument({ sizeBytes: sizeMb * MEGABYTE })]);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a document opened by a tap is available offline afterwards', async () => {
  await openDocumentsTab([LARGE_DOCUMENT]);

  await openDocument();
  await pressButton('Back');

  expect(await screen.findByText('Available offline')).toBeOnTheScreen();
});

test('a running download shows its progress', async () => {
  const phone = await openDocumentsTab([LARGE_DOCUMENT]);
  jest.spyOn(phone.adapters.files, 'download').mockImplementation((url, path, { onProgress }) => {
    onProgress(5 * MEGABYTE);
    return new Promise(() => {});
  });

  await openDocument();

  expect(await screen.findByText('25 % of 20 MB')).toBeOnTheScreen();
});

test('a failed download opens after Retry', async () => {
  const phone = await openDocumentsTab([LARGE_DOCUMENT]);
  jest.spyOn(phone.adapters.files, 'download').mockRejectedValueOnce(new Error('Connection reset'));
  await openDocument();

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

test('a document that is not saved opens by itself when the signal returns', async () => {
  const phone = await openDocumentsTab([LARGE_DOCUMENT]);
  act(() => phone.goOffline());
  await openDocument();
  await screen.findByText('No signal');

  await act(async () => phone.goOnline());

  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

test('a PDF with a password can be handed to another app', async () => {
  const phone = await openDocumentsTab([buildDocument()]);
  await openDocument();
  const [{ onEvent, uri }] = phone.adapters.PdfView.mock.lastCall;
  act(() => onEvent({ type: 'error', reason: 'password' }));

  await userEvent.press(screen.getByText('Open in another app'));

  expect(phone.adapters.sharing.shareFile).toHaveBeenCalledWith(uri, {
    name: 'Felling plan.pdf',
    mimeType: 'application/pdf',
  });
});
