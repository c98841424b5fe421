import type { Photo } from '@/types/photos';

export type ImageSize = { width: number; height: number };

const MAX_LONG_EDGE_PX = 1600;

/** The size of an upright image after compression: at most 1,600 px, and never enlarged. */
export function getCompressedSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_LONG_EDGE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** `url` is the server's `/media/<id>`. */
export function createUploadedPhoto(url: string): Photo {
  return { id: url.slice(url.lastIndexOf('/') + 1), path: null, url };
}
