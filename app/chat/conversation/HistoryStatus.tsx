import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import Text from '@/components/Text';
import { spacing, touchTarget } from '@/constants/theme';
import type { MessageHistory } from '@/hooks/useMessages';
import { useIsOnline } from '@/hooks/useSync';
import { useTheme } from '@/hooks/useTheme';

type Props = { history: MessageHistory };

/** Stands above the oldest loaded message while there are older ones. */
export default function HistoryStatus({ history: { hasFailed, loadOlder } }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const retryFailedLoad = useEffectEvent(() => hasFailed && loadOlder());

  useEffect(() => {
    if (isOnline) retryFailedLoad();
  }, [isOnline]);

  function renderContent() {
    if (!isOnline) {
      return (
        <Text variant="small" color="textSecondary" align="center">
          {t('chat.olderOffline')}
        </Text>
      );
    }
    if (!hasFailed) {
      return <ActivityIndicator color={colors.accent} aria-label={t('common.loading')} />;
    }
    return (
      <Button
        compact
        variant="secondary"
        icon="refresh"
        label={t('chat.loadOlder')}
        onPress={() => loadOlder()}
      />
    );
  }

  return <View style={styles.container}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  // One height for all states keeps the messages from moving.
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: touchTarget.minimum + 2 * spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
