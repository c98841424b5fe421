import type { UserContext } from '@/services/context';
import { getErrorCode } from '@/services/errors';
import type { OutboxHandler, OutboxHandlers } from '@/services/outbox/handler';
import { uploadPhoto } from '@/services/photos/uploadPhoto';
import { cacheReadCursor, cacheSentMessage } from '@/services/queries/chatUpdates';
import type { Schemas } from '@/types/models';
import type { OutboxItem } from '@/types/outbox';
import type { ChatPayloads } from '@/types/outbox/chat';

/** For steps that leave nothing to repair when the user has been removed from the conversation. */
function ignoreLostAccess(error: unknown): void {
  if (getErrorCode(error) !== 'not_found') throw error;
}

/** Uploads the photo once: its URL is stored in the item, so that a retry sends only the message. */
async function getPhotoUrl(
  context: UserContext,
  { id, payload: { photo, orderId } }: OutboxItem<'chat.send'>,
): Promise<string | null> {
  if (!photo) return null;
  if (photo.url) return photo.url;
  const url = await uploadPhoto(context, photo, orderId);
  await context.outbox.updateItems((item) =>
    item.id === id && item.kind === 'chat.send'
      ? { ...item, payload: { ...item.payload, photo: { ...photo, url } } }
      : item,
  );
  return url;
}

const sendMessageHandler: OutboxHandler<'chat.send'> = {
  getQueue: ({ conversationId }) => `conversation:${conversationId}`,
  getRequiredIds: ({ orderId }) => (orderId ? [orderId] : []),
  getFilePaths: ({ photo }) => (photo ? [photo.path] : []),
  async send(item, context) {
    const body: Schemas['MessageSend'] = {
      id: item.id,
      conversationId: item.payload.conversationId,
      text: item.payload.text,
      photoUrl: await getPhotoUrl(context, item),
      sentAt: item.createdAt,
    };
    const { message } = await context.realtime.send<Schemas['MessageAck']>('message:send', body);
    if (!message) throw new Error(`Acknowledgement of message ${item.id} has no message`);
    await cacheSentMessage(context, message).catch(ignoreLostAccess);
  },
};

const readMessagesHandler: OutboxHandler<'chat.read'> = {
  // Its own queue, so that cursors do not pile up behind a refused message.
  getQueue: ({ conversationId }) => `conversation:${conversationId}:read`,
  async send({ payload: { conversationId, sequenceNumber } }, context) {
    const body: Schemas['MessageRead'] = { conversationId, sequenceNumber };
    await context.realtime
      .send<Schemas['MessageReadAck']>('message:read', body)
      .catch(ignoreLostAccess);
    await cacheReadCursor(context, { ...body, userId: context.userId });
  },
};

export const chatHandlers: OutboxHandlers<keyof ChatPayloads> = {
  'chat.send': sendMessageHandler,
  'chat.read': readMessagesHandler,
};
