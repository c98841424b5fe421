import { buildUser } from '@/dev/testing/factories/accounts';
import {
  buildOrder,
  buildOrderFields,
  buildOutboxItem,
  buildProgressEntry,
  buildProgressPayload,
} from '@/dev/testing/factories/orders';

import { applyPendingWork } from './pendingOrders';

const creation = buildOutboxItem('order.create', {
  orderId: 'order-1',
  fields: buildOrderFields(),
});

function buildWork(overrides) {
  return {
    author: buildUser(),
    orderItems: [],
    progressItems: [],
    progressByOrderId: { 'order-1': [] },
    orderIdsWithTime: new Set(),
    ...overrides,
  };
}

function buildUpdate(changes, state) {
  return buildOutboxItem('order.update', { orderId: 'order-1', rev: '1', changes }, state);
}

function buildProgressItem(fields) {
  return buildOutboxItem('progress.create', buildProgressPayload(fields));
}

describe('order items', () => {
  test('a queued creation is an open field order without a number', () => {
    const orders = applyPendingWork([], buildWork({ orderItems: [creation] }));

    expect(orders).toMatchObject([
      { id: 'order-1', number: '', status: 'open', source: 'field', syncState: 'local' },
    ]);
  });

  test('a creation that the server stored without confirming it appears once', () => {
    const storedOrder = buildOrder({ number: 'F-2027-0001' });

    const orders = applyPendingWork([storedOrder], buildWork({ orderItems: [creation] }));

    expect(orders).toEqual([storedOrder]);
  });

  test('edits apply in queue order', () => {
    const orderItems = [buildUpdate({ status: 'in_progress' }), buildUpdate({ status: 'paused' })];

    const [order] = applyPendingWork([buildOrder()], buildWork({ orderItems }));

    expect(order.status).toBe('paused');
  });

  test('a changed plan recomputes the percentage', () => {
    const orderItems = [buildUpdate({ plannedVolumeM3: 100 })];
    const cachedOrder = buildOrder({ doneVolumeM3: 50, progressPct: 25 });

    const [order] = applyPendingWork([cachedOrder], buildWork({ orderItems }));

    expect(order.progressPct).toBe(50);
  });

  test('a waiting edit does not hide that an earlier one failed', () => {
    const orderItems = [buildUpdate({ title: 'A' }, 'refused'), buildUpdate({ title: 'B' })];

    const [order] = applyPendingWork([buildOrder()], buildWork({ orderItems }));

    expect(order.syncState).toBe('failed');
  });

  test('an edit of an order that left the list does not bring it back', () => {
    expect(applyPendingWork([], buildWork({ orderItems: [buildUpdate({})] }))).toEqual([]);
  });
});

describe('progress items', () => {
  test('queued progress adds to the total and starts an open order', () => {
    const progressItems = [buildProgressItem({ volumeM3: 25 })];

    const [order] = applyPendingWork([buildOrder()], buildWork({ progressItems }));

    expect(order).toMatchObject({ doneVolumeM3: 25, progressPct: 13, status: 'in_progress' });
  });

  test('queued progress does not reopen a done order', () => {
    const work = buildWork({ progressItems: [buildProgressItem()] });

    const [order] = applyPendingWork([buildOrder({ status: 'done' })], work);

    expect(order.status).toBe('done');
  });

  test('progress that the server stored without confirming it counts once', () => {
    const work = buildWork({
      progressItems: [buildProgressItem({ volumeM3: 25 })],
      progressByOrderId: { 'order-1': [buildProgressEntry({ volumeM3: 25 })] },
    });

    const [order] = applyPendingWork([buildOrder({ doneVolumeM3: 25 })], work);

    expect(order.doneVolumeM3).toBe(25);
  });

  test("without a cached timeline, queued progress adds to the server's total", () => {
    const progressItems = [buildProgressItem({ volumeM3: 25 })];
    const work = buildWork({ progressItems, progressByOrderId: {} });

    const [order] = applyPendingWork([buildOrder({ doneVolumeM3: 75 })], work);

    expect(order.doneVolumeM3).toBe(100);
  });

  test('a queued void removes the entry from the total', () => {
    const payload = { orderId: 'order-1', entryId: 'progress-1', reason: 'Typo' };
    const work = buildWork({
      progressItems: [buildOutboxItem('progress.void', payload)],
      progressByOrderId: { 'order-1': [buildProgressEntry({ volumeM3: 25 })] },
    });

    const [order] = applyPendingWork([buildOrder({ doneVolumeM3: 25, progressPct: 13 })], work);

    expect(order).toMatchObject({ doneVolumeM3: 0, progressPct: 0 });
  });

  test('progress keeps a manual percentage', () => {
    const cachedOrder = buildOrder({ plannedVolumeM3: 0, plannedAreaHa: null, progressPct: 40 });
    const progressItems = [buildProgressItem({ volumeM3: 25 })];

    const [order] = applyPendingWork([cachedOrder], buildWork({ progressItems }));

    expect(order.progressPct).toBe(40);
  });
});

test('queued time starts an open order without changing its rev', () => {
  const work = buildWork({ orderIdsWithTime: new Set(['order-1']) });

  const [order] = applyPendingWork([buildOrder()], work);

  expect(order).toMatchObject({ status: 'in_progress', rev: '1' });
});
