import type { FileStore, KeyValueStorage } from '@/types/adapters/core';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
  };
}

/** Keeps text in a Map. An imported or downloaded file contains the URI that it came from. */
export function createMemoryFileStore(contents = new Map<string, string>()): FileStore {
  const findPaths = (root: string) =>
    [...contents.keys()].filter((path) => path === root || path.startsWith(`${root}/`));

  async function readText(path: string): Promise<string> {
    const text = contents.get(path);
    if (text === undefined) throw new Error(`File ${path} does not exist`);
    return text;
  }

  return {
    readText,
    writeText: async (path, text) => void contents.set(path, text),
    exists: async (path) => findPaths(path).length > 0,
    remove: async (path) => findPaths(path).forEach((match) => contents.delete(match)),
    importFile: async (sourceUri, path) => void contents.set(path, sourceUri),
    copy: async (sourcePath, path) => void contents.set(path, await readText(sourcePath)),
    download: async (url, path) => void contents.set(path, url),
    getUri: async (path) => `file:///documents/${path}`,
    getUploadPart: async (path, type) => new Blob([await readText(path)], { type }),
    list: async (directory) => [
      ...new Set(
        findPaths(directory).map((path) => path.slice(directory.length + 1).replace(/\/.*/, '')),
      ),
    ],
  };
}
