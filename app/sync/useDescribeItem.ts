import { useChatItemDescribers } from '@/app/chat/useChatItemDescribers';
import { useOrderItemDescribers } from '@/app/orders/useOrderItemDescribers';
import { useProfileItemDescribers } from '@/app/profile/useProfileItemDescribers';
import { useTimeItemDescribers } from '@/app/time/useTimeItemDescribers';
import type { ItemDescribers, ItemDescription, OutboxItem, OutboxKind } from '@/types/outbox';

export function useDescribeItem() {
  const describers: ItemDescribers = {
    ...useTimeItemDescribers(),
    ...useOrderItemDescribers(),
    ...useChatItemDescribers(),
    ...useProfileItemDescribers(),
  };

  return <Kind extends OutboxKind>(item: OutboxItem<Kind>): ItemDescription =>
    describers[item.kind](item);
}
