import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import Field from '@/components/Field';
import Icon, { type IconName } from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import { useInputStyles } from '@/components/useInputStyles';
import { spacing } from '@/constants/theme';

type Props = {
  label: string;
  value?: string | null;
  placeholder?: string;
  onPress: () => void;
  icon?: IconName;
  hint?: string;
  error?: string;
  readOnly?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A field whose value comes from a picker. Its accessible name is "label: value". */
export default function SelectField({
  label,
  value,
  placeholder = '',
  onPress,
  icon,
  hint,
  error,
  readOnly,
  style,
}: Props) {
  const inputStyles = useInputStyles();
  const text = value || placeholder;

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Touchable
        aria-label={`${label}: ${text}`}
        disabled={readOnly}
        onPress={onPress}
        style={[
          inputStyles.frame,
          !!error && inputStyles.invalid,
          readOnly && inputStyles.readOnly,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <Text color={value ? 'text' : 'textSecondary'} style={styles.value}>
          {text}
        </Text>
        {!readOnly && <Icon name="chevron-down" size={18} color="textSecondary" />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: spacing.sm } });
