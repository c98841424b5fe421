import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import Touchable from '@/components/Touchable';
import { radius, spacing, toneColors, type Tone } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/useTheme';

type Props = {
  children: ReactNode;
  /** Draws a 4 px left border in the tone's accent color. */
  tone?: Tone;
  /** Makes the card one button; it must then contain no other control. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export default function Card({ tone, onPress, style, ...props }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    tone && { borderLeftWidth: 4, borderLeftColor: colors[toneColors[tone].accent] },
    style,
  ];

  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...props} />;
  return <View style={cardStyle} {...props} />;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
