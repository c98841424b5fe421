import Button from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { radius, spacing, touchTarget } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

type Props = { label: string; icon: IconName; onPress: () => unknown };

/** Bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_INSET = touchTarget.primary + 2 * spacing.lg;

export default function FloatingButton(props: Props) {
  const styles = useStyles();

  return <Button {...props} style={styles.button} />;
}

const useStyles = createStyles(({ shadows }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    maxWidth: '90%',
    paddingHorizontal: spacing.xl,
    borderRadius: radius.full,
    boxShadow: shadows.floating,
  },
}));
