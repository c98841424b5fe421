import { buildUser } from '@/dev/testing/factories/accounts';
import {
  buildOutboxItem,
  buildProgressEntry,
  buildProgressPayload,
} from '@/dev/testing/factories/orders';

import { applyPendingProgress } from './pendingProgress';

const author = buildUser();
const creation = buildOutboxItem('progress.create', buildProgressPayload());

test('entries sort newest first, whatever the format of their instants', () => {
  const entries = [
    buildProgressEntry({ id: 'older', createdAt: '2027-01-08T14:52:00Z' }),
    buildProgressEntry({ id: 'newer', createdAt: '2027-01-08T14:52:00.500Z' }),
  ];

  const timeline = applyPendingProgress(entries, [], author);

  expect(timeline.map((entry) => entry.id)).toEqual(['newer', 'older']);
});

test('an entry that is both cached and queued appears once, as pending', () => {
  const timeline = applyPendingProgress([buildProgressEntry()], [creation], author);

  expect(timeline).toMatchObject([{ id: 'progress-1', syncState: 'local' }]);
});

test('an entry that is not sent yet can be voided', () => {
  const payload = { orderId: 'order-1', entryId: 'progress-1', reason: 'Typo' };

  const [entry] = applyPendingProgress(
    [],
    [creation, buildOutboxItem('progress.void', payload)],
    author,
  );

  expect(entry).toMatchObject({ voidedAt: expect.any(String), voidReason: 'Typo' });
});

test.each(['unconfirmed', 'refused'])('an %s item shows its entry as failed', (state) => {
  const [entry] = applyPendingProgress([], [{ ...creation, state }], author);

  expect(entry.syncState).toBe('failed');
});
