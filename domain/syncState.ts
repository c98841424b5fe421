export type SyncState = 'offline' | 'refused' | 'pending' | 'loading' | 'synced';

type SyncStatus = {
  isOnline: boolean;
  /** Whether a sync has completed since sign-in. */
  hasSynced: boolean;
  /** Includes the refused items. */
  unsentCount: number;
  refusedCount: number;
};

export function getSyncState(status: SyncStatus): SyncState {
  if (!status.isOnline) return 'offline';
  if (status.refusedCount > 0) return 'refused';
  if (status.unsentCount > 0) return 'pending';
  return status.hasSynced ? 'synced' : 'loading';
}
