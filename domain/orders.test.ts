import { countOrdersByStatus, isDueOrActiveToday, sortOrders } from './orders';

const TODAY = '2027-01-11';

test.each([
  ['in_progress', '2027-02-01', true],
  ['open', '2027-01-11', true],
  ['paused', '2027-01-09', true],
  ['open', '2027-01-12', false],
  ['paused', '2027-01-12', false],
  ['done', '2027-01-11', false],
])('a %s order due %s is due or active today: %p', (status, dueDate, expected) => {
  expect(isDueOrActiveToday({ status, dueDate }, TODAY)).toBe(expected);
});

test('unfinished orders sort by earliest due date, before done orders by latest', () => {
  const orders = [
    { title: 'done early', status: 'done', dueDate: '2026-11-01' },
    { title: 'due later', status: 'in_progress', dueDate: '2027-01-20' },
    { title: 'done late', status: 'done', dueDate: '2026-12-01' },
    { title: 'overdue', status: 'paused', dueDate: '2027-01-09' },
  ];

  const titles = sortOrders(orders).map((order) => order.title);

  expect(titles).toEqual(['overdue', 'due later', 'done late', 'done early']);
});

test('the counts include statuses without an order', () => {
  const counts = countOrdersByStatus([{ status: 'open' }, { status: 'open' }, { status: 'done' }]);

  expect(counts).toEqual({ open: 2, in_progress: 0, paused: 0, done: 1 });
});
