import type { ItemDescribers } from '@/types/outbox';
import type { ChatPayloads } from '@/types/outbox/chat';

export function useChatItemDescribers(): ItemDescribers<keyof ChatPayloads> {
  return {};
}
