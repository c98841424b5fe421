import type { UserContext } from '@/services/context';
import type { Order } from '@/types/models';
import type { Photo } from '@/types/photos';

/** The subdirectory for photos of direct and team chats. */
const NO_ORDER_DIRECTORY = 'no-order';

function getCacheDirectory({ directories }: UserContext): string {
  return `${directories.cache}/photos`;
}

/** Photos are grouped by order, so that they are removed with it. */
export function getCachePath(context: UserContext, photo: Photo, orderId: string | null): string {
  return `${getCacheDirectory(context)}/${orderId ?? NO_ORDER_DIRECTORY}/${photo.id}.jpg`;
}

/** Returns the path of the unsent file or the cached copy. Downloads the photo if neither exists. */
export async function loadPhoto(
  context: UserContext,
  photo: Photo,
  orderId: string | null,
): Promise<string> {
  const { api, files } = context;
  if (photo.path && (await files.exists(photo.path))) return photo.path;

  const cachePath = getCachePath(context, photo, orderId);
  if (await files.exists(cachePath)) return cachePath;
  if (!photo.url) throw new Error(`Photo ${photo.id} has neither a file nor a URL`);
  await api.download(photo.url, cachePath);
  return cachePath;
}

export async function removePhotosOfUnlistedOrders(
  context: UserContext,
  orders: Order[],
): Promise<void> {
  const directory = getCacheDirectory(context);
  const keptNames = new Set([NO_ORDER_DIRECTORY, ...orders.map((order) => order.id)]);
  for (const name of await context.files.list(directory)) {
    if (!keptNames.has(name)) await context.files.remove(`${directory}/${name}`);
  }
}

/** Removes the cached photos of direct and team chats, except for `keptPhotos`. */
export async function removePhotosWithoutOrder(
  context: UserContext,
  keptPhotos: Photo[],
): Promise<void> {
  const directory = `${getCacheDirectory(context)}/${NO_ORDER_DIRECTORY}`;
  const keptPaths = new Set(keptPhotos.map((photo) => getCachePath(context, photo, null)));
  for (const name of await context.files.list(directory)) {
    const path = `${directory}/${name}`;
    if (!keptPaths.has(path)) await context.files.remove(path);
  }
}
