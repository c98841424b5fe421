import { Fragment, useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker, Polygon, type LatLng, type Region } from 'react-native-maps';

import MapMarker, { listMarkers } from '@/app/maps/MapMarker';
import { BOUNDARY_STROKE_WIDTH, MAP_COLORS, MAX_ZOOM } from '@/constants/maps';
import { fitCamera, getViewportBounds } from '@/domain/mapProjection';
import type { MapViewProps } from '@/types/adapters/maps';
import type { Coordinates, MapCamera, Size } from '@/types/geometry';

import { OverviewTileLayer, SavedTileLayer } from './NativeTiles';

const CAMERA_ANIMATION_MS = 200;

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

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
  const { camera, size, savedTiles, boundaryParts, fix, onCameraChange, onPress } = props;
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
      <OverviewTileLayer />
      {/* A tile layer rereads its files only when remounted, and iOS stacks overlays by mount order. */}
      <Fragment key={`${savedTiles?.directory}:${savedTiles?.revision}`}>
        {savedTiles && <SavedTileLayer directory={savedTiles.directory} />}
        {boundaryParts?.map(({ outline, holes }, index) => (
          <Polygon
            key={index}
            coordinates={outline.map(toLatLng)}
            holes={holes.map((hole) => hole.map(toLatLng))}
            strokeColor={MAP_COLORS.boundaryStroke}
            strokeWidth={BOUNDARY_STROKE_WIDTH}
            fillColor={MAP_COLORS.boundaryFill}
          />
        ))}
        {fix && (
          <Circle
            center={toLatLng(fix)}
            radius={fix.accuracyM}
            strokeColor={MAP_COLORS.accuracyFill}
            fillColor={MAP_COLORS.accuracyFill}
          />
        )}
      </Fragment>
      {listMarkers(props).map((marker, index) => (
        <Marker
          key={marker.key}
          coordinate={toLatLng(marker.coordinates)}
          anchor={{ x: 0.5, y: 0.5 }}
          zIndex={index}
        >
          <MapMarker marker={marker} />
        </Marker>
      ))}
    </MapView>
  );
}
