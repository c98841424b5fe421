import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import OrderCard from '@/app/orders/OrderCard';
import TimerButton from '@/app/time/TimerButton';
import Button from '@/components/Button';
import Card from '@/components/Card';
import EmptyState from '@/components/EmptyState';
import QueryState from '@/components/QueryState';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';
import { selectTodayOrders } from '@/domain/orders';
import { useOrders } from '@/hooks/useOrders';
import { useToday } from '@/hooks/useToday';

const MAX_ORDER_COUNT = 5;

export default function TodayOrders() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orders, query } = useOrders();
  const todayOrders = selectTodayOrders(orders ?? [], useToday());
  const hiddenCount = todayOrders.length - MAX_ORDER_COUNT;
  const handleShowAll = () => navigation.navigate('Tabs', { screen: 'Orders' });

  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {t('dashboard.ordersToday')}
        </Text>
        <Button variant="text" label={t('dashboard.allOrders')} onPress={handleShowAll} />
      </View>
      {!orders && <QueryState query={query} />}
      {orders && todayOrders.length === 0 && (
        <Card>
          <EmptyState
            icon="leaf-outline"
            title={t('dashboard.emptyTitle')}
            hint={t('dashboard.emptyHint')}
          />
        </Card>
      )}
      {todayOrders.slice(0, MAX_ORDER_COUNT).map((order) => (
        <OrderCard key={order.id} order={order} action={<TimerButton compact order={order} />} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          label={t('dashboard.moreOrders', { count: hiddenCount })}
          onPress={handleShowAll}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    // The link's 48 dp target already provides the space around the heading.
    marginVertical: -spacing.sm,
  },
});
