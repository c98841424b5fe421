import { useTranslation } from 'react-i18next';

import { getDirection, getDistanceM, roundDistance } from '@/domain/geometry';
import { useFormat } from '@/hooks/useFormat';
import type { Coordinates } from '@/types/geometry';

export function useDistanceText() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();

  /** `340 m south-west` */
  function formatDistance(from: Coordinates, to: Coordinates): string {
    const { value, unit } = roundDistance(getDistanceM(from, to));
    return `${formatNumber(value)} ${unit} ${t(`maps.directions.${getDirection(from, to)}`)}`;
  }

  return { formatDistance };
}
