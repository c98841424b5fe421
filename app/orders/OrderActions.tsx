import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import OrderChatButton from '@/app/chat/OrderChatButton';
import TimerButton from '@/app/time/TimerButton';
import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import type { Order } from '@/types/models';

type Props = { order: Order };

/** The window width from which the three German buttons fit on one line, at normal text size. */
const MIN_WIDTH_WITH_LABEL = 385;

export default function OrderActions({ order }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  // A done order has no timer button, which leaves room for the label.
  const hasRoomForLabel = width / fontScale >= MIN_WIDTH_WITH_LABEL || order.status === 'done';

  function handleAddProgress() {
    navigation.navigate('AddProgress', { orderId: order.id, orderTitle: order.title });
  }

  return (
    <>
      <TimerButton order={order} />
      {hasRoomForLabel ? (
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
    </>
  );
}
