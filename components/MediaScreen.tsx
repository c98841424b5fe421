import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '@/components/IconButton';
import Text from '@/components/Text';
import { COMPACT_MAX_FONT_SCALE, spacing, touchTarget } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

type Props = { title: string; onClose: () => void; children: ReactNode; controls?: ReactNode };

/** The frame of the camera and the photo viewer, which are dark in both themes. */
export default function MediaScreen({ title, onClose, children, controls }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <IconButton
          large
          variant="media"
          icon="close"
          label={t('common.close')}
          onPress={onClose}
        />
        <Text
          role="heading"
          aria-live="polite"
          variant="heading"
          color="onMedia"
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      <View style={styles.content}>{children}</View>
      {controls && <View style={styles.controls}>{controls}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: touchTarget.primary },
  title: { flex: 1 },
  content: { flex: 1, justifyContent: 'center' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
}));
