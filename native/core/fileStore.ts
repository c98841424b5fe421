import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/types/adapters/core';

const getFile = (path: string) => new File(Paths.document, path);

async function moveToPath(source: File, path: string): Promise<void> {
  const destination = getFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

/** Fills a file in the purgeable cache directory first, so `path` never holds a partial file. */
async function replaceFile(path: string, fill: (file: File) => unknown): Promise<void> {
  const temporaryName = randomUUID();
  try {
    await fill(new File(Paths.cache, temporaryName));
    await moveToPath(new File(Paths.cache, temporaryName), path);
  } finally {
    const leftover = new File(Paths.cache, temporaryName);
    if (leftover.exists) leftover.delete();
  }
}

export const fileStore: FileStore = {
  readText: (path) => getFile(path).text(),
  writeText: (path, text) => replaceFile(path, (file) => file.write(text)),
  exists: async (path) => Paths.info(getFile(path).uri).exists,
  importFile: (sourceUri, path) => moveToPath(new File(sourceUri), path),
  copy: (sourcePath, path) => replaceFile(path, (file) => getFile(sourcePath).copy(file)),
  getUri: async (path) => getFile(path).uri,

  async list(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async remove(path) {
    const entries = [getFile(path), new Directory(Paths.document, path)];
    entries.find((entry) => entry.exists)?.delete();
  },

  download: (url, path, { headers, signal, onProgress }) =>
    replaceFile(path, (file) =>
      File.downloadFileAsync(url, file, {
        headers,
        signal,
        onProgress: onProgress && ((progress) => onProgress(progress.bytesWritten)),
      }),
    ),

  async getUploadPart(path, mimeType) {
    const { uri, name } = getFile(path);
    // React Native's FormData streams a file given in this form, which the DOM types do not know.
    return { uri, name, type: mimeType } as unknown as Blob;
  },
};
