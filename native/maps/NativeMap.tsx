import { useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type Region } from 'react-native-maps';

import { MAX_ZOOM } from '@/constants/maps';
import { fitCamera, getViewportBounds } from '@/domain/mapProjection';
import { useIsForeground } from '@/native/core/useIsForeground';
import type { MapViewProps } from '@/types/adapters/maps';
import type { MapCamera, Size } from '@/types/geometry';

import NativeFeatures, { toLatLng } from './NativeFeatures';
import { OverviewTileLayer } from './NativeTiles';

const CAMERA_ANIMATION_MS = 200;

// Apple Maps has no zoom level, so both platforms are driven by regions.
function toRegion(camera: MapCamera, size: Size): Region {
  const { west, south, east, north } = getViewportBounds(camera, size);
  return { ...toLatLng(camera.center), latitudeDelta: north - south, longitudeDelta: east - west };
}

function toCamera({ latitude, longitude, longitudeDelta }: Region, size: Size): MapCamera {
  const [west, east] = [longitude - longitudeDelta / 2, longitude + longitudeDelta / 2];
  return fitCamera({ west, east, south: latitude, north: latitude }, size, MAX_ZOOM);
}

export default function NativeMap(props: MapViewProps) {
  const { camera, size, onCameraChange, onPress } = props;
  const isForeground = useIsForeground();
  const mapRef = useRef<MapView>(null);
  const shownCameraRef = useRef(camera);

  useEffect(() => {
    if (camera === shownCameraRef.current) return;
    shownCameraRef.current = camera;
    mapRef.current?.animateToRegion(toRegion(camera, size), CAMERA_ANIMATION_MS);
  }, [camera, size]);

  function handleRegionChange(region: Region): void {
    shownCameraRef.current = toCamera(region, size);
    onCameraChange(shownCameraRef.current);
  }

  return (
    <MapView
      ref={mapRef}
      initialRegion={toRegion(camera, size)}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={handleRegionChange}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
      style={StyleSheet.absoluteFill}
    >
      {/* Android cannot remove a child that was added while the activity was paused. */}
      {isForeground && (
        <>
          <OverviewTileLayer />
          <NativeFeatures {...props} />
        </>
      )}
    </MapView>
  );
}
