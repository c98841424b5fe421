import type { FileStore } from '@/types/adapters/core';

/** Where the stand-in keeps its files: IndexedDB in the preview, a Map in tests. */
export interface BlobTable {
  get(path: string): Promise<Blob | undefined>;
  set(path: string, blob: Blob): Promise<void>;
  remove(paths: string[]): Promise<void>;
  getPaths(): Promise<string[]>;
}

async function fetchBlob(url: string, options?: RequestInit): Promise<Blob> {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
  return response.blob();
}

export function createBlobFileStore(table: BlobTable): FileStore {
  async function getBlob(path: string): Promise<Blob> {
    const blob = await table.get(path);
    if (!blob) throw new Error(`File ${path} does not exist`);
    return blob;
  }

  async function findPathsBelow(directory: string): Promise<string[]> {
    return (await table.getPaths()).filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    readText: async (path) => (await getBlob(path)).text(),
    writeText: (path, text) => table.set(path, new Blob([text])),
    exists: async (path) =>
      Boolean(await table.get(path)) || (await findPathsBelow(path)).length > 0,
    remove: async (path) => table.remove([path, ...(await findPathsBelow(path))]),
    importFile: async (sourceUri, path) => table.set(path, await fetchBlob(sourceUri)),
    copy: async (sourcePath, path) => table.set(path, await getBlob(sourcePath)),
    getUri: async (path) => URL.createObjectURL(await getBlob(path)),
    getUploadPart: async (path, type) => new Blob([await getBlob(path)], { type }),

    async list(directory) {
      const paths = await findPathsBelow(directory);
      const names = paths.map((path) => path.slice(directory.length + 1).replace(/\/.*/, ''));
      return [...new Set(names)];
    },

    async download(url, path, { headers, signal, onProgress }) {
      const blob = await fetchBlob(url, { headers, signal });
      onProgress?.(blob.size);
      await table.set(path, blob);
    },
  };
}
