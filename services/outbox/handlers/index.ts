import type { UserContext } from '@/services/context';
import type { OutboxHandlers } from '@/services/outbox/handler';
import type { OutboxItem, OutboxKind } from '@/types/outbox';

import { chatHandlers } from './chat';
import { orderHandlers } from './orders';
import { profileHandlers } from './profile';
import { timeHandlers } from './time';

const handlers: OutboxHandlers = {
  ...timeHandlers,
  ...orderHandlers,
  ...chatHandlers,
  ...profileHandlers,
};

interface ItemTraits {
  queue: string;
  createdIds: string[];
  requiredIds: string[];
  filePaths: string[];
}

export function getItemTraits<Kind extends OutboxKind>(item: OutboxItem<Kind>): ItemTraits {
  const handler = handlers[item.kind];
  return {
    queue: handler.getQueue(item.payload),
    createdIds: handler.getCreatedIds?.(item.payload) ?? [],
    requiredIds: handler.getRequiredIds?.(item.payload) ?? [],
    filePaths: handler.getFilePaths?.(item.payload) ?? [],
  };
}

export function sendItem<Kind extends OutboxKind>(
  item: OutboxItem<Kind>,
  context: UserContext,
): Promise<void> {
  return handlers[item.kind].send(item, context);
}
