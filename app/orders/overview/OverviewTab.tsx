import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import Button from '@/components/Button';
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
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLead = useCurrentUser().role === 'lead';
  const { colors } = useTheme();
  const { isRefreshing, refresh } = useRefresh();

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
      <SummaryCard order={order} />
      <DetailsCard order={order} />
      <CrewCard order={order} />
      {isLead && (
        <Button
          compact
          variant="secondary"
          icon="create-outline"
          label={t('orders.editOrderAndCrew')}
          onPress={() => navigation.navigate('EditOrder', { orderId: order.id })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: spacing.lg } });
