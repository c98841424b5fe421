import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import ButtonRow from '@/components/ButtonRow';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { Order } from '@/types/models';

import { useActivityPicker } from '../useActivityPicker';
import { joinParts, TYPE_ICONS } from '../useEntryLabels';
import type { TimerControls } from './useTimerControls';

type Props = { order: Order; controls: TimerControls };

/** A long order title fits up to this scale, and the other lines must stay smaller than the title. */
const MAX_FONT_SCALE = 1.5;

/** Starts the timer on `order` with one tap, as Work or on the machine that was used last. */
export default function ContinueOrder({ order, controls: { entries, startTimer } }: Props) {
  const { t } = useTranslation();
  const { activeMachines, pickMachine } = useActivityPicker();
  const isNarrow = useIsNarrow();
  const lastMachineId = entries.findLast((entry) => entry.machineId)?.machineId;
  const lastMachine = activeMachines.find(({ id }) => id === lastMachineId);
  const workLabel = t('time.types.work');
  const machineLabel = lastMachine?.name ?? t('time.types.machine');

  async function handleStartMachine(): Promise<void> {
    const machineId = lastMachine?.id ?? (await pickMachine());
    if (machineId) await startTimer(order, machineId);
  }

  return (
    <>
      <View style={styles.texts}>
        <Text variant="label" color="onTimerCard" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('time.timer.continue')}
        </Text>
        <Text
          variant={isNarrow ? 'heading' : 'title'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          color="onTimerCard"
        >
          {order.title}
        </Text>
        <Text color="onTimerCard" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {joinParts(order.number, order.locationName)}
        </Text>
      </View>
      <ButtonRow>
        <Button
          label={workLabel}
          aria-label={t('time.timer.continueWith', { activity: workLabel })}
          icon="play"
          variant="timerPrimary"
          grow
          onPress={() => startTimer(order, null)}
        />
        {activeMachines.length > 0 && (
          <Button
            label={machineLabel}
            aria-label={t('time.timer.continueWith', { activity: machineLabel })}
            icon={TYPE_ICONS.machine}
            variant="timerSecondary"
            grow
            onPress={handleStartMachine}
          />
        )}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ texts: { gap: spacing.xs } });
