import type { PhotoAdapters } from '@/types/adapters/photos';

export function createPhotoTestAdapters() {
  return {} satisfies PhotoAdapters;
}
