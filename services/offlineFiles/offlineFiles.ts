import type { UserContext } from '@/services/context';

export interface OfflineFiles {
  /** Runs after each successful pull, which does not wait for it. Never rejects. */
  prefetch(): Promise<void>;
}

export function createOfflineFiles(context: UserContext): OfflineFiles {
  return { async prefetch() {} };
}
