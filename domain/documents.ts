import { MAX_METERED_PREFETCH_BYTES, MAX_OFFLINE_DOCUMENT_BYTES } from '@/constants/documents';
import type { Schemas } from '@/types/models';

type Document = Schemas['Document'];

export type DocumentKind = 'pdf' | 'image' | 'other';

/** The types that image views decode on both platforms. TIFF and SVG go to another app. */
const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

export function getDocumentKind({ mimeType }: Document): DocumentKind {
  if (mimeType === 'application/pdf') return 'pdf';
  return IMAGE_TYPES.includes(mimeType) ? 'image' : 'other';
}

/** Returns the lower-case extension without its dot, or '' if `name` has none. */
export function getExtension(name: string): string {
  return /\.([a-z0-9]{1,8})$/i.exec(name)?.[1]?.toLowerCase() ?? '';
}

/** Returns `name` without the characters that a path or file URI gives a meaning. */
export function toFileName(name: string): string {
  return name.replace(/^\.+|[\\/:*?"<>|#%[\]]/g, '_');
}

export function isOnlineOnly({ sizeBytes }: Document): boolean {
  return sizeBytes > MAX_OFFLINE_DOCUMENT_BYTES;
}

export function canPrefetch(document: Document, isUnmetered: boolean): boolean {
  if (isOnlineOnly(document)) return false;
  return isUnmetered || document.sizeBytes <= MAX_METERED_PREFETCH_BYTES;
}

export function scaleFileSize(sizeBytes: number): { value: number; unit: 'KB' | 'MB' } {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  if (kilobytes < 1000) return { value: kilobytes, unit: 'KB' };
  return { value: Math.round((kilobytes / 1024) * 10) / 10, unit: 'MB' };
}
