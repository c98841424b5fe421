import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import EmptyState from '@/components/EmptyState';
import { spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

/** The error boundaries' fallback. It must render without any provider. */
export default function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('common.crashTitle')}
        hint={t('common.crashHint')}
        action={{ label: t('common.crashAction'), icon: 'refresh', onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, padding: spacing.lg, backgroundColor: colors.background },
}));
