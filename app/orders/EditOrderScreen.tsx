import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getChangedFields } from '@/domain/changedFields';
import { useOrderActions } from '@/hooks/useOrderActions';
import { useOrder } from '@/hooks/useOrders';
import type { OrderFields } from '@/types/orders';
import type { ScreenProps } from '@/types/routes';

import OrderForm from './OrderForm';
import OrderUnavailable from './OrderUnavailable';

export default function EditOrderScreen({ navigation, route }: ScreenProps<'EditOrder'>) {
  const { t } = useTranslation();
  const { order, query } = useOrder(route.params.orderId);
  const { editOrder } = useOrderActions();
  // Comparing with the order as it was opened keeps what the office changes meanwhile.
  const [initialOrder] = useState(order);

  if (!order || !initialOrder) return <OrderUnavailable query={query} />;

  return (
    <OrderForm
      title={t('orders.editOrder')}
      draftKey={`order:${order.id}`}
      createdBy={order.createdBy}
      initialFields={initialOrder}
      onSave={(fields) => editOrder(order, getChangedFields<OrderFields>(initialOrder, fields))}
      onSaved={() => navigation.goBack()}
    />
  );
}
