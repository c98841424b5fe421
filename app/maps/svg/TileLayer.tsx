import { Image, type ImageStyle } from 'react-native';

import overviewMap from '@/assets/overview-map.json';
import { TILE_SIZE } from '@/constants/maps';
import {
  getTileKey,
  getTileRange,
  getViewportOrigin,
  selectVisibleTiles,
} from '@/domain/mapProjection';
import { useFileUri } from '@/hooks/useFileUri';
import { useServices } from '@/hooks/useServices';
import type { MapViewProps } from '@/types/adapters/maps';
import type { TileIndex } from '@/types/geometry';

type Props = Pick<MapViewProps, 'camera' | 'size' | 'savedTiles'>;

function isOverviewTile({ z, x, y }: TileIndex): boolean {
  if (z < overviewMap.minZoom || z > overviewMap.maxZoom) return false;
  const { first, last } = getTileRange(overviewMap.bounds, z);
  return x >= first.x && x <= last.x && y >= first.y && y <= last.y;
}

function SavedTile({ path, style }: { path: string; style: ImageStyle }) {
  const uri = useFileUri(path);
  return uri && <Image testID="saved-tile" source={{ uri }} fadeDuration={0} style={style} />;
}

export default function TileLayer({ camera, size, savedTiles }: Props) {
  const { overviewTilesUri } = useServices();
  const origin = getViewportOrigin(camera, size);
  const getPath = (tile: TileIndex) => `${savedTiles?.directory}/${getTileKey(tile)}`;
  const isSaved = (tile: TileIndex) => savedTiles?.paths.has(getPath(tile)) ?? false;

  // Rounding each edge, not each size, leaves no gap between neighbours.
  function getTileStyle({ z, x, y }: TileIndex): ImageStyle {
    const length = TILE_SIZE * 2 ** (camera.zoom - z);
    const left = Math.round(x * length - origin.x);
    const top = Math.round(y * length - origin.y);
    const width = Math.round((x + 1) * length - origin.x) - left;
    const height = Math.round((y + 1) * length - origin.y) - top;
    return { position: 'absolute', left, top, width, height };
  }

  return (
    <>
      {selectVisibleTiles(camera, size, isOverviewTile).map((tile) => (
        <Image
          key={getTileKey(tile)}
          source={{ uri: `${overviewTilesUri}/${getTileKey(tile)}.png` }}
          fadeDuration={0}
          style={getTileStyle(tile)}
        />
      ))}
      {selectVisibleTiles(camera, size, isSaved).map((tile) => (
        <SavedTile key={getPath(tile)} path={getPath(tile)} style={getTileStyle(tile)} />
      ))}
    </>
  );
}
