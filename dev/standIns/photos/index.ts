import type { PhotoAdapters } from '@/types/adapters/photos';

export const photoStandIns: PhotoAdapters = {};
