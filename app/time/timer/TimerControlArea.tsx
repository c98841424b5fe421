import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import CorrectionSheet from './CorrectionSheet';
import type { TimerControls } from './useTimerControls';

type Props = { controls: TimerControls; children: ReactNode; style?: StyleProp<ViewStyle> };

/** Holds the buttons of `controls`, guards them against double taps, and opens the correction. */
export default function TimerControlArea({ controls, children, style }: Props) {
  const { correction, lockStyle, finishTimer, cancelCorrection } = controls;

  return (
    <View style={[style, lockStyle]}>
      {children}
      {correction && (
        <CorrectionSheet
          request={correction}
          onStop={(values) => finishTimer(correction, values)}
          onClose={cancelCorrection}
        />
      )}
    </View>
  );
}
