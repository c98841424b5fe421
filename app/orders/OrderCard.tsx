import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ButtonRow from '@/components/ButtonRow';
import Card from '@/components/Card';
import NameText from '@/components/NameText';
import ProgressBar from '@/components/ProgressBar';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import { spacing, touchTarget } from '@/constants/theme';
import { isOverdue } from '@/domain/orders';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useOrderFormat } from '@/hooks/useOrderFormat';
import { useToday } from '@/hooks/useToday';
import type { LocalOrder } from '@/types/orders';

import LocationLabel from './LocationLabel';
import SplitRow from './SplitRow';
import StatusPill, { STATUS_APPEARANCE } from './StatusPill';
import SyncStatePill from './SyncStatePill';

type Props = {
  order: LocalOrder;
  /** A button at the right edge, outside the area that opens the order. */
  action?: ReactNode;
};

export default function OrderCard({ order, action }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatOrderNumber, formatDueDate } = useOrderFormat();
  const isNarrow = useIsNarrow();
  const isLate = isOverdue(order, today);

  return (
    <Card tone={STATUS_APPEARANCE[order.status].tone} style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
        style={[styles.content, !!action && styles.besideAction]}
      >
        <SplitRow>
          <Text variant="label" color="primary" tabular>
            {formatOrderNumber(order)}
          </Text>
          <ButtonRow style={styles.pills}>
            <SyncStatePill syncState={order.syncState} />
            <StatusPill status={order.status} />
          </ButtonRow>
        </SplitRow>
        <NameText
          variant="strong"
          numberOfLines={3}
          reservedWidth={action ? touchTarget.primary : 0}
        >
          {order.title}
        </NameText>
        <SplitRow style={!isNarrow && styles.singleLine}>
          <LocationLabel locationName={order.locationName} />
          <Text
            variant={isLate ? 'label' : 'small'}
            color={isLate ? 'error' : 'textSecondary'}
            style={styles.dueDate}
          >
            {formatDueDate(order, today)}
          </Text>
        </SplitRow>
        <View style={styles.progress}>
          {/* The key stops a recycled list cell from animating from another order's value. */}
          <ProgressBar
            key={order.id}
            percent={order.progressPct}
            label={t('orders.tabs.progress')}
            style={styles.bar}
          />
          <Text variant="label" tabular>
            {t('orders.percent', { percent: order.progressPct })}
          </Text>
        </View>
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  content: { flex: 1, gap: spacing.xs, paddingHorizontal: 14, paddingVertical: spacing.md },
  besideAction: { paddingRight: spacing.sm },
  singleLine: { flexWrap: 'nowrap', columnGap: spacing.xs },
  dueDate: { flexShrink: 0 },
  pills: { flexShrink: 1, gap: spacing.xs },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
  action: { paddingRight: spacing.sm },
});
