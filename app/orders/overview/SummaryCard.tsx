import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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
import { spacing, touchTarget } from '@/constants/theme';
import { getProgressMeasure } from '@/domain/progressPct';
import { useOrderFormat } from '@/hooks/useOrderFormat';
import type { LocalOrder } from '@/types/orders';

import ChangeStatusButton from './ChangeStatusButton';
import ProgressPctSheet from './ProgressPctSheet';

type Props = { order: LocalOrder; onEdit?: () => void };

// A smaller title keeps German compounds such as Fichtendurchforstung on one line.
const MIN_WIDTH_FOR_LARGE_TITLE = 360;
const MAX_TITLE_FONT_SCALE = 1.5;

export default function SummaryCard({ order, onEdit }: Props) {
  const { t } = useTranslation();
  const { formatQuantity } = useOrderFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_LARGE_TITLE;
  const measure = getProgressMeasure(order);
  const percentText = t('orders.percent', { percent: order.progressPct });

  return (
    <Card style={styles.card}>
      <Text
        role="heading"
        variant={isNarrow ? 'heading' : 'title'}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      >
        {order.title}
      </Text>
      <View style={styles.locationRow}>
        <SplitRow style={styles.location}>
          <LocationLabel locationName={order.locationName} />
          <SyncStatePill syncState={order.syncState} />
        </SplitRow>
        {onEdit && (
          <IconButton
            icon="create-outline"
            label={t('orders.editOrder')}
            onPress={onEdit}
            style={styles.editButton}
          />
        )}
      </View>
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
  locationRow: { flexDirection: 'row', alignItems: 'center' },
  location: { flex: 1 },
  editButton: { marginTop: -spacing.sm, marginBottom: -spacing.xs, marginRight: -spacing.md },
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
