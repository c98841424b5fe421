import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import OrderChatButton from '@/app/chat/OrderChatButton';
import TimerButton from '@/app/time/TimerButton';
import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import { COMPACT_MAX_FONT_SCALE, spacing } from '@/constants/theme';
import type { Order } from '@/types/models';

type Props = { order: Order };

/** The window width from which the three German buttons fit on one line, at normal text size. */
const MIN_WIDTH_WITH_LABEL = 385;

export default function OrderActions({ order }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  // With large text the bar has two lines, and a done order has no timer button.
  const isLabelVisible =
    width / fontScale >= MIN_WIDTH_WITH_LABEL ||
    fontScale >= COMPACT_MAX_FONT_SCALE ||
    order.status === 'done';

  function handleAddProgress() {
    navigation.navigate('AddProgress', { orderId: order.id, orderTitle: order.title });
  }

  return (
    <>
      <TimerButton order={order} />
      <View style={[styles.secondaryActions, isLabelVisible && styles.grow]}>
        {isLabelVisible ? (
          <Button
            grow
            variant="secondary"
            label={`+ ${t('orders.tabs.progress')}`}
            aria-label={t('progress.add')}
            onPress={handleAddProgress}
          />
        ) : (
          <IconButton
            large
            variant="secondary"
            icon="add"
            label={t('progress.add')}
            onPress={handleAddProgress}
          />
        )}
        <OrderChatButton orderId={order.id} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  secondaryActions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grow: { flexGrow: 1 },
});
