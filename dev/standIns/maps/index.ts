import type { MapAdapters } from '@/types/adapters/maps';

export const mapStandIns: MapAdapters = {};
