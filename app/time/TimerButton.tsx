import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import type { Order } from '@/types/models';

import TimerControlArea from './timer/TimerControlArea';
import { useTimerControls } from './timer/useTimerControls';
import { useActivityPicker } from './useActivityPicker';

type Props = {
  order: Order;
  /** A round button that starts Work at once. The full button also offers the machines. */
  compact?: boolean;
};

/** Starts or stops the timer of `order`. A done order offers no timer, but one can always be stopped. */
export default function TimerButton({ order, compact }: Props) {
  const { t } = useTranslation();
  const controls = useTimerControls();
  const { activeMachines, pickActivity } = useActivityPicker();
  const isRunning = controls.timer?.orderId === order.id;
  if (order.status === 'done' && !isRunning) return null;

  async function handlePress(): Promise<void> {
    if (isRunning) return controls.stopTimer();
    const machineId = compact || activeMachines.length === 0 ? null : await pickActivity();
    if (machineId !== undefined) await controls.startTimer(order, machineId);
  }

  const icon = isRunning ? 'stop' : 'play';
  return (
    <TimerControlArea controls={controls} style={!compact && styles.grow}>
      {compact ? (
        <IconButton
          icon={icon}
          label={t(isRunning ? 'time.timer.stopFor' : 'time.timer.startFor', {
            order: order.title,
          })}
          variant={isRunning ? 'primary' : 'secondary'}
          large
          round
          onPress={handlePress}
        />
      ) : (
        <Button
          label={t(isRunning ? 'time.timer.stopTimer' : 'time.timer.start')}
          icon={icon}
          onPress={handlePress}
        />
      )}
    </TimerControlArea>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
