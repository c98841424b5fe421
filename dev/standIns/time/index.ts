import type { TimeAdapters } from '@/types/adapters/time';

export const timeStandIns: TimeAdapters = {};
