export type Coordinates = { lat: number; lng: number };

/** A bounding box in degrees. */
export type Bounds = { west: number; south: number; east: number; north: number };

/** In density-independent pixels. */
export type Point = { x: number; y: number };

/** In density-independent pixels. */
export type Size = { width: number; height: number };

/** `zoom` is fractional; at zoom n the world is 256 * 2^n pixels wide. */
export type MapCamera = { center: Coordinates; zoom: number };

/** A tile in the XYZ scheme. */
export type TileIndex = { z: number; x: number; y: number };

/** One part of a boundary: its outline and the holes in it. */
export type BoundaryPart = { outline: Coordinates[]; holes: Coordinates[][] };
