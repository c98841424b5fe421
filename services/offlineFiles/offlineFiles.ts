import { canPrefetch, isOnlineOnly } from '@/domain/documents';
import { coalesceRuns } from '@/services/concurrency';
import type { UserContext } from '@/services/context';
import { prefetchChatPhotos } from '@/services/photos/prefetchChatPhotos';
import { prefetchPhotos } from '@/services/photos/prefetchPhotos';
import { getDocumentsQuery, getOrderMapQuery } from '@/services/queries/orderFiles';
import { getOrderListQuery } from '@/services/queries/orderList';
import type { Schemas } from '@/types/models';

import { canDownload, createDownloads, type Downloads } from './downloads';
import { getDocumentFile, getTileFiles, type RemoteFile } from './remoteFiles';

/** Keeps the documents and map tiles of the user's unfinished orders on the phone. */
export interface OfflineFiles extends Omit<Downloads, 'removeAllExcept'> {
  /** Runs after each successful pull, which does not wait for it. Never rejects. */
  prefetch(): Promise<void>;
  /** For a screen that shows files which would not be kept. Returns the function that resumes. */
  suspendEviction(): () => void;
}

interface OrderFiles {
  documents: Schemas['Document'][];
  tiles: RemoteFile[];
}

/** Returns the files of each unfinished order, the one that is due first at the start. */
function listNeededFiles(context: UserContext): OrderFiles[] {
  const { queryClient } = context.cache;
  const orders = queryClient.getQueryData(getOrderListQuery(context).queryKey)?.orders ?? [];
  return orders
    .filter((order) => order.status !== 'done')
    .sort((a, b) => Date.parse(a.dueDate) - Date.parse(b.dueDate))
    .map(({ id }) => {
      const documents = queryClient.getQueryData(getDocumentsQuery(context, id).queryKey) ?? [];
      const map = queryClient.getQueryData(getOrderMapQuery(context, id).queryKey);
      return {
        documents: documents.filter((document) => !isOnlineOnly(document)),
        tiles: map ? getTileFiles(context, map) : [],
      };
    });
}

export function createOfflineFiles(context: UserContext): OfflineFiles {
  const { removeAllExcept, ...downloads } = createDownloads(context);
  let suspensionCount = 0;

  async function evictUnneededFiles(neededFiles: OrderFiles[]): Promise<void> {
    const keptFiles = neededFiles.flatMap(({ documents, tiles }) => [
      ...documents.map((document) => getDocumentFile(context, document)),
      ...tiles,
    ]);
    await removeAllExcept(new Set(keptFiles.map((file) => file.path)));
  }

  async function saveOrderFiles({ documents, tiles }: OrderFiles): Promise<void> {
    await downloads.saveTiles(tiles);
    for (const document of documents) {
      if (
        canDownload(context) &&
        canPrefetch(document, context.connectivity.getState().isUnmetered)
      ) {
        await downloads.saveDocument(getDocumentFile(context, document));
      }
    }
  }

  return {
    ...downloads,

    prefetch: coalesceRuns(async () => {
      // After a session has ended the cache is empty, which must not read as "nothing is needed".
      if (context.signal.aborted) return;
      const neededFiles = listNeededFiles(context);
      if (suspensionCount === 0) await evictUnneededFiles(neededFiles);
      for (const orderFiles of neededFiles) await saveOrderFiles(orderFiles);
      await prefetchChatPhotos(context);
      await prefetchPhotos(context);
    }),

    suspendEviction() {
      suspensionCount += 1;
      return () => {
        suspensionCount -= 1;
      };
    },
  };
}
