import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { getViewportBounds, listTiles, selectTileZoom } from '@/domain/mapProjection';
import { getTileDirectory, getTileFile, getTileFiles } from '@/services/offlineFiles/remoteFiles';
import { findMapWithTiles } from '@/services/queries/orderFiles';
import type { SavedTiles } from '@/types/adapters/maps';
import type { MapCamera, Size } from '@/types/geometry';
import type { Schemas } from '@/types/models';

import { useUserServices } from './useServices';
import { useIsOnline } from './useSync';

type OrderMap = Schemas['OrderMap'];

/** How far the download of an order's tiles has come. */
export function useTileDownload(orderMap: OrderMap | undefined) {
  const userServices = useUserServices();
  const { store } = userServices.offlineFiles;
  const paths = useMemo(
    () => (orderMap ? getTileFiles(userServices, orderMap).map((file) => file.path) : []),
    [userServices, orderMap],
  );
  return {
    tileCount: paths.length,
    savedCount: useStore(
      store,
      (state) => paths.filter((path) => state.savedPaths.has(path)).length,
    ),
    hasFailed: useStore(store, (state) => paths.some((path) => state.failedPaths.has(path))),
  };
}

/**
 * Returns the detailed tiles on the phone. With signal it also downloads those in the viewport, so
 * the map goes on beyond the orders. Without `orderMap`, another order's map names the tile set.
 */
export function useSavedTiles(orderMap: OrderMap | undefined, camera: MapCamera, size: Size) {
  const userServices = useUserServices();
  const { offlineFiles } = userServices;
  const isOnline = useIsOnline();
  const paths = useStore(offlineFiles.store, (state) => state.savedPaths);
  const [revision, setRevision] = useState(0);
  const [otherMap] = useState(() => findMapWithTiles(userServices));
  const map = orderMap?.tiles.length ? orderMap : otherMap;
  const z = map ? selectTileZoom(map.tiles, camera.zoom) : null;

  useEffect(() => offlineFiles.suspendEviction(), [offlineFiles]);

  useEffect(() => {
    if (!map || z === null || !isOnline) return;
    const { savedPaths, failedPaths } = offlineFiles.store.getState();
    const missingFiles = listTiles(getViewportBounds(camera, size), z)
      .map((tile) => getTileFile(getTileDirectory(userServices, map), tile))
      .filter(({ path }) => !savedPaths.has(path) && !failedPaths.has(path));
    void offlineFiles.saveTiles(missingFiles).then(() => {
      const hasNewTiles = missingFiles.some(({ path }) =>
        offlineFiles.store.getState().savedPaths.has(path),
      );
      if (hasNewTiles) setRevision((previous) => previous + 1);
    });
  }, [userServices, offlineFiles, isOnline, map, z, camera, size]);

  const savedTiles: SavedTiles | null = map
    ? { directory: getTileDirectory(userServices, map), paths, revision }
    : null;
  return { savedTiles, attribution: map && z !== null ? map.attribution : null };
}
