import type { Schemas } from '@/types/models';

export const MEGABYTE = 1024 * 1024;

export function buildDocument(overrides: Partial<Schemas['Document']> = {}): Schemas['Document'] {
  const id = overrides.id ?? 'document-1';
  return {
    id,
    orderId: 'order-1',
    name: 'Felling plan.pdf',
    mimeType: 'application/pdf',
    sizeBytes: MEGABYTE,
    url: `/documents/${id}`,
    uploadedAt: '2027-01-08T09:00:00Z',
    ...overrides,
  };
}

/** Its one tile contains 51° N, 9° E. */
export function buildOrderMap(overrides: Partial<Schemas['OrderMap']> = {}): Schemas['OrderMap'] {
  return {
    tiles: [{ z: 15, x: 17203, y: 10969 }],
    tileSetVersion: 'version-1',
    tileFormat: 'png',
    attribution: '© Forest survey',
    rescuePoints: [],
    ...overrides,
  };
}
