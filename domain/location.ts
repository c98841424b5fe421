import { MAX_FIX_AGE_MS } from '@/constants/maps';
import type { LocationFix } from '@/types/adapters/maps';

export function isFixFresh(fix: LocationFix, now: number): boolean {
  return now - fix.timestamp <= MAX_FIX_AGE_MS;
}
