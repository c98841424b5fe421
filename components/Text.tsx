import { Text as NativeText, type TextProps } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, typography, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type Props = TextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, for times and quantities. */
  tabular?: boolean;
};

// Large styles grow less than body text, as the platforms' own text styles do.
const MAX_FONT_SCALES: Partial<Record<keyof typeof typography, number>> = {
  title: 1.5,
  timer: COMPACT_MAX_FONT_SCALE,
};

export default function Text({
  variant = 'body',
  color = 'text',
  align,
  tabular,
  style,
  ...props
}: Props) {
  const { colors } = useTheme();

  return (
    <NativeText
      // German compounds often exceed a line.
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        (tabular || variant === 'timer') && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
