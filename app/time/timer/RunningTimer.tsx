import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import ButtonRow from '@/components/ButtonRow';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import { spacing, touchTarget } from '@/constants/theme';
import { isRunningLong } from '@/domain/timer';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import type { TimeEntry } from '@/types/models';

import { useActivityPicker } from '../useActivityPicker';
import { formatOrderLabel, useEntryLabels } from '../useEntryLabels';
import TimerClock from './TimerClock';
import type { TimerControls } from './useTimerControls';

type Props = { timer: TimeEntry; controls: TimerControls };

export default function RunningTimer({ timer, controls }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormat();
  const { getMachineName, formatBreak, formatTimerStart } = useEntryLabels();
  const { activeMachines, pickActivity } = useActivityPicker();
  const now = useNow();

  const { breakStartedAt } = timer;
  const activity = getMachineName(timer.machineId) ?? t('time.types.work');
  const canSwitch = activeMachines.length > 0 || timer.type === 'machine';

  async function handleSwitch(): Promise<void> {
    const machineId = await pickActivity();
    if (machineId !== undefined) await controls.switchActivity(machineId);
  }

  return (
    <>
      <View style={styles.header}>
        <Touchable
          aria-label={t('time.timer.changeActivity', { activity })}
          disabled={!canSwitch}
          onPress={handleSwitch}
          style={styles.activity}
        >
          <Icon
            name={breakStartedAt ? 'pause-circle' : 'radio-button-on'}
            size={18}
            color="onTimerCard"
          />
          <Text variant="label" color="onTimerCard" style={styles.shrink}>
            {activity}
          </Text>
          {canSwitch && <Icon name="chevron-down" size={16} color="onTimerCard" />}
        </Touchable>
        <Text variant="label" color="onTimerCard" tabular style={styles.since}>
          {breakStartedAt
            ? t('time.timer.onBreak', { time: formatTime(breakStartedAt) })
            : t('time.timer.since', { time: formatTimerStart(timer.start) })}
        </Text>
      </View>
      <Touchable onPress={() => navigation.navigate('OrderDetail', { orderId: timer.orderId })}>
        <View style={styles.clock}>
          <TimerClock timer={timer} />
          <Text variant="small" color="onTimerCard">
            {formatBreak(timer.breakMin)}
          </Text>
        </View>
        <Text color="onTimerCard">{formatOrderLabel(timer)}</Text>
      </Touchable>
      <ButtonRow>
        <Button
          label={t(breakStartedAt ? 'time.timer.resume' : 'time.timer.break')}
          icon={breakStartedAt ? 'play' : 'cafe-outline'}
          variant={breakStartedAt ? 'timerPrimary' : 'timerSecondary'}
          grow
          onPress={controls.toggleBreak}
        />
        <Button
          label={t('time.timer.stop')}
          icon="stop"
          variant={breakStartedAt ? 'timerSecondary' : 'timerPrimary'}
          grow
          onPress={controls.stopTimer}
        />
      </ButtonRow>
      {isRunningLong(timer, now) && (
        <Banner
          tone="warning"
          title={t('time.timer.longTitle')}
          message={t('time.timer.longMessage')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep the full touch target without adding height to the card.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: -spacing.md,
    marginBottom: -spacing.lg,
  },
  activity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: touchTarget.minimum,
  },
  since: { paddingVertical: spacing.sm },
  clock: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  shrink: { flexShrink: 1 },
});
