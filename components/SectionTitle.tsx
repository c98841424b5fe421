import { StyleSheet } from 'react-native';

import Text from '@/components/Text';
import { spacing } from '@/constants/theme';

type Props = { title: string; count?: number };

export default function SectionTitle({ title, count }: Props) {
  return (
    <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
      {count === undefined ? title : `${title} · ${count}`}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { marginTop: spacing.xs } });
