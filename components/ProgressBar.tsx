import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radius, toneColors, type Tone } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/useTheme';

type Props = {
  /** Clamped to 0..100. */
  percent: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
};

export default function ProgressBar({ percent, label, tone = 'primary', style }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const value = Math.round(Math.min(100, Math.max(0, percent)));
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${value}%` as const) }), [value]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      style={[styles.track, style]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: colors[toneColors[tone].accent] }, widthStyle]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radius.full },
}));
