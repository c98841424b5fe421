import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/testing/adapters/stubServer';
import { buildColleague, buildUser } from '@/dev/testing/factories/accounts';
import { buildOrder, buildOrderFields } from '@/dev/testing/factories/orders';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { createTestPhone } from '@/dev/testing/phone';
import { getOutboxItems, renderOrderDetail, renderOrderList } from '@/dev/testing/renderOrder';
import { cacheOrder } from '@/services/queries/orderList';

function createLeadPhone(orders = []) {
  return createTestPhone({ user: buildUser({ role: 'lead' }), orders });
}

async function openNewOrder() {
  const phone = createLeadPhone();
  await renderOrderList(phone);
  await pressButton('New order');
  return phone;
}

async function openEditOrder(phone) {
  await renderOrderDetail(phone);
  await pressButton('Edit order');
}

test('a new order has its creator in the crew and null for empty fields', async () => {
  const phone = await openNewOrder();
  await fillField('Title', ' Windthrow salvage ');
  await fillField('Client', 'Town of Marburg');

  await pressButton('Save order');

  expect(getOutboxItems(phone)[0].payload.fields).toMatchObject({
    title: 'Windthrow salvage',
    assigneeIds: ['user-jonas'],
    species: null,
    plannedVolumeM3: null,
  });
});

test('Back from a saved new order leads to the list, not to the form', async () => {
  await openNewOrder();
  await fillField('Title', 'Windthrow salvage');
  await fillField('Client', 'Town of Marburg');
  await pressButton('Save order');

  await pressButton('Back');

  expect(screen.getByLabelText('Search number or title')).toBeOnTheScreen();
});

test('title and client are required', async () => {
  const phone = await openNewOrder();

  await pressButton('Save order');

  expect(screen.getAllByText('Please fill this in')).toHaveLength(2);
  expect(getOutboxItems(phone)).toEqual([]);
});

test('a species suggestion fills the field', async () => {
  await openNewOrder();
  await fillField('Tree species', 'doug');

  await pressButton('Douglas fir');

  expect(screen.getByLabelText('Tree species')).toHaveDisplayValue('Douglas fir');
});

test('an edit queues only the changed fields', async () => {
  const phone = createLeadPhone([buildOrder({ plannedAreaHa: 1.125, rev: '4' })]);
  await openEditOrder(phone);
  await fillField('Planned volume', '420,5');

  await pressButton('Save order');

  const [{ payload }] = getOutboxItems(phone);
  expect([payload.rev, payload.changes]).toEqual(['4', { plannedVolumeM3: 420.5 }]);
});

test.each([
  ['client', '1'],
  ['title', '2'],
])('after the office changed the %s meanwhile, a client edit has rev %s', async (name, rev) => {
  const phone = createLeadPhone([buildOrder()]);
  await openEditOrder(phone);
  await fillField('Client', 'Town of Marburg');
  await act(() => cacheOrder(phone.getUser(), buildOrder({ [name]: 'By the office', rev: '2' })));
  await screen.findAllByText('By the office', { includeHiddenElements: true });

  await pressButton('Save order');

  expect(getOutboxItems(phone)[0].payload.rev).toBe(rev);
});

test('removing a colleague and adding them again is no change', async () => {
  const phone = createLeadPhone([buildOrder({ assigneeIds: ['user-anna', 'user-jonas'] })]);
  phone.server.on('GET /colleagues', () => [buildColleague()]);
  await openEditOrder(phone);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Anna Keller', checked: true }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Anna Keller', checked: false }));

  await pressButton('Save order');

  expect(getOutboxItems(phone)).toEqual([]);
});

test('saving an unchanged order queues nothing', async () => {
  const phone = createLeadPhone([buildOrder()]);
  await openEditOrder(phone);

  await pressButton('Save order');

  expect(getOutboxItems(phone)).toEqual([]);
});

test('editing an order whose creation was refused repairs that item', async () => {
  const phone = createLeadPhone();
  phone.server.on('POST /orders', () => createErrorResponse(422, 'validation_failed'));
  const { outbox, sync } = await phone.signIn();
  await outbox.enqueue('order.create', { orderId: 'order-1', fields: buildOrderFields() });
  await sync.run();
  await openEditOrder(phone);
  await fillField('Client', 'Town of Marburg');

  await pressButton('Save order');

  expect(getOutboxItems(phone)).toMatchObject([
    { kind: 'order.create', state: 'waiting', payload: { fields: { client: 'Town of Marburg' } } },
  ]);
});
