import type { MapAdapters } from '@/types/adapters/maps';

export function createMapTestAdapters() {
  return {} satisfies MapAdapters;
}
