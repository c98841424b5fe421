import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

/** A row of buttons, chips or pills that wraps on narrow screens and with large text. */
export default function ButtonRow({ style, ...props }: ViewProps) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
