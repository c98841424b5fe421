import { radius, spacing, touchTarget } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

/** The frame shared by TextField and SelectField. */
export const useInputStyles = createStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: touchTarget.minimum + 4,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.errorAccent, boxShadow: `0 0 0 1px ${colors.errorAccent}` },
  readOnly: { borderColor: colors.border, backgroundColor: colors.background },
}));
