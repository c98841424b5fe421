import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildOrder } from '@/dev/testing/factories/orders';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { createTestPhone } from '@/dev/testing/phone';
import { renderOrderList } from '@/dev/testing/renderOrder';
import { addDays, getLocalDate } from '@/domain/calendar';

const orders = [
  buildOrder(),
  buildOrder({ id: 'order-2', number: '2026-231', title: 'Beech felling', status: 'paused' }),
];

const queryTitles = () =>
  screen.queryAllByText(/^(Spruce thinning|Beech felling)$/).map((text) => text.props.children);

test('without orders the list says so', async () => {
  await renderOrderList(createTestPhone());

  expect(screen.getByText('No orders assigned')).toBeOnTheScreen();
});

test('a row shows number, title, location, due date, status and percentage', async () => {
  const dueDate = addDays(getLocalDate(Date.now(), 'Europe/Berlin'), -2);

  await renderOrderList(createTestPhone({ orders: [buildOrder({ dueDate, progressPct: 62 })] }));

  expect(screen.getByRole('button', { name: /2027-014/ })).toHaveTextContent(
    /2027-014.*Open.*Spruce thinning.*Eichberg, Comp. 12.*2 days overdue.*62 %/,
  );
});

test('a status filter lists only the orders with that status', async () => {
  await renderOrderList(createTestPhone({ orders }));

  fireEvent.press(screen.getByRole('radio', { name: 'Paused · 1' }));

  expect(queryTitles()).toEqual(['Beech felling']);
});

test('a search lists only the matching orders', async () => {
  await renderOrderList(createTestPhone({ orders }));

  await fillField('Search number or title', '014');

  expect(queryTitles()).toEqual(['Spruce thinning']);
});

test('a search without a match offers to show all orders', async () => {
  await renderOrderList(createTestPhone({ orders }));
  await fillField('Search number or title', 'Larch');

  await pressButton('Show all orders');

  expect(queryTitles()).toHaveLength(2);
});

test('a layout event that arrives after its row was filtered out is ignored', async () => {
  await renderOrderList(createTestPhone({ orders }));
  const handlers = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.style?.position === 'absolute',
  ).flatMap(({ props }) => props.onLayout ?? []);
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 60 } } };

  await fillField('Search number or title', '014');

  expect(handlers.length).toBeGreaterThanOrEqual(orders.length);
  expect(() => act(() => handlers.forEach((handler) => handler(event)))).not.toThrow();
});
