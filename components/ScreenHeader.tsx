import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '@/components/IconButton';
import Logo from '@/components/Logo';
import Text from '@/components/Text';
import { COMPACT_MAX_FONT_SCALE, spacing, touchTarget } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

type Props = { title: string; hasBackButton: boolean; trailing: ReactNode };

export default function ScreenHeader({ title, hasBackButton, trailing }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        <View style={styles.side}>
          {hasBackButton ? (
            <IconButton
              icon="chevron-back"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          ) : (
            <View style={styles.logo}>
              <Logo size={32} />
            </View>
          )}
        </View>
        <Text
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={trailing ? styles.trailing : styles.side}>{trailing}</View>
      </View>
    </View>
  );
}

// Free space first widens a side to the badge's width, which centers the title. A long title
// therefore moves off center before it wraps.
const SIDE_WIDTH = 112;

const useStyles = createStyles(({ colors }) => ({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTarget.primary,
    paddingHorizontal: spacing.xs,
  },
  side: { flexGrow: 1000, flexBasis: touchTarget.minimum, maxWidth: SIDE_WIDTH },
  logo: { paddingLeft: spacing.md },
  title: { flexGrow: 1, flexShrink: 1, minWidth: 0, paddingHorizontal: spacing.xs },
  trailing: { minWidth: SIDE_WIDTH, alignItems: 'flex-end' },
}));
