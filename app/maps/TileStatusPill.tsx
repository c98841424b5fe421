import { useTranslation } from 'react-i18next';

import Pill from '@/components/Pill';
import { useTileDownload } from '@/hooks/useSavedTiles';
import { useIsOnline } from '@/hooks/useSync';
import type { Schemas } from '@/types/models';

type Props = { orderMap: Schemas['OrderMap'] | undefined; isOrderDone: boolean };

export default function TileStatusPill({ orderMap, isOrderDone }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { tileCount, savedCount, hasFailed } = useTileDownload(orderMap);

  if (orderMap && tileCount === 0) return <Pill icon="map-outline" label={t('maps.tiles.none')} />;

  // The tiles of a done order are evicted when the map closes.
  if (orderMap && !isOrderDone) {
    if (savedCount === tileCount) {
      return <Pill tone="success" icon="checkmark-circle-outline" label={t('maps.tiles.saved')} />;
    }
    if (isOnline && !hasFailed) {
      const label = t('maps.tiles.saving', { percent: Math.floor((100 * savedCount) / tileCount) });
      return <Pill tone="primary" icon="cloud-download-outline" label={label} />;
    }
    if (savedCount > 0) {
      return <Pill tone="warning" icon="warning-outline" label={t('maps.tiles.partial')} />;
    }
  }
  return <Pill tone="warning" icon="cloud-offline-outline" label={t('maps.tiles.notSaved')} />;
}
