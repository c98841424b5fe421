import { useNavigation } from '@react-navigation/native';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useRefresh } from '@/hooks/useSync';
import { useTheme } from '@/hooks/useTheme';
import type { LocalOrder } from '@/types/orders';

import CrewCard from './CrewCard';
import DetailsCard from './DetailsCard';
import OrderNotices from './OrderNotices';
import SummaryCard from './SummaryCard';

type Props = { order: LocalOrder };

export default function OverviewTab({ order }: Props) {
  const navigation = useNavigation();
  const isLead = useCurrentUser().role === 'lead';
  const { colors } = useTheme();
  const { isRefreshing, refresh } = useRefresh();
  const handleEdit = isLead
    ? () => navigation.navigate('EditOrder', { orderId: order.id })
    : undefined;

  return (
    <ScrollView
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
        />
      }
    >
      <OrderNotices order={order} />
      <SummaryCard order={order} onEdit={handleEdit} />
      <DetailsCard order={order} />
      <CrewCard order={order} onEdit={handleEdit} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: spacing.lg } });
