import type { UserContext } from '@/services/context';
import { AppError, getErrorCode } from '@/services/errors';
import type { OutboxHandler, OutboxHandlers } from '@/services/outbox/handler';
import { uploadPhoto } from '@/services/photos/uploadPhoto';
import { cacheOrder } from '@/services/queries/orderList';
import { cacheProgressEntry, getProgressQuery } from '@/services/queries/progress';
import type { Schemas } from '@/types/models';
import type { ProgressEntry } from '@/types/orders';
import type { OutboxItem } from '@/types/outbox';
import type { OrderPayloads } from '@/types/outbox/orders';

type WriteResult = Schemas['OrderWriteResult'];

const getQueue = ({ orderId }: { orderId: string }) => `order:${orderId}`;

/** A replay reports the `rev` that it first produced, which can be older than `currentRev`. */
function cacheWriteResult(context: UserContext, { currentRev, ...order }: WriteResult) {
  return cacheOrder(context, { ...order, rev: currentRev });
}

/** Rebases the later edits of the order on `sentItem`, so that they do not conflict with it. */
function passRev({ outbox }: UserContext, sentItem: OutboxItem<'order.update'>, rev: string) {
  return outbox.updateItems((item) => {
    const isSuccessor =
      item.kind === 'order.update' &&
      item.sequenceNumber > sentItem.sequenceNumber &&
      item.payload.orderId === sentItem.payload.orderId &&
      item.payload.rev === sentItem.payload.rev;
    return isSuccessor ? { ...item, payload: { ...item.payload, rev } } : item;
  });
}

function recordPhotoUrl({ outbox }: UserContext, itemId: string, photoId: string, url: string) {
  return outbox.updateItems((item) => {
    if (item.id !== itemId || item.kind !== 'progress.create') return item;
    const photos = item.payload.photos.map((photo) =>
      photo.id === photoId ? { ...photo, url } : photo,
    );
    return { ...item, payload: { ...item.payload, photos } };
  });
}

/** Returns the URLs of all photos. Each is stored at once, so that a retry resumes after it. */
async function uploadRemainingPhotos(
  context: UserContext,
  { id: itemId, payload }: OutboxItem<'progress.create'>,
): Promise<string[]> {
  const urls: string[] = [];
  for (const photo of payload.photos) {
    const url = photo.url ?? (await uploadPhoto(context, photo, payload.orderId));
    if (!photo.url) await recordPhotoUrl(context, itemId, photo.id, url);
    urls.push(url);
  }
  return urls;
}

const createOrderHandler: OutboxHandler<'order.create'> = {
  getQueue,
  getCreatedIds: ({ orderId }) => [orderId],
  async send({ payload: { orderId, fields } }, context) {
    const body: Schemas['OrderCreate'] = { id: orderId, ...fields };
    await cacheWriteResult(context, await context.api.post<WriteResult>('/orders', body));
    const { queryKey } = getProgressQuery(context, orderId);
    await context.cache.write(queryKey, (entries) => entries ?? []);
  },
};

const updateOrderHandler: OutboxHandler<'order.update'> = {
  getQueue,
  getRequiredIds: ({ orderId }) => [orderId],
  async send(item, context) {
    const { orderId, rev, changes } = item.payload;
    const body: Schemas['OrderUpdate'] = { ...changes, rev, mutationId: item.id };
    try {
      const result = await context.api.patch<WriteResult>(`/orders/${orderId}`, body);
      await cacheWriteResult(context, result);
      await passRev(context, item, result.rev);
    } catch (error) {
      if (getErrorCode(error) === 'already_applied') return;
      if (error instanceof AppError && error.code === 'stale_rev') {
        await cacheOrder(context, (error.body as Schemas['StaleRevResponse']).order);
      }
      // Being unassigned is a newer edit too. As a refusal it would block the progress behind it.
      if (getErrorCode(error) === 'not_found') {
        throw new AppError('stale_rev', `The user is no longer assigned to order ${orderId}`, true);
      }
      throw error;
    }
  },
};

const createProgressHandler: OutboxHandler<'progress.create'> = {
  getQueue,
  getCreatedIds: ({ entry }) => [entry.id],
  getRequiredIds: ({ orderId }) => [orderId],
  getFilePaths: ({ photos }) => photos.map((photo) => photo.path),
  async send(item, context) {
    const { orderId, entry } = item.payload;
    const photoUrls = await uploadRemainingPhotos(context, item);
    const body: Schemas['ProgressCreate'] = { ...entry, orderId, photoUrls };
    await cacheProgressEntry(context, await context.api.post<ProgressEntry>('/progress', body));
  },
};

const voidProgressHandler: OutboxHandler<'progress.void'> = {
  getQueue,
  getRequiredIds: ({ orderId, entryId }) => [orderId, entryId],
  async send({ payload: { entryId, reason } }, context) {
    const body: Schemas['ProgressVoid'] = { reason };
    const entry = await context.api.post<ProgressEntry>(`/progress/${entryId}/void`, body);
    await cacheProgressEntry(context, entry);
  },
};

export const orderHandlers: OutboxHandlers<keyof OrderPayloads> = {
  'order.create': createOrderHandler,
  'order.update': updateOrderHandler,
  'progress.create': createProgressHandler,
  'progress.void': voidProgressHandler,
};
