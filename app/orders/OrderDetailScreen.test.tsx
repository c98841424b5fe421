import { screen } from '@testing-library/react-native';

import { buildColleague, buildUser } from '@/dev/testing/factories/accounts';
import { buildOrder } from '@/dev/testing/factories/orders';
import { pressButton } from '@/dev/testing/interactions';
import { createTestPhone } from '@/dev/testing/phone';
import { renderOrderDetail } from '@/dev/testing/renderOrder';

async function openOrder(fields, role = 'worker') {
  await renderOrderDetail(
    createTestPhone({ user: buildUser({ role }), orders: [buildOrder(fields)] }),
  );
}

const queryButton = (name) => screen.queryByRole('button', { name });

test.each([
  'Eichberg forest office',
  'Fell marked trees only.',
  'Norway spruce',
  'of 200 m³',
  '6.4 ha',
  'Fri, 15 Jan',
  'Jonas',
])('the overview shows %p', async (text) => {
  await openOrder();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('the overview omits a detail that is not set', async () => {
  await openOrder({ species: null });

  expect(screen.queryByText('Tree species')).toBeNull();
});

test('without a planned volume the overview still shows the volume done', async () => {
  await openOrder({ plannedVolumeM3: null, doneVolumeM3: 45.5 });

  expect(screen.getByText('45.5 m³')).toBeOnTheScreen();
});

test('a worker cannot reopen a done order', async () => {
  await openOrder({ status: 'done' });

  expect(queryButton('Change status')).toBeNull();
});

test('a lead can reopen a done order', async () => {
  await openOrder({ status: 'done' }, 'lead');

  expect(queryButton('Change status')).toBeOnTheScreen();
});

test('a worker cannot edit the order', async () => {
  await openOrder();

  expect(queryButton('Edit order')).toBeNull();
});

test('a computed percentage cannot be set', async () => {
  await openOrder({ plannedVolumeM3: 200 });

  expect(queryButton('Set progress')).toBeNull();
});

test('with plans of 0 the percentage can be set', async () => {
  await openOrder({ plannedVolumeM3: 0, plannedAreaHa: 0 });

  expect(queryButton('Set progress')).toBeOnTheScreen();
});

test('tapping a crew member offline explains that a new chat needs signal', async () => {
  const phone = createTestPhone({
    orders: [buildOrder({ assigneeIds: ['user-jonas', 'user-anna'] })],
  });
  phone.server.on('GET /colleagues', () => [buildColleague()]);
  await renderOrderDetail(phone);

  await pressButton('Message Anna Keller');

  expect(await screen.findByText(/signal/)).toBeOnTheScreen();
});
