import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { findDependentItems, isUnsent } from '@/services/outbox/queues';
import type { OutboxItem, OutboxKind } from '@/types/outbox';

import { useUserServices } from './useServices';

/** The unsent items of the given kinds, oldest first. The array changes only when one of them does. */
export function useUnsentItems<Kind extends OutboxKind>(
  kinds: readonly Kind[],
): OutboxItem<Kind>[] {
  const { outbox } = useUserServices();
  const isIncluded = (item: OutboxItem) => isUnsent(item) && kinds.includes(item.kind as Kind);
  return useStore(
    outbox.store,
    useShallow(({ items }) => items.filter(isIncluded) as OutboxItem<Kind>[]),
  );
}

/** Every item, notices included, and the user's actions on them. */
export function useOutbox() {
  const { outbox } = useUserServices();
  const { items } = useStore(outbox.store);
  return {
    items,
    retry: outbox.retry,
    discard: outbox.discard,
    getDependentItems: (item: OutboxItem) => findDependentItems(items, item),
  };
}
