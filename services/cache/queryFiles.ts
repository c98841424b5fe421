import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { createMutex } from '@/services/concurrency';
import type { FileStore } from '@/types/adapters/core';

const FORMAT_VERSION = 1;

interface QueryFile {
  formatVersion: number;
  queryKey: QueryKey;
  data: unknown;
  isInvalidated: boolean;
}

export interface QueryFiles {
  /** Resolves when every change made so far is on disk. */
  flush(): Promise<void>;
  close(): Promise<void>;
}

async function readQueryFile(files: FileStore, path: string): Promise<QueryFile | null> {
  try {
    const file: QueryFile = JSON.parse(await files.readText(path));
    return file.formatVersion === FORMAT_VERSION ? file : null;
  } catch {
    // The server has the same data, so the query is fetched again.
    return null;
  }
}

/** Loads one file per query from `directory` into `queryClient`, and saves each later change. */
export async function openQueryFiles(
  queryClient: QueryClient,
  files: FileStore,
  directory: string,
): Promise<QueryFiles> {
  const savedFiles = new Map<string, QueryFile>();
  const runExclusive = createMutex();

  async function restoreQuery(path: string): Promise<void> {
    const file = await readQueryFile(files, path);
    if (!file) return;
    savedFiles.set(path, file);
    queryClient.setQueryData(file.queryKey, file.data);
    if (file.isInvalidated) queryClient.getQueryCache().find(file)?.invalidate();
  }

  async function saveQuery({ queryKey }: Query): Promise<void> {
    const path = `${directory}/${queryKey.join('_')}.json`;
    const { data, isInvalidated = false } = queryClient.getQueryState(queryKey) ?? {};
    const savedFile = savedFiles.get(path);
    if (savedFile?.data === data && savedFile?.isInvalidated === isInvalidated) return;

    savedFiles.delete(path);
    if (data === undefined) return files.remove(path);
    const file: QueryFile = { formatVersion: FORMAT_VERSION, queryKey, data, isInvalidated };
    try {
      await files.writeText(path, JSON.stringify(file));
      savedFiles.set(path, file);
    } catch {
      // Full storage must not stop the outbox, and the outdated file must not pass as current.
      await files.remove(path);
    }
  }

  const fileNames = (await files.list(directory)).filter((name) => name.endsWith('.json'));
  await Promise.all(fileNames.map((name) => restoreQuery(`${directory}/${name}`)));

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const isChange =
      event.type === 'removed' ||
      (event.type === 'updated' && ['success', 'invalidate'].includes(event.action.type));
    if (isChange) void runExclusive(() => saveQuery(event.query));
  });

  const flush = () => runExclusive(async () => undefined);
  return {
    flush,
    close() {
      unsubscribe();
      return flush();
    },
  };
}
