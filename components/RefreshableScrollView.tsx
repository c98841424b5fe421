import { RefreshControl, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { spacing } from '@/constants/theme';
import { useRefresh } from '@/hooks/useSync';
import { useTheme } from '@/hooks/useTheme';

/** Padded content with pull to refresh, for a part of a Screen that does not scroll itself. */
export default function RefreshableScrollView({
  contentContainerStyle,
  ...props
}: ScrollViewProps) {
  const { colors } = useTheme();
  const { isRefreshing, refresh } = useRefresh();

  return (
    <ScrollView
      contentContainerStyle={[styles.content, contentContainerStyle]}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
