import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getChangedFields } from '@/domain/changedFields';
import { useOrderActions } from '@/hooks/useOrderActions';
import { useOrder } from '@/hooks/useOrders';
import type { OrderFields } from '@/types/orders';
import type { ScreenProps } from '@/types/routes';

import OrderForm from './OrderForm';
import OrderUnavailable from './OrderUnavailable';
import { useShowSavedOrder } from './useShowSavedOrder';

export default function EditOrderScreen({ route }: ScreenProps<'EditOrder'>) {
  const { t } = useTranslation();
  const { order, query } = useOrder(route.params.orderId);
  const { editOrder } = useOrderActions();
  const showSavedOrder = useShowSavedOrder();
  const [initialOrder] = useState(order);

  if (!order || !initialOrder) return <OrderUnavailable query={query} />;

  const handleSave = (fields: OrderFields) => {
    const changes = getChangedFields<OrderFields>(initialOrder, fields);
    const concurrentChanges = getChangedFields(initialOrder, order);
    // If someone changed the same field while the form was open, the old rev lets their value win.
    const hasConflict = Object.keys(changes).some((name) => name in concurrentChanges);
    return editOrder(hasConflict ? initialOrder : order, changes);
  };

  return (
    <OrderForm
      title={t('orders.editOrder')}
      draftKey={`order:${order.id}`}
      createdBy={order.createdBy}
      initialFields={initialOrder}
      onSave={handleSave}
      onSaved={() => showSavedOrder(order.id, 'overview')}
    />
  );
}
