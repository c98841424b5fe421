import type { UserContext } from '@/services/context';
import { AppError } from '@/services/errors';
import type { Schemas } from '@/types/models';
import type { LocalPhoto } from '@/types/photos';

import { getCachePath } from './photoCache';

/** A photo of 500 KB takes about 80 s at the 50 kbit/s of a weak signal. */
const UPLOAD_TIMEOUT_MS = 120_000;

/** Uploads `photo` and returns its URL. The server stores a repeated upload once. */
export async function uploadPhoto(
  context: UserContext,
  photo: LocalPhoto,
  orderId: string | null,
): Promise<string> {
  const { api, files } = context;
  // React Native reports a missing file as a network error, which would be retried forever.
  if (!(await files.exists(photo.path))) {
    throw new AppError('invalid_image', `File ${photo.path} does not exist`, true);
  }

  const form = new FormData();
  form.append('id', photo.id);
  form.append('file', await files.getUploadPart(photo.path, 'image/jpeg'));
  const { url } = await api.post<Schemas['MediaUpload']>('/media', form, {
    timeout: UPLOAD_TIMEOUT_MS,
  });

  // The copy only saves a later download, so full storage must not fail the upload.
  await files.copy(photo.path, getCachePath(context, photo, orderId)).catch(() => undefined);
  return url;
}
