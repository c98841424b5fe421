import DocumentsTab from '@/app/documents/DocumentsTab';
import MapTab from '@/app/maps/MapTab';
import ProgressTab from '@/app/progress/ProgressTab';
import Screen from '@/components/Screen';
import { useOrderFormat } from '@/hooks/useOrderFormat';
import { useOrder } from '@/hooks/useOrders';
import type { ScreenProps } from '@/types/routes';

import OrderActions from './OrderActions';
import OrderTabs from './OrderTabs';
import OrderUnavailable from './OrderUnavailable';
import OverviewTab from './overview/OverviewTab';

const TAB_CONTENT = {
  overview: OverviewTab,
  documents: DocumentsTab,
  map: MapTab,
  progress: ProgressTab,
};

export default function OrderDetailScreen({ navigation, route }: ScreenProps<'OrderDetail'>) {
  const { orderId, tab = 'overview', savedAt } = route.params;
  const { order, query } = useOrder(orderId);
  const { formatOrderNumber } = useOrderFormat();

  if (!order) return <OrderUnavailable query={query} />;

  const TabContent = TAB_CONTENT[tab];
  return (
    <Screen
      title={formatOrderNumber(order)}
      scroll={false}
      top={<OrderTabs value={tab} onChange={(newTab) => navigation.setParams({ tab: newTab })} />}
      footer={<OrderActions order={order} savedAt={savedAt} />}
    >
      <TabContent key={orderId} order={order} />
    </Screen>
  );
}
