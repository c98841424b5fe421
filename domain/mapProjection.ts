import { geoMercator } from 'd3-geo';

import { DETAIL_ZOOM, MAX_ZOOM, MIN_ZOOM, TILE_SIZE } from '@/constants/maps';
import type { Bounds, Coordinates, MapCamera, Point, Size, TileIndex } from '@/types/geometry';

const EQUATOR_LENGTH_M = 40_075_017;
const MAX_OVERZOOM_LEVELS = 4;

/** Web Mercator onto the unit square, with the origin in the north-west as in XYZ tiles. */
export const unitMercator = geoMercator()
  .scale(1 / (2 * Math.PI))
  .translate([0.5, 0.5]);

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns the pixel of `coordinates` on the world map at `zoom`. */
export function projectToWorld({ lat, lng }: Coordinates, zoom: number): Point {
  const [x, y] = unitMercator([lng, lat]) ?? [0, 0];
  return { x: x * getWorldSize(zoom), y: y * getWorldSize(zoom) };
}

function unprojectFromWorld({ x, y }: Point, zoom: number): Coordinates {
  const toUnit = (value: number) => clamp(value / getWorldSize(zoom), 0, 1);
  const [lng, lat] = unitMercator.invert?.([toUnit(x), toUnit(y)]) ?? [0, 0];
  return { lat, lng };
}

/** Returns the world pixel at the top left corner of the viewport. */
export function getViewportOrigin(camera: MapCamera, size: Size): Point {
  const center = projectToWorld(camera.center, camera.zoom);
  return { x: center.x - size.width / 2, y: center.y - size.height / 2 };
}

export function projectToViewport(coordinates: Coordinates, camera: MapCamera, size: Size): Point {
  const origin = getViewportOrigin(camera, size);
  const { x, y } = projectToWorld(coordinates, camera.zoom);
  return { x: x - origin.x, y: y - origin.y };
}

export function unprojectFromViewport(point: Point, camera: MapCamera, size: Size): Coordinates {
  const origin = getViewportOrigin(camera, size);
  return unprojectFromWorld({ x: origin.x + point.x, y: origin.y + point.y }, camera.zoom);
}

export function getViewportBounds(camera: MapCamera, size: Size): Bounds {
  const northWest = unprojectFromViewport({ x: 0, y: 0 }, camera, size);
  const southEast = unprojectFromViewport({ x: size.width, y: size.height }, camera, size);
  return { west: northWest.lng, south: southEast.lat, east: southEast.lng, north: northWest.lat };
}

export function getMetersPerPixel({ center, zoom }: MapCamera): number {
  return (EQUATOR_LENGTH_M * Math.cos((center.lat * Math.PI) / 180)) / getWorldSize(zoom);
}

/** Moves the map content by `offset` pixels, as a dragging finger does. */
export function panCamera(camera: MapCamera, offset: Point): MapCamera {
  const { x, y } = projectToWorld(camera.center, camera.zoom);
  const center = unprojectFromWorld({ x: x - offset.x, y: y - offset.y }, camera.zoom);
  return { center, zoom: camera.zoom };
}

export function zoomCamera(camera: MapCamera, zoomDelta: number): MapCamera {
  return { center: camera.center, zoom: clamp(camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM) };
}

/** Returns the camera that shows all of `bounds` in a viewport of `size`. */
export function fitCamera(bounds: Bounds, size: Size, maxZoom = DETAIL_ZOOM): MapCamera {
  const northWest = projectToWorld({ lat: bounds.north, lng: bounds.west }, 0);
  const southEast = projectToWorld({ lat: bounds.south, lng: bounds.east }, 0);
  const scale = Math.min(
    Math.max(1, size.width) / (southEast.x - northWest.x),
    Math.max(1, size.height) / (southEast.y - northWest.y),
  );
  const center = { x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 };
  return {
    center: unprojectFromWorld(center, 0),
    zoom: clamp(Math.log2(scale), MIN_ZOOM, maxZoom),
  };
}

function getTileAt(coordinates: Coordinates, z: number): TileIndex {
  const { x, y } = projectToWorld(coordinates, z);
  const toIndex = (pixel: number) => clamp(Math.floor(pixel / TILE_SIZE), 0, 2 ** z - 1);
  return { z, x: toIndex(x), y: toIndex(y) };
}

/** Returns the north-western and the south-eastern tile of `bounds` at zoom level `z`. */
export function getTileRange(bounds: Bounds, z: number): { first: TileIndex; last: TileIndex } {
  return {
    first: getTileAt({ lat: bounds.north, lng: bounds.west }, z),
    last: getTileAt({ lat: bounds.south, lng: bounds.east }, z),
  };
}

export function listTiles(bounds: Bounds, z: number): TileIndex[] {
  const { first, last } = getTileRange(bounds, z);
  const tiles: TileIndex[] = [];
  for (let x = first.x; x <= last.x; x += 1) {
    for (let y = first.y; y <= last.y; y += 1) {
      tiles.push({ z, x, y });
    }
  }
  return tiles;
}

export function getTileKey({ z, x, y }: TileIndex): string {
  return `${z}/${x}/${y}`;
}

function findAvailableAncestor(
  { z, x, y }: TileIndex,
  isAvailable: (tile: TileIndex) => boolean,
): TileIndex | undefined {
  return Array.from({ length: Math.min(z, MAX_OVERZOOM_LEVELS) + 1 }, (_, levels) => ({
    z: z - levels,
    x: x >> levels,
    y: y >> levels,
  })).find(isAvailable);
}

/** Returns the tiles to draw, bottom first. A lower zoom level stands in for each missing tile. */
export function selectVisibleTiles(
  camera: MapCamera,
  size: Size,
  isAvailable: (tile: TileIndex) => boolean,
): TileIndex[] {
  const tilesByKey = new Map(
    listTiles(getViewportBounds(camera, size), Math.round(camera.zoom))
      .flatMap((tile) => findAvailableAncestor(tile, isAvailable) ?? [])
      .map((tile) => [getTileKey(tile), tile]),
  );
  return [...tilesByKey.values()].sort((a, b) => a.z - b.z);
}

/** Returns the zoom level of `tiles` that suits the camera's `zoom`; null if all are too detailed. */
export function selectTileZoom(tiles: TileIndex[], zoom: number): number | null {
  const levels = tiles.map((tile) => tile.z).filter((z) => z <= Math.round(zoom));
  return levels.length > 0 ? Math.max(...levels) : null;
}
