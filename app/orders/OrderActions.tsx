import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import OrderChatButton from '@/app/chat/OrderChatButton';
import TimerButton from '@/app/time/TimerButton';
import Button from '@/components/Button';
import ButtonRow from '@/components/ButtonRow';
import IconButton from '@/components/IconButton';
import { COMPACT_MAX_FONT_SCALE, spacing } from '@/constants/theme';
import { TAP_COOLDOWN_MS } from '@/constants/time';
import type { Order } from '@/types/models';

type Props = { order: Order; savedAt?: number };

/** The window width from which the three German buttons fit on one line, at normal text size. */
const MIN_WIDTH_WITH_LABEL = 385;

/** True for a moment after `savedAt` changes. */
function useIsAfterSave(savedAt: number | undefined): boolean {
  const [expiredSavedAt, setExpiredSavedAt] = useState<number>();

  useEffect(() => {
    if (savedAt === undefined) return;
    const timeout = setTimeout(() => setExpiredSavedAt(savedAt), TAP_COOLDOWN_MS);
    return () => clearTimeout(timeout);
  }, [savedAt]);

  return savedAt !== undefined && savedAt !== expiredSavedAt;
}

export default function OrderActions({ order, savedAt }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // These buttons replace a form's Save button, so a double tap on it could stop the timer.
  const isLocked = useIsAfterSave(savedAt);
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
    <ButtonRow style={[styles.bar, isLocked && styles.locked]}>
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
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
  locked: { pointerEvents: 'box-only' },
  secondaryActions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grow: { flexGrow: 1 },
});
