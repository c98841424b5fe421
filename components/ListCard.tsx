import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Card from '@/components/Card';
import Divider from '@/components/Divider';
import { spacing } from '@/constants/theme';

type Props = { children: ReactNode };

/** A card of ListRows with a divider between them. */
export default function ListCard({ children }: Props) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).flatMap((row, index) =>
        index === 0 ? [row] : [<Divider key={`divider-${index}`} />, row],
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: spacing.xs } });
