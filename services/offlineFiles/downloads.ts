import { createStore, type StoreApi } from 'zustand/vanilla';

import type { UserContext } from '@/services/context';

import { listSavedPaths, type RemoteFile } from './remoteFiles';

const PARALLEL_DOWNLOAD_COUNT = 6;

export interface DownloadState {
  savedPaths: ReadonlySet<string>;
  /** Bytes received so far, by path, for each running download of a document. */
  receivedBytes: Record<string, number | undefined>;
  /** Paths whose latest download failed. */
  failedPaths: ReadonlySet<string>;
}

/** No method rejects: the store has each outcome. */
export interface Downloads {
  store: StoreApi<DownloadState>;
  saveDocument(file: RemoteFile): Promise<void>;
  /** Saves the missing tiles a few at a time, and stops when the connection is lost. */
  saveTiles(files: RemoteFile[]): Promise<void>;
  removeAllExcept(keptPaths: ReadonlySet<string>): Promise<void>;
}

export function canDownload({ connectivity, signal }: UserContext): boolean {
  const { hasNetwork, isServerReachable } = connectivity.getState();
  return hasNetwork && isServerReachable && !signal.aborted;
}

export function createDownloads(context: UserContext): Downloads {
  const savedPaths = new Set<string>();
  const failedPaths = new Set<string>();
  const runningDownloads = new Map<string, Promise<void>>();
  const store = createStore<DownloadState>(() => ({
    savedPaths: new Set(),
    receivedBytes: {},
    failedPaths: new Set(),
  }));

  // Screens see copies, made once per batch instead of once per tile.
  function publishPaths(): void {
    store.setState({ savedPaths: new Set(savedPaths), failedPaths: new Set(failedPaths) });
  }

  function setReceivedBytes(path: string, bytes: number | undefined): void {
    store.setState(({ receivedBytes }) => ({ receivedBytes: { ...receivedBytes, [path]: bytes } }));
  }

  // If the directories cannot be read, their files are downloaded again.
  const directoryScan = listSavedPaths(context)
    .catch(() => [])
    .then((paths) => {
      paths.forEach((path) => savedPaths.add(path));
      publishPaths();
    });

  async function downloadFile({ url, path }: RemoteFile, onProgress?: (bytes: number) => void) {
    try {
      onProgress?.(0);
      await context.api.download(url, path, onProgress);
      savedPaths.add(path);
      failedPaths.delete(path);
    } catch {
      failedPaths.add(path);
    }
  }

  function saveFile(file: RemoteFile, onProgress?: (bytes: number) => void): Promise<void> {
    const download =
      runningDownloads.get(file.path) ??
      downloadFile(file, onProgress).finally(() => runningDownloads.delete(file.path));
    runningDownloads.set(file.path, download);
    return download;
  }

  return {
    store,

    async saveDocument(file) {
      await directoryScan;
      if (savedPaths.has(file.path)) return;
      await saveFile(file, (bytes) => setReceivedBytes(file.path, bytes));
      publishPaths();
      setReceivedBytes(file.path, undefined);
    },

    async saveTiles(files) {
      await directoryScan;
      const missingFiles = files.filter(({ path }) => !savedPaths.has(path));
      while (missingFiles.length > 0 && canDownload(context)) {
        const batch = missingFiles.splice(0, PARALLEL_DOWNLOAD_COUNT);
        await Promise.all(batch.map((file) => savedPaths.has(file.path) || saveFile(file)));
        publishPaths();
      }
    },

    async removeAllExcept(keptPaths) {
      await directoryScan;
      const unusedPaths = [...savedPaths].filter((path) => !keptPaths.has(path));
      if (unusedPaths.length === 0) return;
      unusedPaths.forEach((path) => savedPaths.delete(path));
      publishPaths();
      // A file that cannot be removed is found again by the scan at the next start.
      await Promise.allSettled(unusedPaths.map((path) => context.files.remove(path)));
    },
  };
}
