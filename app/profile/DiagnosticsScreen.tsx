import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import Card from '@/components/Card';
import type { IconName } from '@/components/Icon';
import ListCard from '@/components/ListCard';
import ListRow from '@/components/ListRow';
import Pill from '@/components/Pill';
import Screen from '@/components/Screen';
import { spacing, type Tone } from '@/constants/theme';
import { useDiagnostics } from '@/hooks/useDiagnostics';
import { useFormat } from '@/hooks/useFormat';
import { useLastSync } from '@/hooks/useSync';

import LabeledValue from './LabeledValue';

type Status = { label: string; icon: IconName; tone: Tone };

const buildPassedStatus = (label: string): Status => ({
  label,
  icon: 'checkmark-circle-outline',
  tone: 'success',
});
const buildFailedStatus = (label: string): Status => ({
  label,
  icon: 'close-circle-outline',
  tone: 'error',
});

export default function DiagnosticsScreen() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { lastSyncedAt } = useLastSync();
  const { hasNetwork, isUnmetered, isSocketDropped, serverUrl, health, healthError, checkServer } =
    useDiagnostics();

  function getNetworkStatus(): Status {
    if (!hasNetwork) return buildFailedStatus(t('profile.diagnostics.noNetwork'));
    return buildPassedStatus(t(`profile.diagnostics.${isUnmetered ? 'wifi' : 'cellular'}`));
  }

  function getServerStatus(): Status {
    if (healthError) return buildFailedStatus(t('profile.diagnostics.unreachable'));
    if (!health)
      return { label: t('profile.diagnostics.checking'), icon: 'time-outline', tone: 'neutral' };
    return buildPassedStatus(
      t('profile.diagnostics.reachable', { responseTimeMs: health.responseTimeMs }),
    );
  }

  function getLiveUpdateStatus(): Status {
    return hasNetwork && !isSocketDropped && health?.redis !== 'unavailable'
      ? buildPassedStatus(t('profile.diagnostics.connected'))
      : buildFailedStatus(t('profile.diagnostics.disconnected'));
  }

  return (
    <Screen
      title={t('profile.diagnostics.title')}
      footer={
        <Button
          grow
          icon="refresh"
          label={t('profile.diagnostics.checkAgain')}
          busy={!health && !healthError}
          onPress={checkServer}
        />
      }
    >
      <ListCard>
        <ListRow icon="cellular-outline" title={t('profile.diagnostics.network')}>
          <Pill style={styles.status} {...getNetworkStatus()} />
        </ListRow>
        <ListRow icon="server-outline" title={t('profile.diagnostics.server')}>
          <Pill style={styles.status} {...getServerStatus()} />
        </ListRow>
        <ListRow icon="flash-outline" title={t('profile.diagnostics.liveUpdates')}>
          <Pill style={styles.status} {...getLiveUpdateStatus()} />
        </ListRow>
      </ListCard>
      {healthError && (
        <Banner
          title={t('profile.diagnostics.offlineTitle')}
          message={t('profile.diagnostics.offlineHint')}
        />
      )}
      <Card style={styles.details}>
        <LabeledValue
          label={t('profile.diagnostics.lastSync')}
          value={lastSyncedAt ? formatDateTime(lastSyncedAt) : t('sync.neverSynced')}
        />
        {!!serverUrl && (
          <LabeledValue label={t('profile.diagnostics.serverUrl')} value={serverUrl} />
        )}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: spacing.xs },
  details: { gap: spacing.md },
});
