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
import { useDistrictBounds } from '@/hooks/useOrderFiles';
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
  /** What the map shows until the user moves it; null shows the district of the user's orders. */
  bounds: Bounds | null;
  orderMap?: Schemas['OrderMap'];
  /** Shown at the top left. */
  status?: ReactNode;
  /** Without it, a tap centres the map, so that nobody has to drag with gloves on. */
  onPick?: (coordinates: Coordinates) => void;
  /** Without it, the map has no button for the user's position. */
  onLocateWithoutFix?: () => void;
};

type Control = { icon: IconName; label: string; onPress: () => void };

/** Keeps the fitted bounds clear of the buttons, the status pill and the attribution. */
const FIT_INSETS = { horizontal: 64, vertical: 48 };

export default function MapViewport(props: MapViewportProps) {
  const { panelHeight, bounds, orderMap, status, onPick, onLocateWithoutFix, size, ...features } =
    props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapView } = useServices();
  const districtBounds = useDistrictBounds();
  const fittedBounds = bounds ?? districtBounds ?? overviewMap.bounds;
  const [movedCamera, setMovedCamera] = useState<MapCamera | null>(null);

  const fittedCamera = useMemo(() => {
    const fitted = fitCamera(fittedBounds, {
      width: size.width - 2 * FIT_INSETS.horizontal,
      height: size.height - panelHeight - 2 * FIT_INSETS.vertical,
    });
    return panCamera(fitted, { x: 0, y: -panelHeight / 2 });
  }, [fittedBounds, size, panelHeight]);
  const camera = movedCamera ?? fittedCamera;
  const { savedTiles, attribution } = useSavedTiles(orderMap, camera, size);

  /** Returns the camera that has `center` in the middle of the area above the panel. */
  function centerCamera(center: Coordinates, zoom: number): MapCamera {
    return panCamera({ center, zoom }, { x: 0, y: -panelHeight / 2 });
  }

  function handleZoom(zoomDelta: number): void {
    const { center, zoom } = zoomCamera(panCamera(camera, { x: 0, y: panelHeight / 2 }), zoomDelta);
    setMovedCamera(centerCamera(center, zoom));
  }

  function handleLocate(): void {
    if (!features.fix) return onLocateWithoutFix?.();
    setMovedCamera(centerCamera(features.fix, Math.max(camera.zoom, DETAIL_ZOOM)));
  }

  const controls: Control[] = [
    { icon: 'add', label: t('maps.zoomIn'), onPress: () => handleZoom(1) },
    { icon: 'remove', label: t('maps.zoomOut'), onPress: () => handleZoom(-1) },
  ];
  if (onLocateWithoutFix) {
    controls.push({ icon: 'locate-outline', label: t('maps.showPosition'), onPress: handleLocate });
  }
  if (bounds && !onPick) {
    controls.push({
      icon: 'scan-outline',
      label: t('maps.showOrder'),
      onPress: () => setMovedCamera(null),
    });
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
          {controls.map((control) => (
            <IconButton key={control.icon} {...control} variant="surface" style={styles.control} />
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
