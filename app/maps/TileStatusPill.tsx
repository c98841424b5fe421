import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import Pill from '@/components/Pill';
import { COMPACT_MAX_FONT_SCALE, type Tone } from '@/constants/theme';
import { useTileDownload } from '@/hooks/useSavedTiles';
import { useIsOnline } from '@/hooks/useSync';
import type { Schemas } from '@/types/models';

type Props = { orderMap: Schemas['OrderMap'] | undefined; isOrderDone: boolean };

const STATUS_PILLS = {
  saved: { icon: 'checkmark-circle-outline', tone: 'success' },
  saving: { icon: 'cloud-download-outline', tone: 'primary' },
  partial: { icon: 'warning-outline', tone: 'warning' },
  notSaved: { icon: 'cloud-offline-outline', tone: 'warning' },
  none: { icon: 'map-outline', tone: 'neutral' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

export default function TileStatusPill({ orderMap, isOrderDone }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { tileCount, savedCount, hasFailed } = useTileDownload(orderMap);

  function getStatus(): keyof typeof STATUS_PILLS {
    if (!orderMap) return 'notSaved';
    if (tileCount === 0) return 'none';
    // The tiles of a done order are evicted after the map closes.
    if (isOrderDone) return 'notSaved';
    if (savedCount === tileCount) return 'saved';
    if (isOnline && !hasFailed) return 'saving';
    return savedCount > 0 ? 'partial' : 'notSaved';
  }

  const status = getStatus();

  return (
    <Pill
      {...STATUS_PILLS[status]}
      label={t(`maps.tiles.${status}`, { percent: Math.floor((100 * savedCount) / tileCount) })}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    />
  );
}
