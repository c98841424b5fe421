import PickerSheet from '@/components/PickerSheet';
import { radius, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { DateTimePickerProps } from '@/types/adapters/time';

export default function BrowserDateTimePicker({ mode, ...sheetProps }: DateTimePickerProps) {
  const { colors, isDark } = useTheme();

  return (
    <PickerSheet
      {...sheetProps}
      renderInput={(value, onChange) => (
        <input
          type={mode}
          aria-label={sheetProps.title}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          style={{
            padding: spacing.md,
            border: `1px solid ${colors.inputBorder}`,
            borderRadius: radius.input,
            background: colors.surface,
            color: colors.text,
            colorScheme: isDark ? 'dark' : 'light',
            fontFamily: 'system-ui',
            fontSize: typography.title.fontSize,
          }}
        />
      )}
    />
  );
}
