import { radius, spacing } from '@/constants/theme';
import { useOrders } from '@/hooks/useOrders';
import { createStyles } from '@/hooks/useTheme';

import ContinueOrder from './timer/ContinueOrder';
import RunningTimer from './timer/RunningTimer';
import TimerControlArea from './timer/TimerControlArea';
import { useTimerControls } from './timer/useTimerControls';

/** The running timer, or the offer to continue the last order that is not done. */
export default function TimerCard() {
  const styles = useStyles();
  const controls = useTimerControls();
  const { orders } = useOrders();
  const { timer, entries, correction } = controls;
  const findOpenOrder = (orderId?: string) =>
    orders?.find(({ id, status }) => id === orderId && status !== 'done');
  const lastOrder = findOpenOrder(
    entries.findLast(({ orderId }) => findOpenOrder(orderId))?.orderId,
  );
  if (!timer && !lastOrder && !correction) return null;

  return (
    <TimerControlArea controls={controls} style={styles.card}>
      {timer ? (
        <RunningTimer timer={timer} controls={controls} />
      ) : (
        lastOrder && <ContinueOrder order={lastOrder} controls={controls} />
      )}
    </TimerControlArea>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.timerCard,
    boxShadow: shadows.card,
  },
}));
