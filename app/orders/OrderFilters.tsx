import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ButtonRow from '@/components/ButtonRow';
import Chip from '@/components/Chip';
import SearchField from '@/components/SearchField';
import { ORDER_STATUSES } from '@/constants/orders';
import { spacing } from '@/constants/theme';
import { countOrdersByStatus } from '@/domain/orders';
import type { LocalOrder, OrderStatus } from '@/types/orders';

import { STATUS_APPEARANCE } from './StatusPill';

type Props = {
  /** The orders that match `searchText`, for the counts. */
  matches: readonly LocalOrder[];
  searchText: string;
  status: OrderStatus | null;
  onSearchTextChange: (searchText: string) => void;
  onStatusChange: (status: OrderStatus | null) => void;
};

export default function OrderFilters({
  matches,
  searchText,
  status,
  onSearchTextChange,
  onStatusChange,
}: Props) {
  const { t } = useTranslation();
  const counts = countOrdersByStatus(matches);

  return (
    <View style={styles.filters}>
      <SearchField
        label={t('orders.search')}
        value={searchText}
        onChangeText={onSearchTextChange}
      />
      <ButtonRow role="radiogroup" aria-label={t('orders.filterByStatus')}>
        <Chip
          grow
          label={`${t('orders.all')} · ${matches.length}`}
          selected={status === null}
          onPress={() => onStatusChange(null)}
        />
        {ORDER_STATUSES.map((option) => (
          <Chip
            grow
            key={option}
            label={`${t(`orders.status.${option}`)} · ${counts[option]}`}
            icon={STATUS_APPEARANCE[option].icon}
            selected={status === option}
            onPress={() => onStatusChange(option)}
          />
        ))}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ filters: { gap: spacing.md, paddingBottom: spacing.md } });
