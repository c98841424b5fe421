import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '@/components/Card';
import Divider from '@/components/Divider';
import NameText from '@/components/NameText';
import Pill from '@/components/Pill';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';
import { isOverdue } from '@/domain/orders';
import { getProgressMeasure } from '@/domain/progressPct';
import { useFormat } from '@/hooks/useFormat';
import { useOrderFormat } from '@/hooks/useOrderFormat';
import { useToday } from '@/hooks/useToday';
import type { Order } from '@/types/models';

import CardHeading from './CardHeading';

type Props = { order: Order; onEdit?: () => void };

type Detail = { label: string; value: string; warning?: string };

/** A longer value does not fit into half of the card. */
const MAX_SHORT_VALUE_LENGTH = 18;

const isLong = ({ value }: Detail) => value.length > MAX_SHORT_VALUE_LENGTH;

/** The details that are set. Long ones come first, so that the others pair up without gaps. */
function useDetails(order: Order): Detail[] {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useFormat();
  const { formatQuantity, formatDueDate } = useOrderFormat();
  // The summary shows the planned volume, and the done quantity of this unit.
  const summaryUnit = getProgressMeasure(order)?.unit;
  const formatArea = (areaHa: number | null) => (areaHa ? formatQuantity(areaHa, 'ha') : '');
  const hasDoneVolume = summaryUnit !== 'm3' && order.doneVolumeM3 > 0;

  const details = [
    { label: t('orders.fields.client'), value: order.client },
    {
      label: t('orders.fields.dueDate'),
      value: formatDate(order.dueDate),
      warning: isOverdue(order, today) ? formatDueDate(order, today) : undefined,
    },
    { label: t('orders.fields.species'), value: order.species ?? '' },
    { label: t('orders.fields.plannedAreaHa'), value: formatArea(order.plannedAreaHa) },
    {
      label: t('orders.doneArea'),
      value: summaryUnit === 'ha' ? '' : formatArea(order.doneAreaHa),
    },
    {
      label: t('orders.doneVolume'),
      value: hasDoneVolume ? formatQuantity(order.doneVolumeM3, 'm3') : '',
    },
  ].filter(({ value }) => value !== '');
  return [...details.filter(isLong), ...details.filter((detail) => !isLong(detail))];
}

export default function DetailsCard({ order, onEdit }: Props) {
  const { t } = useTranslation();
  const details = useDetails(order);

  return (
    <Card style={styles.card}>
      {onEdit && (
        <CardHeading
          title={t('orders.details')}
          editLabel={t('orders.editOrder')}
          onEdit={onEdit}
        />
      )}
      <View style={styles.details}>
        {details.map(({ label, value, warning }) => (
          <View key={label} accessible style={styles.detail}>
            <Text variant="small" color="textSecondary">
              {label}
            </Text>
            <NameText variant="strong">{value}</NameText>
            {!!warning && (
              <Text variant="label" color="error">
                {warning}
              </Text>
            )}
          </View>
        ))}
      </View>
      {!!order.description && (
        <>
          <Divider />
          <Text selectable>{order.description}</Text>
        </>
      )}
      {order.source === 'field' && <Pill icon="leaf-outline" label={t('orders.fieldSource')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  details: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  // Two columns, except that a long value takes the whole row instead of breaking its words.
  detail: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', paddingRight: spacing.xs },
});
