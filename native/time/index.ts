import type { TimeAdapters } from '@/types/adapters/time';

export const timeAdapters: TimeAdapters = {};
