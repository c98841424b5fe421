import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { BOUNDARY_STROKE_WIDTH, MAP_COLORS } from '@/constants/maps';
import { getMetersPerPixel, projectToViewport, projectToWorld } from '@/domain/mapProjection';
import type { MapViewProps } from '@/types/adapters/maps';
import type { BoundaryPart, Coordinates } from '@/types/geometry';

type Props = Pick<MapViewProps, 'camera' | 'size' | 'fix'> & { boundaryParts: BoundaryPart[] };

/** The path is relative to `anchor`, so panning only translates it and its numbers stay small. */
function buildPath(parts: BoundaryPart[], anchor: Coordinates, zoom: number): string {
  const origin = projectToWorld(anchor, zoom);
  function formatVertex(vertex: Coordinates): string {
    const { x, y } = projectToWorld(vertex, zoom);
    return `${(x - origin.x).toFixed(1)} ${(y - origin.y).toFixed(1)}`;
  }
  return parts
    .flatMap(({ outline, holes }) => [outline, ...holes])
    .map((ring) => `M${ring.map(formatVertex).join('L')}Z`)
    .join('');
}

export default function ShapeLayer({ camera, size, boundaryParts, fix }: Props) {
  const { t } = useTranslation();
  const anchor = boundaryParts[0]?.outline[0];
  const path = useMemo(
    () => anchor && buildPath(boundaryParts, anchor, camera.zoom),
    [boundaryParts, anchor, camera.zoom],
  );
  const offset = anchor && projectToViewport(anchor, camera, size);
  const position = fix && projectToViewport(fix, camera, size);

  return (
    <View
      {...(anchor && { accessible: true, role: 'img', 'aria-label': t('maps.boundary') })}
      style={StyleSheet.absoluteFill}
    >
      <Svg {...size}>
        {offset && (
          <Path
            d={path}
            transform={`translate(${offset.x} ${offset.y})`}
            fill={MAP_COLORS.boundaryFill}
            fillRule="evenodd"
            stroke={MAP_COLORS.boundaryStroke}
            strokeWidth={BOUNDARY_STROKE_WIDTH}
            strokeLinejoin="round"
          />
        )}
        {position && (
          <Circle
            cx={position.x}
            cy={position.y}
            r={fix.accuracyM / getMetersPerPixel(camera)}
            fill={MAP_COLORS.accuracyFill}
          />
        )}
      </Svg>
    </View>
  );
}
