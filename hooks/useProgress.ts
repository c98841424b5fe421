import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { applyPendingProgress, PROGRESS_ITEM_KINDS } from '@/domain/pendingProgress';
import { getProgressQuery } from '@/services/queries/progress';
import type { OrderPayloads } from '@/types/outbox/orders';

import { useCurrentUser } from './useCurrentUser';
import { useUnsentItems } from './useOutbox';
import { useUserServices } from './useServices';

/** An order's timeline with unsent work applied. Unless `isComplete`, it has only unsent entries. */
export function useProgress(orderId: string) {
  const context = useUserServices();
  const author = useCurrentUser();
  const items = useUnsentItems(PROGRESS_ITEM_KINDS);
  const isCreationQueued = useUnsentItems(['order.create']).some(
    (item) => item.payload.orderId === orderId,
  );
  const query = useQuery({ ...getProgressQuery(context, orderId), enabled: !isCreationQueued });

  const entries = useMemo(() => {
    const orderItems = items.filter((item) => item.payload.orderId === orderId);
    return applyPendingProgress(query.data ?? [], orderItems, author);
  }, [author, items, orderId, query.data]);
  return { entries, isComplete: isCreationQueued || query.data !== undefined, query };
}

/** Each action resolves when the change is stored in the outbox, and rejects if storage is full. */
export function useProgressActions() {
  const { outbox } = useUserServices();
  return {
    addProgress: (payload: OrderPayloads['progress.create']) =>
      outbox.enqueue('progress.create', payload),
    replaceProgress: (refusedItemId: string, payload: OrderPayloads['progress.create']) =>
      outbox.replace(refusedItemId, 'progress.create', payload),
    voidProgress: (payload: OrderPayloads['progress.void']) =>
      outbox.enqueue('progress.void', payload),
  };
}
