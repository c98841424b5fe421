import { StyleSheet, View } from 'react-native';

import Text from '@/components/Text';
import { radius, toneColors, type Tone } from '@/constants/theme';
import { getInitials } from '@/domain/text';
import { useTheme } from '@/hooks/useTheme';

type Props = { name: string; size?: number; tone?: Tone };

const PERSON_TONES = ['primary', 'success', 'warning'] as const;

/** Hashes `name` to a tone, so that a person has the same color on every screen. */
export function getPersonTone(name: string): Tone {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return PERSON_TONES[hash % PERSON_TONES.length] ?? 'primary';
}

export default function Avatar({ name, size = 44, tone = getPersonTone(name) }: Props) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Text
        variant="strong"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
