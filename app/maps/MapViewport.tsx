import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import overviewMap from '@/assets/overview-map.json';
import type { IconName } from '@/components/Icon';
import IconButton from '@/components/IconButton';
import Text from '@/components/Text';
import { DETAIL_ZOOM } from '@/constants/maps';
import { COMPACT_MAX_FONT_SCALE, spacing } from '@/constants/theme';
import { fitCamera, panCamera, zoomCamera } from '@/domain/mapProjection';
import { useSavedTiles } from '@/hooks/useSavedTiles';
import { useServices } from '@/hooks/useServices';
import { createStyles } from '@/hooks/useTheme';
import type { MapFeatures } from '@/types/adapters/maps';
import type { Bounds, Coordinates, MapCamera, Size } from '@/types/geometry';
import type { Schemas } from '@/types/models';

export type MapViewportProps = MapFeatures & {
  size: Size;
  /** How much of the map's bottom is covered. */
  panelHeight: number;
  /** What the map shows until the user moves it; null shows the whole overview map. */
  bounds: Bounds | null;
  orderMap?: Schemas['OrderMap'];
  /** Shown at the top left. */
  status?: ReactNode;
  /** Without it, a tap centres the map, so that nobody has to drag with gloves on. */
  onPick?: (coordinates: Coordinates) => void;
};

type Control = { icon: IconName; label: string; camera: MapCamera | null };

const FIT_PADDING = 44;

export default function MapViewport(props: MapViewportProps) {
  const { panelHeight, bounds, orderMap, status, onPick, size, ...features } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapView } = useServices();
  const [movedCamera, setMovedCamera] = useState<MapCamera | null>(null);

  const fittedCamera = useMemo(() => {
    const fitted = fitCamera(bounds ?? overviewMap.bounds, {
      width: size.width - 2 * FIT_PADDING,
      height: size.height - panelHeight - 2 * FIT_PADDING,
    });
    return panCamera(fitted, { x: 0, y: -panelHeight / 2 });
  }, [bounds, size, panelHeight]);
  const camera = movedCamera ?? fittedCamera;
  const { savedTiles, attribution } = useSavedTiles(orderMap, camera, size);

  /** Returns the camera that has `center` in the middle of the area above the panel. */
  function centerCamera(center: Coordinates, zoom: number): MapCamera {
    return panCamera({ center, zoom }, { x: 0, y: -panelHeight / 2 });
  }

  function getZoomedCamera(zoomDelta: number): MapCamera {
    const { center, zoom } = zoomCamera(panCamera(camera, { x: 0, y: panelHeight / 2 }), zoomDelta);
    return centerCamera(center, zoom);
  }

  const controls: Control[] = [
    { icon: 'add', label: t('maps.zoomIn'), camera: getZoomedCamera(1) },
    { icon: 'remove', label: t('maps.zoomOut'), camera: getZoomedCamera(-1) },
  ];
  if (features.fix) {
    const positionCamera = centerCamera(features.fix, Math.max(camera.zoom, DETAIL_ZOOM));
    controls.push({
      icon: 'locate-outline',
      label: t('maps.showPosition'),
      camera: positionCamera,
    });
  }
  if (bounds && !onPick) {
    controls.push({ icon: 'scan-outline', label: t('maps.showOrder'), camera: null });
  }

  return (
    <>
      <MapView
        {...features}
        camera={camera}
        size={size}
        savedTiles={savedTiles}
        onCameraChange={setMovedCamera}
        onPress={onPick ?? ((point) => setMovedCamera(centerCamera(point, camera.zoom)))}
      />
      <View style={[styles.overlay, { bottom: panelHeight }]}>
        <View style={styles.captions}>
          <View>{status}</View>
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.attribution}
          >
            {attribution ?? overviewMap.attribution}
          </Text>
        </View>
        <View style={styles.controls}>
          {controls.map(({ icon, label, camera: target }) => (
            <IconButton
              key={icon}
              icon={icon}
              label={label}
              variant="surface"
              onPress={() => setMovedCamera(target)}
              style={styles.control}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  overlay: { ...StyleSheet.absoluteFill, padding: spacing.md, pointerEvents: 'box-none' },
  captions: {
    flex: 1,
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    marginRight: 56,
    marginBottom: -spacing.sm,
    pointerEvents: 'none',
  },
  attribution: {
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.surface,
    opacity: 0.9,
  },
  // On a short screen the buttons continue in a second column.
  controls: {
    position: 'absolute',
    inset: spacing.md,
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  control: { borderWidth: 1, borderColor: colors.border, boxShadow: shadows.card },
}));
