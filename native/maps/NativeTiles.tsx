import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { LocalTile, UrlTile } from 'react-native-maps';

import overviewMap from '@/assets/overview-map.json';
import { TILE_SIZE } from '@/constants/maps';

import { getDirectoryUri, getOverviewTilesUri, OVERVIEW_TILES_PATH } from './bundledFiles';

// React Native mounts siblings in the order of their zIndex, and iOS stacks overlays by mount order.
const Z_INDEXES = { overview: -2, saved: -1 };

export function OverviewTileLayer() {
  // Only LocalTile reads Android's assets, and only UrlTile can hide Apple's base map.
  if (Platform.OS === 'android') {
    const pathTemplate = `${OVERVIEW_TILES_PATH}/{z}/{x}/{y}.png`;
    return (
      <LocalTile
        useAssets
        pathTemplate={pathTemplate}
        tileSize={TILE_SIZE}
        zIndex={Z_INDEXES.overview}
      />
    );
  }
  return (
    <UrlTile
      shouldReplaceMapContent
      urlTemplate={`${getOverviewTilesUri()}/{z}/{x}/{y}.png`}
      maximumNativeZ={overviewMap.maxZoom}
      tileSize={TILE_SIZE}
      zIndex={Z_INDEXES.overview}
    />
  );
}

/** In offline mode UrlTile only reads `tileCachePath`, and enlarges a lower zoom for a missing tile. */
export function SavedTileLayer({ directory }: { directory: string }) {
  const directoryUri = getDirectoryUri(Paths.document, directory);
  return (
    <UrlTile
      offlineMode
      tileCachePath={directoryUri}
      urlTemplate={`${directoryUri}/{z}/{x}/{y}`}
      tileSize={TILE_SIZE}
      zIndex={Z_INDEXES.saved}
    />
  );
}
