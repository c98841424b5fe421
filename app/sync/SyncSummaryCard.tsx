import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '@/components/Card';
import IconCircle from '@/components/IconCircle';
import { SYNC_STATE_APPEARANCES } from '@/components/SyncBadge';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLastSync, useSyncState } from '@/hooks/useSync';

/** While the state is `synced`, the only items are notices. */
type Props = { hasItems: boolean };

export default function SyncSummaryCard({ hasItems }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { lastSyncedAt } = useLastSync();
  const state = useSyncState();
  // On a small screen the picture would push the first item's buttons out of view.
  const isCompact = useIsNarrow() && hasItems;

  return (
    <Card style={[styles.card, !isCompact && styles.spacious]}>
      {!isCompact && <IconCircle size={64} {...SYNC_STATE_APPEARANCES[state]} />}
      <Text role="heading" variant="heading" align="center">
        {t(`sync.summary.${state}.title`)}
      </Text>
      <View>
        <Text variant="small" color="textSecondary" align="center">
          {t(state === 'synced' && hasItems ? 'sync.noticesHint' : `sync.summary.${state}.hint`)}
        </Text>
        <Text variant="small" color="textSecondary" align="center">
          {lastSyncedAt
            ? t('sync.lastSynced', { time: formatDateTime(lastSyncedAt) })
            : t('sync.neverSynced')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  spacious: { paddingVertical: spacing.xl },
});
