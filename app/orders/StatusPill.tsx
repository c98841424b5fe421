import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import Pill from '@/components/Pill';
import type { Tone } from '@/constants/theme';
import type { OrderStatus } from '@/types/orders';

type Props = { status: OrderStatus };

export const STATUS_APPEARANCE: Record<OrderStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: 'ellipse-outline', tone: 'neutral' },
  in_progress: { icon: 'play', tone: 'primary' },
  paused: { icon: 'pause', tone: 'warning' },
  done: { icon: 'checkmark', tone: 'success' },
};

export default function StatusPill({ status }: Props) {
  const { t } = useTranslation();
  return <Pill label={t(`orders.status.${status}`)} {...STATUS_APPEARANCE[status]} />;
}
