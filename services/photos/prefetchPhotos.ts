import { createUploadedPhoto } from '@/domain/photos';
import type { UserContext } from '@/services/context';
import { canDownload } from '@/services/offlineFiles/downloads';
import { getOrderListQuery } from '@/services/queries/orderList';
import { getProgressQuery } from '@/services/queries/progress';

import { loadPhoto } from './photoCache';

/** On Wi-Fi, saves the progress photos of unfinished orders. Never rejects. */
export async function prefetchPhotos(context: UserContext): Promise<void> {
  const { queryClient } = context.cache;
  const orders = queryClient.getQueryData(getOrderListQuery(context).queryKey)?.orders ?? [];

  for (const order of orders.filter(({ status }) => status !== 'done')) {
    const entries = queryClient.getQueryData(getProgressQuery(context, order.id).queryKey) ?? [];
    for (const url of entries.flatMap((entry) => entry.photoUrls)) {
      if (!canDownload(context) || !context.connectivity.getState().isUnmetered) return;
      // A failed photo is tried again after the next pull, or when it is shown.
      await loadPhoto(context, createUploadedPhoto(url), order.id).catch(() => undefined);
    }
  }
}
