import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import type { LocationStatus } from '@/hooks/useLocation';
import { useServices } from '@/hooks/useServices';

type Props = {
  status: LocationStatus;
  /** Replaces the default advice. */
  message?: string;
};

/** Says why there is no fix. A denial leads to the app's settings. */
export default function LocationBanner({ status, message }: Props) {
  const { t } = useTranslation();
  const { linking } = useServices();

  if (status !== 'denied' && status !== 'unavailable') {
    return <Banner icon="locate-outline" title={t('maps.location.searching')} message={message} />;
  }
  return (
    <Banner
      tone="warning"
      icon="location-outline"
      title={t(`maps.location.${status}`)}
      message={message ?? t(`maps.location.${status}Hint`)}
      onPress={status === 'denied' ? () => void linking.openSettings() : undefined}
    />
  );
}
