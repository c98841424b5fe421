import type { ItemDescribers } from '@/types/outbox';
import type { OrderPayloads } from '@/types/outbox/orders';

export function useOrderItemDescribers(): ItemDescribers<keyof OrderPayloads> {
  return {};
}
