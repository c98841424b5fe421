import type { UserContext } from '@/services/context';
import { AppError, guardStorageWrite } from '@/services/errors';
import type { Adapters } from '@/types/adapters';
import type { LocalPhoto } from '@/types/photos';

/** Compresses a temporary image and moves the result out of the directory that the system purges. */
export async function importPhoto(
  { compressPhoto, device }: Pick<Adapters, 'compressPhoto' | 'device'>,
  { files, directories }: UserContext,
  sourceUri: string,
): Promise<LocalPhoto> {
  const compressedUri = await compressPhoto(sourceUri).catch((error: unknown) => {
    throw new AppError('invalid_image', `Compression of ${sourceUri} failed: ${String(error)}`);
  });
  const id = device.createUuid();
  const path = `${directories.unsent}/${id}.jpg`;
  await guardStorageWrite(files.importFile(compressedUri, path));
  return { id, path, url: null };
}
