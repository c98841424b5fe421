import { useEffect, useEffectEvent, useState } from 'react';

import { importPhoto } from '@/services/photos/importPhoto';
import { loadPhoto } from '@/services/photos/photoCache';
import type { LocalPhoto, Photo } from '@/types/photos';

import { useServices, useUserServices } from './useServices';
import { useIsOnline } from './useSync';
import { useToast } from './useToast';

export interface PhotoInput {
  isImporting: boolean;
  /** Compresses and stores a temporary image. Rejects with an AppError. */
  importImage(sourceUri: string): Promise<void>;
  /** Imports the images that the user picks, and shows a toast for each that fails. */
  pickFromLibrary(maxCount: number): Promise<void>;
}

/** Calls `onPhoto` for each imported photo. The caller then owns its file. */
export function usePhotoInput(onPhoto: (photo: LocalPhoto) => unknown): PhotoInput {
  const services = useServices();
  const context = useUserServices();
  const { showError } = useToast();
  const [isImporting, setIsImporting] = useState(false);

  async function importImage(sourceUri: string): Promise<void> {
    setIsImporting(true);
    try {
      await onPhoto(await importPhoto(services, context, sourceUri));
    } finally {
      setIsImporting(false);
    }
  }

  async function pickFromLibrary(maxCount: number): Promise<void> {
    try {
      // Android's fallback picker ignores the limit.
      const uris = (await services.pickPhotos(maxCount)).slice(0, maxCount);
      // One at a time, because a decoded photo takes about 50 MB.
      for (const uri of uris) await importImage(uri).catch(showError);
    } catch (error) {
      showError(error);
    }
  }

  return { isImporting, importImage, pickFromLibrary };
}

/** Returns a function that removes the files of photos which will not be sent. */
export function useRemovePhotos(): (photos: LocalPhoto[]) => Promise<unknown> {
  const { files } = useUserServices();
  return (photos) => Promise.allSettled(photos.map((photo) => files.remove(photo.path)));
}

/** A URI that displays `photo`. After a failure it is loaded again when the signal returns. */
export function usePhotoUri(photo: Photo, orderId: string | null) {
  const context = useUserServices();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<{ photoId: string; uri: string | null } | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const isSettled = result?.photoId === photo.id;
  const uri = isSettled ? result.uri : null;

  const loadUri = useEffectEvent(async () =>
    context.files.getUri(await loadPhoto(context, photo, orderId)),
  );

  useEffect(() => {
    if (uri) return;
    let isCurrent = true;
    void loadUri()
      .catch(() => null)
      .then((loadedUri) => isCurrent && setResult({ photoId: photo.id, uri: loadedUri }));
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, isOnline, photo.id, uri]);

  function retryLoad(): void {
    setResult(null);
    setAttemptCount(attemptCount + 1);
  }

  return { uri, hasFailed: isSettled && uri === null, retryLoad };
}
