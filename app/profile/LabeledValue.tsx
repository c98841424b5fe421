import { View } from 'react-native';

import Text from '@/components/Text';

type Props = { label: string; value: string };

export default function LabeledValue({ label, value }: Props) {
  return (
    <View accessible>
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
      <Text selectable variant="strong">
        {value}
      </Text>
    </View>
  );
}
