import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { MAP_COLORS } from '@/constants/maps';
import { spacing } from '@/constants/theme';
import type { Size } from '@/types/geometry';

import MapViewport, { type MapViewportProps } from './MapViewport';

type Props = Omit<MapViewportProps, 'size' | 'panelHeight'> & {
  /** Floats over the bottom of the map, and scrolls if large text makes it too tall. */
  panel?: ReactNode;
};

/** Fills its parent with a map. The camera depends on the size, so the map waits for the layout. */
export default function MapCanvas({ panel, ...props }: Props) {
  const [size, setSize] = useState<Size | null>(null);
  const [panelHeight, setPanelHeight] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="map-canvas" onLayout={handleLayout} style={styles.canvas}>
      {size && <MapViewport {...props} size={size} panelHeight={panelHeight} />}
      {panel && (
        <ScrollView
          alwaysBounceVertical={false}
          onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
          style={styles.panel}
          contentContainerStyle={styles.panelContent}
        >
          {panel}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, justifyContent: 'flex-end', backgroundColor: MAP_COLORS.land },
  panel: { flexGrow: 0, maxHeight: '55%' },
  panelContent: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
