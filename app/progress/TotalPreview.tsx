import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import SplitRow from '@/app/orders/SplitRow';
import Card from '@/components/Card';
import ProgressBar from '@/components/ProgressBar';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';
import { getProgressMeasure, addDoneQuantities } from '@/domain/progressPct';
import { parseQuantity } from '@/domain/quantity';
import { useFormat } from '@/hooks/useFormat';
import { useOrderFormat } from '@/hooks/useOrderFormat';
import type { Order } from '@/types/models';

type Props = { order: Order; volumeInput: string; areaInput: string };

function parseValidQuantity(input: string): number | null {
  const result = parseQuantity(input);
  return result.success ? result.value : null;
}

/** The order's total with the entered quantities, which shows a mistyped one before it is saved. */
export default function TotalPreview({ order, volumeInput, areaInput }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { formatQuantity } = useOrderFormat();
  const quantities = {
    volumeM3: parseValidQuantity(volumeInput),
    areaHa: parseValidQuantity(areaInput),
  };
  const updatedOrder = addDoneQuantities(order, quantities);
  const measure = getProgressMeasure(updatedOrder);
  if (!measure) return null;

  const isOverPlan = measure.done > measure.planned;
  return (
    <Card style={styles.card}>
      <SplitRow>
        <Text variant="small" color="textSecondary">
          {t('progress.totalAfterSaving')}
        </Text>
        <Text variant="label" tabular>
          {t('progress.total', {
            done: formatNumber(measure.done, 4),
            planned: formatQuantity(measure.planned, measure.unit),
          })}
        </Text>
      </SplitRow>
      <ProgressBar
        percent={updatedOrder.progressPct}
        label={t('progress.totalAfterSaving')}
        tone={isOverPlan ? 'warning' : 'primary'}
      />
      {isOverPlan && (
        <Text variant="label" color="warning">
          {t('progress.overPlan')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md } });
