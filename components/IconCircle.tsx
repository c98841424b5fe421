import { StyleSheet, View } from 'react-native';

import Icon, { type IconName } from '@/components/Icon';
import { radius, toneColors, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type Props = { icon: IconName; tone?: Tone; size?: number };

export default function IconCircle({ icon, tone = 'primary', size = 40 }: Props) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];

  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
