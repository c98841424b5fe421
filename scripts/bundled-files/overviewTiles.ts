import { cp, mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { geoArea, geoIdentity, geoPath, type GeoPermissibleObjects, type GeoStream } from 'd3-geo';
import type { FeatureCollection, MultiPolygon } from 'geojson';
import sharp from 'sharp';
import { feature, mesh } from 'topojson-client';

import overviewMap from '@/assets/overview-map.json';
import { MAP_COLORS, TILE_SIZE } from '@/constants/maps';
import { getTileKey, getTileRange, listTiles, unitMercator } from '@/domain/mapProjection';

type Atlas = Parameters<typeof mesh>[0];
type AtlasObject = NonNullable<Parameters<typeof mesh>[1]>;
type Layers = { land: GeoPermissibleObjects; borders: GeoPermissibleObjects };

const ATLAS_PATH = 'node_modules/world-atlas/countries-10m.json';
const HEMISPHERE_AREA = 2 * Math.PI;

async function readLayers(): Promise<Layers> {
  const atlas: Atlas & { objects: Record<'land' | 'countries', AtlasObject> } = JSON.parse(
    await readFile(ATLAS_PATH, 'utf8'),
  );
  const land = feature(atlas, atlas.objects.land) as FeatureCollection<MultiPolygon>;
  // A few degenerate islands wind the wrong way, which on a sphere means "all but this island".
  const polygons = land.features
    .flatMap(({ geometry }) => geometry.coordinates)
    .filter((coordinates) => geoArea({ type: 'Polygon', coordinates }) < HEMISPHERE_AREA);
  return {
    land: { type: 'MultiPolygon', coordinates: polygons },
    borders: mesh(atlas, atlas.objects.countries, (left, right) => left !== right),
  };
}

/** Draws all tiles of zoom level `z` as one image, which is far faster than one image per tile. */
async function renderZoomLevel(layers: Layers, z: number, outputDirectory: string): Promise<void> {
  const { first, last } = getTileRange(overviewMap.bounds, z);
  const width = (last.x - first.x + 1) * TILE_SIZE;
  const height = (last.y - first.y + 1) * TILE_SIZE;
  const toPixels = geoIdentity()
    .scale(TILE_SIZE * 2 ** z)
    .translate([-first.x * TILE_SIZE, -first.y * TILE_SIZE])
    .clipExtent([
      [0, 0],
      [width, height],
    ]);
  const getPath = geoPath({
    stream: (output: GeoStream) => unitMercator.stream(toPixels.stream(output)),
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${MAP_COLORS.water}"/>
    <path d="${getPath(layers.land)}" fill="${MAP_COLORS.land}" fill-rule="evenodd"/>
    <path d="${getPath(layers.borders)}" fill="none" stroke="${MAP_COLORS.countryBorder}"
      stroke-width="1.5" stroke-linejoin="round"/>
  </svg>`;
  const { data, info } = await sharp(Buffer.from(svg)).raw().toBuffer({ resolveWithObject: true });

  await Promise.all(
    listTiles(overviewMap.bounds, z).map(async (tile) => {
      const tilePath = path.join(outputDirectory, `${getTileKey(tile)}.png`);
      const left = (tile.x - first.x) * TILE_SIZE;
      const top = (tile.y - first.y) * TILE_SIZE;
      await mkdir(path.dirname(tilePath), { recursive: true });
      await sharp(data, { raw: info })
        .extract({ left, top, width: TILE_SIZE, height: TILE_SIZE })
        .png({ colors: 16, dither: 0, effort: 1 })
        .toFile(tilePath);
    }),
  );
}

/** Writes {z}/{x}/{y}.png: the company's own tiles if configured, else Natural Earth outlines. */
export async function buildOverviewTiles(outputDirectory: string): Promise<void> {
  if (overviewMap.tileDirectory) {
    await cp(overviewMap.tileDirectory, outputDirectory, { recursive: true });
    return;
  }
  const layers = await readLayers();
  for (let z = overviewMap.minZoom; z <= overviewMap.maxZoom; z += 1) {
    await renderZoomLevel(layers, z, outputDirectory);
  }
}
