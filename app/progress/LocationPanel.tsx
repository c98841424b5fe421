import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import type { LocationState } from '@/hooks/useLocation';
import { useServices } from '@/hooks/useServices';

type Props = LocationState & { onEnabledChange: (isEnabled: boolean) => void };

export default function LocationPanel({ status, fix, onEnabledChange }: Props) {
  const { t } = useTranslation();
  const { linking } = useServices();

  if (status === 'idle') {
    return (
      <Button
        variant="secondary"
        icon="location-outline"
        label={t('progress.attachLocation')}
        onPress={() => onEnabledChange(true)}
      />
    );
  }

  if (status === 'denied' || status === 'unavailable') {
    return (
      <Banner
        tone="neutral"
        icon="location-outline"
        title={t('progress.noLocation')}
        message={t(status === 'denied' ? 'progress.locationDenied' : 'progress.locationOff')}
        onPress={status === 'denied' ? () => void linking.openSettings() : undefined}
      />
    );
  }

  const removeButton = (
    <IconButton
      icon="close"
      label={t('progress.removeLocation')}
      onPress={() => onEnabledChange(false)}
    />
  );
  if (!fix) {
    return (
      <Banner
        tone="neutral"
        icon="locate-outline"
        title={t('progress.searchingLocation')}
        message={t('progress.searchingHint')}
        trailing={removeButton}
      />
    );
  }
  return (
    <Banner
      icon="location-outline"
      title={t('progress.locationAttached')}
      message={
        fix.accuracyM === null
          ? undefined
          : t('progress.accuracy', { meters: Math.round(fix.accuracyM) })
      }
      trailing={removeButton}
    />
  );
}
