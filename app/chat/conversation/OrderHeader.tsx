import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import { COMPACT_MAX_FONT_SCALE, spacing, touchTarget } from '@/constants/theme';
import { useOrderFormat } from '@/hooks/useOrderFormat';
import { createStyles } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import type { Order } from '@/types/models';

type Props = { order: Order };

export default function OrderHeader({ order }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const today = useToday();
  const { formatOrderNumber, formatDueDate } = useOrderFormat();
  const details = [
    t(`orders.status.${order.status}`),
    t('orders.percent', { percent: order.progressPct }),
    formatDueDate(order, today),
  ];

  return (
    <Touchable
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id }, { pop: true })}
      style={styles.header}
    >
      <Icon name="clipboard-outline" color="primary" />
      {/* The header is fixed, so it must leave room for messages above the keyboard. */}
      <View style={styles.texts}>
        <Text
          variant="strong"
          color="primary"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {formatOrderNumber(order)} · {order.title}
        </Text>
        <Text variant="small" color="primary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {details.join(' · ')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={20} color="primary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget.primary,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.primaryTint,
  },
  texts: { flex: 1 },
}));
