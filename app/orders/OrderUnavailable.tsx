import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import EmptyState from '@/components/EmptyState';
import QueryState from '@/components/QueryState';
import Screen from '@/components/Screen';

type Props = { query: UseQueryResult };

/** The screen in place of an order that is not in the list, or while the list is not loaded. */
export default function OrderUnavailable({ query }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={t('orders.order')}>
      {query.data ? (
        <EmptyState
          icon="clipboard-outline"
          tone="neutral"
          title={t('orders.unavailableTitle')}
          hint={t('orders.unavailableHint')}
          action={{
            label: t('orders.showAll'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Orders' }, { pop: true }),
          }}
        />
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}
