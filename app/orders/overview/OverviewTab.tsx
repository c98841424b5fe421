import { useNavigation } from '@react-navigation/native';

import RefreshableScrollView from '@/components/RefreshableScrollView';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { LocalOrder } from '@/types/orders';

import CrewCard from './CrewCard';
import DetailsCard from './DetailsCard';
import OrderNotices from './OrderNotices';
import SummaryCard from './SummaryCard';

type Props = { order: LocalOrder };

export default function OverviewTab({ order }: Props) {
  const navigation = useNavigation();
  const isLead = useCurrentUser().role === 'lead';
  const handleEdit = isLead
    ? () => navigation.navigate('EditOrder', { orderId: order.id })
    : undefined;

  return (
    <RefreshableScrollView>
      <OrderNotices order={order} />
      <SummaryCard order={order} />
      <DetailsCard order={order} onEdit={handleEdit} />
      <CrewCard order={order} onEdit={handleEdit} />
    </RefreshableScrollView>
  );
}
