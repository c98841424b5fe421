import { geoDistance } from 'd3-geo';

import type { BoundaryPart, Bounds, Coordinates } from '@/types/geometry';

type Ring = number[][];
type Boundary =
  { type: 'Polygon'; coordinates: Ring[] } | { type: 'MultiPolygon'; coordinates: Ring[][] };

const EARTH_RADIUS_M = 6_371_008.8;
const DIRECTIONS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export type Direction = (typeof DIRECTIONS)[number];

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function getDistanceM(from: Coordinates, to: Coordinates): number {
  return geoDistance([from.lng, from.lat], [to.lng, to.lat]) * EARTH_RADIUS_M;
}

/** Returns the compass point nearest to the initial great-circle bearing. */
export function getDirection(from: Coordinates, to: Coordinates): Direction {
  const [fromLat, toLat] = [toRadians(from.lat), toRadians(to.lat)];
  const lngDelta = toRadians(to.lng - from.lng);
  const bearing = Math.atan2(
    Math.sin(lngDelta) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta),
  );
  const index = Math.round((bearing / (2 * Math.PI)) * DIRECTIONS.length);
  return DIRECTIONS.at(index) ?? 'n';
}

/** Rounds to what a phone's GPS can tell under trees: 10 m, then 100 m, then whole kilometres. */
export function roundDistance(distanceM: number): { value: number; unit: 'm' | 'km' } {
  const meters = Math.round(distanceM / 10) * 10;
  if (meters < 1000) return { value: meters, unit: 'm' };
  if (meters < 10_000) return { value: Math.round(distanceM / 100) / 10, unit: 'km' };
  return { value: Math.round(distanceM / 1000), unit: 'km' };
}

export function sortByDistance<T extends Coordinates>(points: T[], origin: Coordinates): T[] {
  return [...points].sort((a, b) => getDistanceM(origin, a) - getDistanceM(origin, b));
}

/** Five decimals are about one metre. The decimal point is what maps apps accept in any language. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Returns latitude and longitude with their hemisphere, as they are read out on the phone. */
export function formatHemispheres({ lat, lng }: Coordinates): [string, string] {
  return [
    `${Math.abs(lat).toFixed(5)}° ${lat < 0 ? 'S' : 'N'}`,
    `${Math.abs(lng).toFixed(5)}° ${lng < 0 ? 'W' : 'E'}`,
  ];
}

export function getBoundaryParts(boundary: Boundary | null): BoundaryPart[] {
  if (!boundary) return [];
  const polygons = boundary.type === 'Polygon' ? [boundary.coordinates] : boundary.coordinates;
  return polygons.map((rings) => {
    const [outline = [], ...holes] = rings.map((ring) =>
      ring.map(([lng = 0, lat = 0]) => ({ lat, lng })),
    );
    return { outline, holes };
  });
}

export function getBounds(points: Coordinates[]): Bounds | null {
  if (points.length === 0) return null;
  return points.reduce(
    (bounds, { lat, lng }) => ({
      west: Math.min(bounds.west, lng),
      south: Math.min(bounds.south, lat),
      east: Math.max(bounds.east, lng),
      north: Math.max(bounds.north, lat),
    }),
    { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity },
  );
}

/** Returns the box around an order's boundary and meeting point, or null if it has neither. */
export function getSiteBounds(site: {
  boundary: Boundary | null;
  meetingPoint: Coordinates | null;
}): Bounds | null {
  const points = getBoundaryParts(site.boundary).flatMap((part) => part.outline);
  return getBounds(site.meetingPoint ? [...points, site.meetingPoint] : points);
}
