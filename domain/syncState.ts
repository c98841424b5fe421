export type SyncState = 'offline' | 'refused' | 'pending' | 'synced';

/** `unsentCount` includes the refused items. */
type SyncStatus = { isOnline: boolean; unsentCount: number; refusedCount: number };

export function getSyncState({ isOnline, unsentCount, refusedCount }: SyncStatus): SyncState {
  if (!isOnline) return 'offline';
  if (refusedCount > 0) return 'refused';
  return unsentCount > 0 ? 'pending' : 'synced';
}
