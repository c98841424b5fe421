import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import Field from '@/components/Field';
import Icon, { type IconName } from '@/components/Icon';
import Text from '@/components/Text';
import { useInputStyles } from '@/components/useInputStyles';
import { spacing, touchTarget, typography } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/useTheme';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  /** Keeps `label` as the accessible name only, as in a search field. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  unit?: string;
  /** An IconButton at the right edge. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export default function TextField({
  label,
  labelHidden,
  hint,
  error,
  icon,
  unit,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={labelHidden ? undefined : label} hint={hint} error={error} style={style}>
      <View
        style={[
          inputStyles.frame,
          isFocused && inputStyles.focused,
          !!error && inputStyles.invalid,
          inputProps.readOnly && inputStyles.readOnly,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {!!unit && (
          <Text variant="small" color="textSecondary">
            {unit}
          </Text>
        )}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget.minimum,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
  trailing: { marginRight: -spacing.md },
}));
