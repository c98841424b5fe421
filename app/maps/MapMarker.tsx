import Ionicons from '@expo/vector-icons/Ionicons';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAP_COLORS } from '@/constants/maps';
import { lightTheme, radius } from '@/constants/theme';
import type { MapFeatures } from '@/types/adapters/maps';
import type { Coordinates } from '@/types/geometry';

export type MarkerData = {
  key: string;
  kind: 'rescuePoint' | 'meetingPoint' | 'position';
  coordinates: Coordinates;
  number?: string;
};

type Props = { marker: MarkerData };

/** Every marker is centred in a square of this size. */
export const MARKER_SIZE = 40;

/** Returns the markers to draw, bottom first. */
export function listMarkers({ rescuePoints = [], meetingPoint, fix }: MapFeatures): MarkerData[] {
  const markers = rescuePoints.map((point, index): MarkerData => ({
    key: `rescuePoint-${index}`,
    kind: 'rescuePoint',
    coordinates: point,
    number: point.number,
  }));
  if (meetingPoint) {
    markers.push({ key: 'meetingPoint', kind: 'meetingPoint', coordinates: meetingPoint });
  }
  if (fix) markers.push({ key: 'position', kind: 'position', coordinates: fix });
  return markers;
}

export default function MapMarker({ marker: { kind, number } }: Props) {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t(`maps.${kind}`, { number })} style={styles.frame}>
      <View style={[styles.marker, styles[kind]]}>
        {kind !== 'position' && (
          <Ionicons
            name={kind === 'meetingPoint' ? 'flag' : 'medkit'}
            size={16}
            color={MAP_COLORS.onMarker}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: MAP_COLORS.onMarker,
    borderRadius: radius.full,
    boxShadow: lightTheme.shadows.card,
  },
  rescuePoint: { width: 32, height: 32, borderRadius: 8, backgroundColor: MAP_COLORS.rescuePoint },
  meetingPoint: { width: 38, height: 38, backgroundColor: MAP_COLORS.meetingPoint },
  position: { width: 22, height: 22, backgroundColor: MAP_COLORS.position },
});
