import { View, type StyleProp, type ViewStyle } from 'react-native';

import Text from '@/components/Text';
import { COMPACT_MAX_FONT_SCALE, radius } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

type Props = { count: number; style?: StyleProp<ViewStyle> };

/** Decorative: the surrounding control names the count. Renders nothing for 0. */
export default function UnreadBadge({ count, style }: Props) {
  const styles = useStyles();
  if (count === 0) return null;

  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text
        variant="captionStrong"
        color="onPrimary"
        align="center"
        tabular
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    minWidth: 24,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
