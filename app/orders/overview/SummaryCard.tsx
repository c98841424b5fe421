import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import LocationLabel from '@/app/orders/LocationLabel';
import SplitRow from '@/app/orders/SplitRow';
import StatusPill from '@/app/orders/StatusPill';
import SyncStatePill from '@/app/orders/SyncStatePill';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Divider from '@/components/Divider';
import NameText from '@/components/NameText';
import ProgressBar from '@/components/ProgressBar';
import Text from '@/components/Text';
import { spacing, touchTarget } from '@/constants/theme';
import { getProgressMeasure } from '@/domain/progressPct';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useOrderFormat } from '@/hooks/useOrderFormat';
import type { LocalOrder } from '@/types/orders';

import ChangeStatusButton from './ChangeStatusButton';
import ProgressPctSheet from './ProgressPctSheet';

type Props = { order: LocalOrder };

export default function SummaryCard({ order }: Props) {
  const { t } = useTranslation();
  const { formatQuantity } = useOrderFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isNarrow = useIsNarrow();
  const measure = getProgressMeasure(order);
  const percentText = t('orders.percent', { percent: order.progressPct });

  return (
    <Card style={styles.card}>
      <NameText role="heading" variant={isNarrow ? 'heading' : 'title'}>
        {order.title}
      </NameText>
      <SplitRow>
        <LocationLabel locationName={order.locationName} />
        <SyncStatePill syncState={order.syncState} />
      </SplitRow>
      <SplitRow style={styles.statusRow}>
        <View>
          <StatusPill status={order.status} />
        </View>
        <ChangeStatusButton order={order} />
      </SplitRow>
      <Divider />
      {measure ? (
        <SplitRow style={styles.progressRow}>
          <View style={styles.quantities}>
            <Text variant="title" tabular>
              {formatQuantity(measure.done, measure.unit)}
            </Text>
            <Text variant="small" color="textSecondary">
              {t('orders.ofPlanned', { planned: formatQuantity(measure.planned, measure.unit) })}
            </Text>
          </View>
          <Text variant="strong" tabular>
            {percentText}
          </Text>
        </SplitRow>
      ) : (
        <SplitRow>
          <Text variant="title" tabular>
            {percentText}
          </Text>
          <Button
            variant="text"
            label={t('orders.setProgress')}
            onPress={() => setIsSheetOpen(true)}
          />
        </SplitRow>
      )}
      <ProgressBar percent={order.progressPct} label={t('orders.tabs.progress')} />
      {isSheetOpen && <ProgressPctSheet order={order} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  statusRow: { alignContent: 'center', minHeight: touchTarget.minimum },
  progressRow: { paddingVertical: spacing.xs },
  quantities: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
