import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import FloatingButton from '@/components/FloatingButton';
import QueryState from '@/components/QueryState';
import Screen from '@/components/Screen';
import { spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useOrders } from '@/hooks/useOrders';

import OrderList from './OrderList';

export default function OrderListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orders, query } = useOrders();
  const isLead = useCurrentUser().role === 'lead';

  return (
    <Screen title={t('common.tabs.orders')} scroll={false}>
      {orders ? (
        <OrderList orders={orders} isLead={isLead} />
      ) : (
        <QueryState query={query} style={styles.skeleton} />
      )}
      {isLead && (
        <FloatingButton
          icon="add"
          label={t('orders.newOrder')}
          onPress={() => navigation.navigate('NewOrder')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: spacing.lg } });
