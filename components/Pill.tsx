import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import Icon, { type IconName } from '@/components/Icon';
import Text from '@/components/Text';
import { radius, spacing, toneColors, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type Props = {
  label: string;
  icon: IconName;
  tone?: Tone;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
};

export default function Pill({
  label,
  icon,
  tone = 'neutral',
  maxFontSizeMultiplier = 2,
  style,
}: Props) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];

  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} size={15} color={foreground} />
      <Text
        variant="captionStrong"
        color={foreground}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
