import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import EmptyState from '@/components/EmptyState';
import { FLOATING_BUTTON_INSET } from '@/components/FloatingButton';
import RefreshableList from '@/components/RefreshableList';
import RefreshableScrollView from '@/components/RefreshableScrollView';
import { spacing } from '@/constants/theme';
import { createOrderSearch } from '@/domain/orderSearch';
import { useRefresh } from '@/hooks/useSync';
import type { LocalOrder, OrderStatus } from '@/types/orders';

import OrderCard from './OrderCard';
import OrderFilters from './OrderFilters';

type Props = { orders: LocalOrder[]; isLead: boolean };

/**
 * The "no match" state is a row, so that the list always keeps one measured row. FlashList measures
 * rows as 0 high while their screen is hidden, and stays blank if it has only that estimate.
 */
const NO_MATCH_ROWS = [null];

export default function OrderList({ orders, isLead }: Props) {
  const { t } = useTranslation();
  const { refresh } = useRefresh();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<OrderStatus | null>(null);

  const searchOrders = useMemo(() => createOrderSearch(orders), [orders]);
  const matches = useMemo(() => searchOrders(searchText), [searchText, searchOrders]);
  const visibleOrders = useMemo(
    () => (status ? matches.filter((order) => order.status === status) : matches),
    [matches, status],
  );

  function handleReset() {
    setSearchText('');
    setStatus(null);
  }

  function renderRow({ item: order }: { item: LocalOrder | null }) {
    if (!order) {
      return (
        <EmptyState
          icon="search-outline"
          title={t('orders.noMatchTitle')}
          hint={t('orders.noMatchHint')}
          action={{ label: t('orders.showAll'), onPress: handleReset }}
        />
      );
    }
    return (
      <View style={styles.item}>
        <OrderCard order={order} />
      </View>
    );
  }

  if (orders.length === 0) {
    return (
      <RefreshableScrollView contentContainerStyle={isLead && styles.aboveButton}>
        <EmptyState
          icon="clipboard-outline"
          title={t('orders.emptyTitle')}
          hint={t(isLead ? 'orders.emptyHintLead' : 'orders.emptyHint')}
          action={{ label: t('orders.refresh'), icon: 'refresh', onPress: refresh }}
        />
      </RefreshableScrollView>
    );
  }

  return (
    <RefreshableList<LocalOrder | null>
      data={visibleOrders.length > 0 ? visibleOrders : NO_MATCH_ROWS}
      keyExtractor={(order) => order?.id ?? 'no-match'}
      renderItem={renderRow}
      ListHeaderComponent={
        <OrderFilters
          matches={matches}
          searchText={searchText}
          status={status}
          onSearchTextChange={setSearchText}
          onStatusChange={setStatus}
        />
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.list, isLead && styles.aboveButton]}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg, paddingBottom: spacing.xs },
  aboveButton: { paddingBottom: FLOATING_BUTTON_INSET },
  item: { paddingBottom: spacing.md },
});
