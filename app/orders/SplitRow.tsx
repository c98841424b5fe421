import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

/** Puts its children at the two ends of a line, and on separate lines when they do not fit. */
export default function SplitRow({ style, ...props }: ViewProps) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
