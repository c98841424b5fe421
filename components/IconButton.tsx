import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { buttonColors, type ButtonVariant } from '@/components/buttonColors';
import Icon, { type IconName } from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { radius, touchTarget } from '@/constants/theme';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTheme } from '@/hooks/useTheme';

type Props = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** While a returned promise is pending, the button ignores taps. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  /** 56 dp instead of 48 dp. */
  large?: boolean;
  round?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'text',
  large,
  round,
  disabled,
  style,
}: Props) {
  const { colors } = useTheme();
  const { runAction, isRunning } = useSingleFlight(onPress);
  const { foreground, background } = buttonColors[variant];
  const size = large ? touchTarget.primary : touchTarget.minimum;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isRunning}
      disabled={disabled || isRunning}
      onPress={() => void runAction()}
      style={[
        styles.button,
        { width: size, height: size, borderRadius: round ? radius.full : radius.card },
        background && { backgroundColor: colors[background] },
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={24} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.45 },
});
