import type { ItemDescribers } from '@/types/outbox';
import type { TimePayloads } from '@/types/outbox/time';

export function useTimeItemDescribers(): ItemDescribers<keyof TimePayloads> {
  return {};
}
