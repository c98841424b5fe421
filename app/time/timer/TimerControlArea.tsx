import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import CorrectionSheet from './CorrectionSheet';
import type { TimerControls } from './useTimerControls';

type Props = { controls: TimerControls; children: ReactNode; style?: StyleProp<ViewStyle> };

/**
 * Holds the buttons of `controls`. After an action it swallows taps for a moment, because the
 * second half of a double tap would hit the button that has taken the first one's position.
 */
export default function TimerControlArea({ controls, children, style }: Props) {
  const { correction, isReady, finishTimer, cancelCorrection } = controls;

  return (
    <View style={[style, !isReady && styles.locked]}>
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

const styles = StyleSheet.create({ locked: { pointerEvents: 'box-only' } });
