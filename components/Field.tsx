import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import Icon from '@/components/Icon';
import Text from '@/components/Text';
import { spacing, typography } from '@/constants/theme';

type Props = {
  label?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** The label above a form control and the hint or error below it. */
export default function Field({ label, hint, error, children, style }: Props) {
  const errorLineHeight = typography.label.lineHeight * useWindowDimensions().fontScale;

  return (
    <View style={[styles.field, style]}>
      {!!label && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <View style={styles.error}>
          <View style={[styles.errorIcon, { height: errorLineHeight }]}>
            <Icon name="alert-circle" size={18} color="error" />
          </View>
          <Text
            role="alert"
            aria-live="polite"
            variant="label"
            color="error"
            style={styles.errorText}
          >
            {error}
          </Text>
        </View>
      ) : (
        !!hint && (
          <Text variant="small" color="textSecondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorIcon: { justifyContent: 'center' },
  errorText: { flex: 1 },
});
