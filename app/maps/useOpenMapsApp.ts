import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { getNavigationUrl } from '@/domain/externalUrls';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { Coordinates } from '@/types/geometry';

/** Returns a function that hands `destination` to the phone's maps app. */
export function useOpenMapsApp(): (destination: Coordinates) => Promise<void> {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { showToast } = useToast();

  return (destination) =>
    linking
      .openUrl(getNavigationUrl(destination, Platform.OS))
      .catch(() => showToast(t('maps.noMapsApp'), 'error'));
}
