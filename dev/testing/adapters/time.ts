import type { TimeAdapters } from '@/types/adapters/time';

export function createTimeTestAdapters() {
  return {} satisfies TimeAdapters;
}
