import { getReadSequenceNumber } from '@/domain/conversations';
import { createUploadedPhoto } from '@/domain/photos';
import type { UserContext } from '@/services/context';
import { canDownload } from '@/services/offlineFiles/downloads';
import { getConversationsQuery } from '@/services/queries/chat';
import { getCachedMessages } from '@/services/queries/chatUpdates';

import { loadPhoto } from './photoCache';

/** Saves the photos of unread messages, which are often first opened without signal. Never rejects. */
export async function prefetchChatPhotos(context: UserContext): Promise<void> {
  const { queryKey } = getConversationsQuery(context);

  for (const conversation of context.cache.queryClient.getQueryData(queryKey) ?? []) {
    if (conversation.unreadCount === 0) continue;
    const readSequenceNumber = getReadSequenceNumber(conversation, context.userId);
    for (const { photoUrl, sequenceNumber } of getCachedMessages(context, conversation.id) ?? []) {
      if (!canDownload(context)) return;
      if (!photoUrl || sequenceNumber <= readSequenceNumber) continue;
      // A failed photo is tried again after the next pull, or when it is shown.
      await loadPhoto(context, createUploadedPhoto(photoUrl), conversation.orderId).catch(
        () => undefined,
      );
    }
  }
}
