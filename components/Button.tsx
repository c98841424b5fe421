import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { buttonColors, type ButtonVariant } from '@/components/buttonColors';
import Icon, { type IconName } from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import { radius, spacing, touchTarget } from '@/constants/theme';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTheme } from '@/hooks/useTheme';

type Props = {
  label: string;
  /** While a returned promise is pending, the button is busy and ignores taps. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  /** 48 dp instead of 56 dp. */
  compact?: boolean;
  /** Shares the width of a ButtonRow or of the Screen footer. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  grow,
  busy,
  disabled,
  'aria-label': accessibleName = label,
  style,
}: Props) {
  const { colors } = useTheme();
  const { runAction, isRunning } = useSingleFlight(onPress);
  const { foreground, background } = buttonColors[variant];
  const isBusy = busy || isRunning;

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => void runAction()}
      style={[
        styles.button,
        background ? { backgroundColor: colors[background] } : styles.text,
        compact && styles.compact,
        grow && styles.grow,
        disabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={20} color={foreground} />
      )}
      <Text variant="strong" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minWidth: touchTarget.minimum,
    minHeight: touchTarget.primary,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  text: { minHeight: touchTarget.minimum, paddingHorizontal: 0 },
  compact: { minHeight: touchTarget.minimum },
  grow: { flexGrow: 1 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
