import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/Icon';
import Pill from '@/components/Pill';
import Touchable from '@/components/Touchable';
import { COMPACT_MAX_FONT_SCALE, spacing, touchTarget, type Tone } from '@/constants/theme';
import type { SyncState } from '@/domain/syncState';
import { useSyncState, useSyncStatus } from '@/hooks/useSync';

export const SYNC_STATE_APPEARANCES: Record<SyncState, { icon: IconName; tone: Tone }> = {
  offline: { icon: 'cloud-offline-outline', tone: 'neutral' },
  refused: { icon: 'alert-circle-outline', tone: 'error' },
  pending: { icon: 'cloud-upload-outline', tone: 'warning' },
  loading: { icon: 'cloud-download-outline', tone: 'primary' },
  synced: { icon: 'cloud-done-outline', tone: 'success' },
};

export default function SyncBadge() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unsentCount } = useSyncStatus();
  const state = useSyncState();
  const label = t(`sync.badge.${state === 'refused' ? 'pending' : state}`, {
    count: unsentCount,
  });

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t('sync.badgeHint')}
      onPress={() => navigation.navigate('Sync')}
      style={styles.badge}
    >
      <Pill
        label={label}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        {...SYNC_STATE_APPEARANCES[state]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    justifyContent: 'center',
    minHeight: touchTarget.minimum,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
});
