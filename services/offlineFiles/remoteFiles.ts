import { getExtension } from '@/domain/documents';
import { getTileKey } from '@/domain/mapProjection';
import type { UserContext } from '@/services/context';
import type { FileStore } from '@/types/adapters/core';
import type { TileIndex } from '@/types/geometry';
import type { Schemas } from '@/types/models';

/** A file on the server and its path in the file store. The content at a path never changes. */
export interface RemoteFile {
  url: string;
  path: string;
}

/** A tile's path below `tiles/` is `{version}/{z}/{x}/{y}`, the layout that react-native-maps reads. */
const TILE_PATH_DEPTH = 4;

export function getDocumentFile(
  { directories }: UserContext,
  { id, name, url }: Schemas['Document'],
): RemoteFile {
  return { url, path: `${directories.cache}/documents/${id}.${getExtension(name) || 'bin'}` };
}

/** Orders share one directory, so neighbouring stands download their common tiles once. */
export function getTileDirectory({ directories }: UserContext, map: Schemas['OrderMap']): string {
  return `${directories.cache}/tiles/${map.tileSetVersion}`;
}

export function getTileFile(directory: string, tile: TileIndex): RemoteFile {
  return { url: `/tiles/${getTileKey(tile)}`, path: `${directory}/${getTileKey(tile)}` };
}

export function getTileFiles(context: UserContext, map: Schemas['OrderMap']): RemoteFile[] {
  const directory = getTileDirectory(context, map);
  return map.tiles.map((tile) => getTileFile(directory, tile));
}

async function listPaths(files: FileStore, path: string, depth: number): Promise<string[]> {
  if (depth === 0) return [path];
  const names = await files.list(path);
  const paths = await Promise.all(
    names.map((name) => listPaths(files, `${path}/${name}`, depth - 1)),
  );
  return paths.flat();
}

export async function listSavedPaths({ files, directories }: UserContext): Promise<string[]> {
  return [
    ...(await listPaths(files, `${directories.cache}/documents`, 1)),
    ...(await listPaths(files, `${directories.cache}/tiles`, TILE_PATH_DEPTH)),
  ];
}
