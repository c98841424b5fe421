import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import Card from '@/components/Card';
import { radius, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

type Props = { cardCount?: number; style?: StyleProp<ViewStyle> };

const LINE_WIDTHS = ['35%', '80%', '55%'] as const;

export default function Skeleton({ cardCount = 3, style }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, style]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.list}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: spacing.md },
  line: { height: 14, borderRadius: radius.full, backgroundColor: colors.border },
}));
