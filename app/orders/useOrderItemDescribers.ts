import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OrderItem } from '@/domain/pendingOrders';
import { useFormat } from '@/hooks/useFormat';
import { isEditableInForm } from '@/hooks/useOrderActions';
import type { ItemDescribers } from '@/types/outbox';
import type { OrderPayloads } from '@/types/outbox/orders';

import { useChangeDescription } from './useChangeDescription';

export function useOrderItemDescribers(): ItemDescribers<keyof OrderPayloads> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const describeChanges = useChangeDescription();

  function getOrderEditAction(item: OrderItem) {
    if (!isEditableInForm(item)) return undefined;
    return () => navigation.navigate('EditOrder', { orderId: item.payload.orderId });
  }

  return {
    'order.create': (item) => ({
      icon: 'clipboard-outline',
      title: t('orders.newOrder'),
      detail: `${item.payload.fields.title} · ${item.payload.fields.client}`,
      onEdit: getOrderEditAction(item),
    }),
    'order.update': (item) => ({
      icon: 'create-outline',
      title: t('orders.orderChange', { title: item.payload.orderTitle }),
      detail: describeChanges(item.payload.changes),
      onEdit: getOrderEditAction(item),
    }),
    'progress.create': ({ id, payload: { orderId, orderTitle, entry, photos } }) => ({
      icon: photos.length > 0 ? 'images-outline' : 'trending-up-outline',
      title: t('progress.item', { count: photos.length }),
      detail: `${orderTitle} · ${formatDateTime(entry.createdAt)}`,
      onEdit: () => navigation.navigate('AddProgress', { orderId, orderTitle, refusedItemId: id }),
    }),
    'progress.void': ({ payload }) => ({
      icon: 'close-circle-outline',
      title: t('progress.voidItem'),
      detail: `${payload.orderTitle} · ${payload.reason}`,
    }),
  };
}
