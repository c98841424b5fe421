import type { ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';

import Text from '@/components/Text';
import { spacing, typography } from '@/constants/theme';

type Props = Omit<ComponentProps<typeof Text>, 'variant' | 'children'> & {
  variant: 'strong' | 'heading' | 'title';
  children: string;
  /** The width that other content takes from the text's line. */
  reservedWidth?: number;
};

/** The average width of a bold character, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;
/** The padding of the screen and of the card, on both sides. */
const CARD_INSET = 4 * spacing.lg;

/** A name in a card. It grows with the font scale only until its longest word fills the line. */
export default function NameText({ reservedWidth = 0, ...props }: Props) {
  const lineWidth = useWindowDimensions().width - CARD_INSET - reservedWidth;
  const wordLength = Math.max(...props.children.split(/[\s-]/).map((word) => word.length));
  const wordWidth = wordLength * typography[props.variant].fontSize * CHARACTER_WIDTH_RATIO;

  return (
    <Text {...props} maxFontSizeMultiplier={Math.min(2, Math.max(1, lineWidth / wordWidth))} />
  );
}
