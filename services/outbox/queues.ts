import type { OutboxItem } from '@/types/outbox';

import { getItemTraits } from './handlers';

/** A notice is only a record for the user: it is neither sent nor applied to the cached data. */
export function isUnsent(item: OutboxItem): boolean {
  return item.state !== 'notice';
}

/**
 * Returns the items that can be sent, oldest first. An item is blocked if it was refused, stands
 * behind another item of its queue, or needs a record that an earlier item creates.
 */
export function findQueueHeads(items: OutboxItem[]): OutboxItem[] {
  const heads: OutboxItem[] = [];
  const occupiedQueues = new Set<string>();
  const missingIds = new Set<string>();

  for (const item of items.filter(isUnsent)) {
    const { queue, createdIds, requiredIds } = getItemTraits(item);
    const isBlocked =
      item.state === 'refused' ||
      occupiedQueues.has(queue) ||
      requiredIds.some((id) => missingIds.has(id));
    if (!isBlocked) heads.push(item);
    occupiedQueues.add(queue);
    createdIds.forEach((id) => missingIds.add(id));
  }
  return heads;
}

/** Returns the items that need a record which `item` creates, directly or through other items. */
export function findDependentItems(items: OutboxItem[], item: OutboxItem): OutboxItem[] {
  if (!isUnsent(item)) return [];
  const missingIds = new Set(getItemTraits(item).createdIds);
  const dependentItems: OutboxItem[] = [];

  for (const candidate of items.filter(isUnsent)) {
    const { createdIds, requiredIds } = getItemTraits(candidate);
    const isLater = candidate.sequenceNumber > item.sequenceNumber;
    if (isLater && requiredIds.some((id) => missingIds.has(id))) {
      dependentItems.push(candidate);
      createdIds.forEach((id) => missingIds.add(id));
    }
  }
  return dependentItems;
}
