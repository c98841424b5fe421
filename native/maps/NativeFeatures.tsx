import { Fragment } from 'react';
import { Circle, Marker, Polygon, type LatLng } from 'react-native-maps';

import MapMarker, { listMarkers } from '@/app/maps/MapMarker';
import { BOUNDARY_STROKE_WIDTH, MAP_COLORS } from '@/constants/maps';
import type { MapViewProps } from '@/types/adapters/maps';
import type { Coordinates } from '@/types/geometry';

import { SavedTileLayer } from './NativeTiles';

const BOUNDARY_STROKE = {
  strokeColor: MAP_COLORS.boundaryStroke,
  strokeWidth: BOUNDARY_STROKE_WIDTH,
};

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Everything above the overview tiles, bottom first. */
export default function NativeFeatures(props: MapViewProps) {
  const { savedTiles, boundaryParts = [], fix } = props;
  const markers = listMarkers(props);
  // react-native-maps can only append: on Android a child inserted between others overwrites its
  // successor, and iOS stacks overlays by mount order. A tile layer also rereads its files only
  // when mounted. So all children are remounted whenever their list or the tiles change.
  const structureKey = JSON.stringify([
    savedTiles?.directory,
    savedTiles?.revision,
    boundaryParts.map(({ holes }) => holes.length),
    markers.map(({ key }) => key),
  ]);

  return (
    <Fragment key={structureKey}>
      {savedTiles && <SavedTileLayer directory={savedTiles.directory} />}
      {boundaryParts.map(({ outline, holes }, index) => (
        <Polygon
          key={index}
          coordinates={outline.map(toLatLng)}
          holes={holes.map((hole) => hole.map(toLatLng))}
          fillColor={MAP_COLORS.boundaryFill}
          {...BOUNDARY_STROKE}
        />
      ))}
      {/* iOS ignores `holes` if it applies that prop after `coordinates`, and the order is undefined. */}
      {boundaryParts
        .flatMap(({ holes }) => holes)
        .map((hole, index) => (
          <Polygon
            key={index}
            coordinates={hole.map(toLatLng)}
            fillColor="transparent"
            {...BOUNDARY_STROKE}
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
      {markers.map((marker, index) => (
        <Marker
          key={marker.key}
          coordinate={toLatLng(marker.coordinates)}
          anchor={{ x: 0.5, y: 0.5 }}
          zIndex={index}
        >
          <MapMarker marker={marker} />
        </Marker>
      ))}
    </Fragment>
  );
}
