import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/testing/adapters/stubServer';
import { buildOrder } from '@/dev/testing/factories/orders';
import { pressButton } from '@/dev/testing/interactions';
import { createTestPhone } from '@/dev/testing/phone';
import { renderApp } from '@/dev/testing/renderApp';

// 06:30 on Monday in the company's time zone, and still Sunday on the test device.
beforeEach(() =>
  jest.useFakeTimers({ now: new Date('2027-01-11T05:30:00Z'), advanceTimers: true }),
);
afterEach(() => jest.useRealTimers());

async function renderDashboard(orders = []) {
  const phone = createTestPhone({ orders });
  await phone.signIn();
  await renderApp(phone);
  return phone;
}

function buildDueOrders(orderCount) {
  return Array.from({ length: orderCount }, (_, index) =>
    buildOrder({ id: `order-${index}`, title: `Stand ${index}`, dueDate: '2027-01-11' }),
  );
}

it("shows the date, week and greeting in the company's time zone", async () => {
  await renderDashboard();

  expect(screen.getByText('Monday, 11 January · Week 2')).toBeOnTheScreen();
  expect(screen.getByText('Good morning, Jonas')).toBeOnTheScreen();
});

it('lists only the orders that are due or active today', async () => {
  await renderDashboard([
    buildOrder({ id: 'due', title: 'Stand due', dueDate: '2027-01-11' }),
    buildOrder({ id: 'active', title: 'Stand active', status: 'in_progress' }),
    buildOrder({ id: 'later', title: 'Stand later' }),
  ]);

  expect(screen.getAllByText(/^Stand/).map((title) => title.props.children)).toEqual([
    'Stand due',
    'Stand active',
  ]);
});

it('lists five orders and counts the rest', async () => {
  await renderDashboard(buildDueOrders(7));

  expect(screen.getAllByText(/^Stand/)).toHaveLength(5);
  expect(screen.getByRole('button', { name: '2 more orders today' })).toBeOnTheScreen();
});

it('opens the order list from "All orders"', async () => {
  await renderDashboard();

  await pressButton('All orders');

  expect(screen.getByRole('heading', { name: 'Orders' })).toBeOnTheScreen();
});

it('says that nothing is due when no order is', async () => {
  await renderDashboard([buildOrder({ dueDate: '2027-01-12' })]);

  expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
});

it('shows the cached orders after 72 hours offline', async () => {
  const phone = createTestPhone({ orders: buildDueOrders(1) });
  await phone.signIn();
  phone.goOffline();
  jest.setSystemTime(new Date('2027-01-14T05:30:00Z'));
  await phone.restart();

  await renderApp(phone);

  expect(screen.getByText('Stand 0')).toBeOnTheScreen();
});

it('renders without a request with 2,000 cached orders', async () => {
  const doneOrders = Array.from({ length: 1800 }, (_, index) =>
    buildOrder({ id: `done-${index}`, status: 'done' }),
  );
  const phone = createTestPhone({ orders: [...buildDueOrders(200), ...doneOrders] });
  await phone.signIn();
  await phone.restart();
  await phone.getUser().sync.run();
  phone.server.requests.length = 0;

  await renderApp(phone);

  expect(screen.getByRole('button', { name: '195 more orders today' })).toBeOnTheScreen();
  expect(phone.server.requests).toEqual([]);
});

it('offers Retry when the orders have never loaded', async () => {
  const phone = createTestPhone();
  phone.server.on('GET /orders', () => createErrorResponse(503, 'service_unavailable'));
  await phone.signIn();

  await renderApp(phone);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('explains the missing orders when offline before the first load', async () => {
  const phone = createTestPhone();
  phone.server.on('GET /orders', () => createErrorResponse(503, 'service_unavailable'));
  await phone.signIn();
  phone.goOffline();

  await renderApp(phone);

  expect(await screen.findByText(/not on your phone yet/)).toBeOnTheScreen();
});
