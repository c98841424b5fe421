import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '@/components/Card';
import Divider from '@/components/Divider';
import Pill from '@/components/Pill';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';
import { isOverdue } from '@/domain/orders';
import { useFormat } from '@/hooks/useFormat';
import { useOrderFormat } from '@/hooks/useOrderFormat';
import { useToday } from '@/hooks/useToday';
import type { Order } from '@/types/models';

type Props = { order: Order };
type DetailProps = { label: string; value: string | null; warning?: string };

function Detail({ label, value, warning }: DetailProps) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.detail}>
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
      <Text variant={value ? 'strong' : 'body'} color={value ? 'text' : 'textSecondary'}>
        {value || t('orders.notSet')}
      </Text>
      {!!warning && (
        <Text variant="label" color="error">
          {warning}
        </Text>
      )}
    </View>
  );
}

export default function DetailsCard({ order }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useFormat();
  const { formatQuantity, formatDueDate } = useOrderFormat();
  const { plannedVolumeM3, plannedAreaHa } = order;

  return (
    <Card style={styles.card}>
      <View style={styles.details}>
        <Detail label={t('orders.fields.client')} value={order.client} />
        <Detail
          label={t('orders.fields.dueDate')}
          value={formatDate(order.dueDate)}
          warning={isOverdue(order, today) ? formatDueDate(order, today) : undefined}
        />
        <Detail label={t('orders.fields.species')} value={order.species} />
        <Detail
          label={t('orders.fields.plannedAreaHa')}
          value={plannedAreaHa ? formatQuantity(plannedAreaHa, 'ha') : null}
        />
        {/* A planned volume stands beside the progress bar. */}
        {!plannedVolumeM3 && <Detail label={t('orders.fields.plannedVolumeM3')} value={null} />}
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
