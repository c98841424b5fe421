import { StyleSheet, View } from 'react-native';

import Icon from '@/components/Icon';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';

type Props = { locationName: string | null };

export default function LocationLabel({ locationName }: Props) {
  if (!locationName) return null;
  return (
    <View style={styles.row}>
      <Icon name="location-outline" size={16} color="textSecondary" />
      <Text variant="small" color="textSecondary" style={styles.text}>
        {locationName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.xs },
  text: { flexShrink: 1 },
});
