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
import IconButton from '@/components/IconButton';
import ProgressBar from '@/components/ProgressBar';
import Text from '@/components/Text';
import { COMPACT_MAX_FONT_SCALE, spacing, touchTarget } from '@/constants/theme';
import { getProgressMeasure } from '@/domain/progressPct';
import { useOrderFormat } from '@/hooks/useOrderFormat';
import type { LocalOrder } from '@/types/orders';

import ChangeStatusButton from './ChangeStatusButton';
import ProgressPctSheet from './ProgressPctSheet';

type Props = { order: LocalOrder; onEdit?: () => void };

export default function SummaryCard({ order, onEdit }: Props) {
  const { t } = useTranslation();
  const { formatQuantity } = useOrderFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const measure = getProgressMeasure(order);
  const percentText = t('orders.percent', { percent: order.progressPct });

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant="title"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.title}
        >
          {order.title}
        </Text>
        {onEdit && (
          <IconButton
            icon="create-outline"
            label={t('orders.editOrder')}
            onPress={onEdit}
            style={styles.editButton}
          />
        )}
      </View>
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
  titleRow: { flexDirection: 'row' },
  title: { flex: 1 },
  editButton: { marginVertical: -9, marginRight: -spacing.md },
  statusRow: { minHeight: touchTarget.minimum },
  progressRow: { paddingVertical: spacing.xs },
  quantities: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
