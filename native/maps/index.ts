import type { MapAdapters } from '@/types/adapters/maps';

export const mapAdapters: MapAdapters = {};
