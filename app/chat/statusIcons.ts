import type { IconName } from '@/components/Icon';
import type { MessageStatus } from '@/types/chat';

export const STATUS_ICONS: Record<MessageStatus, IconName> = {
  sending: 'time-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
  failed: 'alert-circle-outline',
};
