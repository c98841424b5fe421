import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import Card from '@/components/Card';
import EmptyState from '@/components/EmptyState';
import { spacing } from '@/constants/theme';

/** An EmptyState that is readable on the dark background of a MediaScreen. */
export default function MediaMessage(props: ComponentProps<typeof EmptyState>) {
  return (
    <Card style={styles.card}>
      <EmptyState tone="neutral" {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { margin: spacing.lg, padding: 0 } });
