import { useTranslation } from 'react-i18next';

import { addDays } from '@/domain/calendar';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useOrderActions } from '@/hooks/useOrderActions';
import { useToday } from '@/hooks/useToday';

import OrderForm from './OrderForm';
import { useShowSavedOrder } from './useShowSavedOrder';

const DEFAULT_DUE_DAYS = 7;

export default function NewOrderScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const today = useToday();
  const { createOrder } = useOrderActions();
  const showSavedOrder = useShowSavedOrder();

  return (
    <OrderForm
      title={t('orders.newOrder')}
      draftKey="order:new"
      createdBy={user.id}
      initialFields={{
        title: '',
        client: '',
        description: '',
        locationName: null,
        species: null,
        plannedVolumeM3: null,
        plannedAreaHa: null,
        dueDate: addDays(today, DEFAULT_DUE_DAYS),
        meetingPoint: null,
        assigneeIds: [user.id],
      }}
      onSave={(fields, orderId) => createOrder(orderId, fields)}
      onSaved={(orderId) => showSavedOrder(orderId, 'overview')}
    />
  );
}
