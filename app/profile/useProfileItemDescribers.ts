import type { ItemDescribers } from '@/types/outbox';
import type { ProfilePayloads } from '@/types/outbox/profile';

export function useProfileItemDescribers(): ItemDescribers<keyof ProfilePayloads> {
  return {};
}
