import { useActionSheet } from '@expo/react-native-action-sheet';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type OptionPickerRequest<Value> = {
  title?: string;
  options: readonly { label: string; value: Value; destructive?: boolean }[];
};

/** Returns a function that shows an action sheet and resolves to the value, or undefined on cancel. */
export function useOptionPicker() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { showActionSheetWithOptions } = useActionSheet();

  return function pickOption<Value>({
    title,
    options,
  }: OptionPickerRequest<Value>): Promise<Value | undefined> {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      showActionSheetWithOptions(
        {
          title,
          options: [...options.map(({ label }) => label), t('common.cancel')],
          cancelButtonIndex: options.length,
          destructiveButtonIndex: options.flatMap(({ destructive }, index) =>
            destructive ? [index] : [],
          ),
          destructiveColor: colors.error,
          tintColor: colors.primary,
          textStyle: typography.strong,
          titleTextStyle: { ...typography.label, color: colors.textSecondary },
          showSeparators: true,
          separatorStyle: { backgroundColor: colors.border },
          containerStyle: {
            paddingBottom: insets.bottom,
            borderTopLeftRadius: radius.sheet,
            borderTopRightRadius: radius.sheet,
            backgroundColor: colors.surface,
          },
        },
        (index) => resolve(options[index ?? options.length]?.value),
      );
    });
  };
}
