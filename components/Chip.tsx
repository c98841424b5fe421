import Icon, { type IconName } from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import { radius, spacing, touchTarget } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  selected?: boolean;
  /** Defaults to `radio` when `selected` is given, and to `button` otherwise. */
  role?: 'button' | 'radio' | 'checkbox';
  disabled?: boolean;
  /** Shares the width of a ButtonRow. */
  grow?: boolean;
};

export default function Chip({ label, onPress, icon, selected, role, disabled, grow }: Props) {
  const styles = useStyles();
  const foreground = selected ? 'onPrimary' : 'primary';

  return (
    <Touchable
      role={role ?? (selected === undefined ? 'button' : 'radio')}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.chip,
        grow && styles.grow,
        selected && styles.selected,
        disabled && !selected && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minWidth: touchTarget.minimum,
    minHeight: touchTarget.minimum,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.primaryTint,
  },
  grow: { flexGrow: 1 },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
