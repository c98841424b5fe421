import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/testing/adapters/stubServer';
import {
  buildOrder,
  buildProgressEntry,
  buildProgressPayload,
} from '@/dev/testing/factories/orders';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { createTestPhone } from '@/dev/testing/phone';
import { getOutboxItems, pressTab, renderOrderDetail } from '@/dev/testing/renderOrder';

function createPhone(entries = [], order = buildOrder()) {
  const phone = createTestPhone({ orders: [order] });
  phone.server.on('GET /orders/*/progress', () => entries);
  return phone;
}

async function openTimeline(phone) {
  await renderOrderDetail(phone);
  await pressTab('Progress');
}

async function createPhoneWithFailedEntry(status, code) {
  const phone = createPhone();
  phone.server.on('POST /progress', () => createErrorResponse(status, code));
  const { outbox, sync } = await phone.signIn();
  await outbox.enqueue('progress.create', buildProgressPayload());
  await sync.run();
  return phone;
}

test('the timeline of an unfinished order is available offline without being opened before', async () => {
  await openTimeline(createPhone([buildProgressEntry()]));

  expect(await screen.findByText('Lower slope felled.')).toBeOnTheScreen();
});

test('offline, a timeline that was never loaded does not claim to be empty', async () => {
  await openTimeline(createPhone([buildProgressEntry()], buildOrder({ status: 'done' })));

  expect(await screen.findByText('No signal')).toBeOnTheScreen();
});

test("a colleague's entry cannot be voided", async () => {
  await openTimeline(createPhone([buildProgressEntry({ userId: 'user-marek' })]));
  await screen.findByText('Lower slope felled.');

  expect(screen.queryByRole('button', { name: 'Void entry' })).toBeNull();
});

test('voiding needs a reason', async () => {
  const phone = createPhone([buildProgressEntry()]);
  await openTimeline(phone);
  await pressButton('Void entry');
  await screen.findByLabelText('Reason');

  await pressButton('Void entry');

  expect(screen.getByText('Please fill this in')).toBeOnTheScreen();
  expect(getOutboxItems(phone)).toEqual([]);
});

test('an unconfirmed entry offers only Retry', async () => {
  await openTimeline(await createPhoneWithFailedEntry(503, 'service_unavailable'));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit or discard' })).toBeNull();
});

test('a refused entry is edited in place and keeps its id and time', async () => {
  const phone = await createPhoneWithFailedEntry(422, 'validation_failed');
  await openTimeline(phone);
  await pressButton('Edit or discard');
  await pressButton(/^Edit/);

  await fillField('Note', 'Corrected');
  await pressButton('Save progress');

  expect(getOutboxItems(phone)).toMatchObject([
    {
      state: 'waiting',
      payload: { entry: { ...buildProgressPayload().entry, note: 'Corrected' } },
    },
  ]);
});

test("an entry's location opens in the maps app", async () => {
  const phone = createPhone([buildProgressEntry({ location: { lat: 51, lng: 9, accuracyM: 8 } })]);
  await openTimeline(phone);

  await pressButton('Navigate to where this was recorded');

  expect(phone.adapters.linking.openUrl).toHaveBeenCalledWith('maps://?daddr=51.000000,9.000000');
});
