import { StyleSheet } from 'react-native';

import Text from '@/components/Text';
import { COMPACT_MAX_FONT_SCALE, typography } from '@/constants/theme';
import { getWorkedSeconds } from '@/domain/timer';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import type { TimeEntry } from '@/types/models';

type Props = { timer: TimeEntry };

/** The only component that renders every second. */
export default function TimerClock({ timer }: Props) {
  const { formatDuration } = useFormat();
  const workedSeconds = getWorkedSeconds(timer, useNow(1000));

  return (
    <Text role="timer" variant="timer" color="onTimerCard">
      {formatDuration(Math.floor(workedSeconds / 60))}
      <Text
        variant="title"
        color="onTimerCard"
        tabular
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.seconds}
      >
        :{String(workedSeconds % 60).padStart(2, '0')}
      </Text>
    </Text>
  );
}

// A nested text's line height would replace that of the whole line on the phone.
const styles = StyleSheet.create({ seconds: { lineHeight: typography.timer.lineHeight } });
