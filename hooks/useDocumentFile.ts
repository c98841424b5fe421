import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { isOnlineOnly, toFileName } from '@/domain/documents';
import { getDocumentFile } from '@/services/offlineFiles/remoteFiles';
import type { Schemas } from '@/types/models';

import { useFileUri } from './useFileUri';
import { useServices, useUserServices } from './useServices';
import { useIsOnline } from './useSync';

type Document = Schemas['Document'];

export function useDocumentDownload(document: Document) {
  const userServices = useUserServices();
  const { store } = userServices.offlineFiles;
  const { path } = getDocumentFile(userServices, document);
  const percent = useStore(store, ({ receivedBytes }) => {
    const bytes = receivedBytes[path];
    return bytes === undefined ? null : Math.floor((100 * bytes) / Math.max(1, document.sizeBytes));
  });
  return {
    isSaved: useStore(store, ({ savedPaths }) => savedPaths.has(path)),
    hasFailed: useStore(store, ({ failedPaths }) => failedPaths.has(path)),
    /** Null unless a download is running. */
    percent,
  };
}

export function useSavedDocumentCount(documents: Document[]): number {
  const userServices = useUserServices();
  const paths = documents
    .filter((document) => !isOnlineOnly(document))
    .map((document) => getDocumentFile(userServices, document).path);
  return useStore(
    userServices.offlineFiles.store,
    ({ savedPaths }) => paths.filter((path) => savedPaths.has(path)).length,
  );
}

/** Downloads `document` if it is not saved, and keeps its file for as long as the caller is mounted. */
export function useOpenDocument(document: Document) {
  const { sharing } = useServices();
  const userServices = useUserServices();
  const { offlineFiles } = userServices;
  const isOnline = useIsOnline();
  const download = useDocumentDownload(document);
  const { url, path } = getDocumentFile(userServices, document);
  // The file of an online-only document outlives its viewer until the next pull, but is not used.
  const [wasUsableAtOpen] = useState(isOnline || !isOnlineOnly(document));
  const isSaved = download.isSaved && (wasUsableAtOpen || isOnline);
  const uri = useFileUri(isSaved ? path : null);

  useEffect(() => offlineFiles.suspendEviction(), [offlineFiles]);
  useEffect(() => {
    if (isOnline) void offlineFiles.saveDocument({ url, path });
  }, [isOnline, offlineFiles, url, path]);

  async function shareDocument(): Promise<void> {
    const name = toFileName(document.name);
    if (uri) await sharing.shareFile(uri, { name, mimeType: document.mimeType });
  }

  return {
    ...download,
    isSaved,
    uri,
    retryDownload: () => void offlineFiles.saveDocument({ url, path }),
    shareDocument,
  };
}
