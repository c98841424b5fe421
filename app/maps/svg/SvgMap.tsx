import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import MapMarker, { listMarkers, MARKER_SIZE } from '@/app/maps/MapMarker';
import { projectToViewport } from '@/domain/mapProjection';
import type { MapViewProps } from '@/types/adapters/maps';

import ShapeLayer from './ShapeLayer';
import TileLayer from './TileLayer';
import { useMapGestures } from './useMapGestures';

/** The map for phones on which react-native-maps cannot run: Android without a Google Maps key. */
export default function SvgMap(props: MapViewProps) {
  const { size, savedTiles, boundaryParts = [], fix } = props;
  const { t } = useTranslation();
  const { gesture, camera } = useMapGestures(props);

  return (
    <GestureDetector gesture={gesture}>
      <View role="region" aria-label={t('maps.map')} collapsable={false} style={styles.map}>
        <View style={styles.layers}>
          <TileLayer camera={camera} size={size} savedTiles={savedTiles} />
          <ShapeLayer camera={camera} size={size} boundaryParts={boundaryParts} fix={fix} />
          {listMarkers(props).map((marker) => {
            const { x, y } = projectToViewport(marker.coordinates, camera, size);
            return (
              <View key={marker.key} style={[styles.marker, { left: x, top: y }]}>
                <MapMarker marker={marker} />
              </View>
            );
          })}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  layers: { flex: 1, pointerEvents: 'none' },
  marker: { position: 'absolute', margin: -MARKER_SIZE / 2 },
});
