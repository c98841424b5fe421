import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import { getSyncState, type SyncState } from '@/domain/syncState';
import { isOnline } from '@/services/connectivity';
import { isUnsent } from '@/services/outbox/queues';
import { pullStateQuery } from '@/services/queries/pullState';

import { useUserServices } from './useServices';

export function useIsOnline(): boolean {
  return useStore(useUserServices().connectivity, isOnline);
}

export function useSyncStatus() {
  const { items } = useStore(useUserServices().outbox.store);
  return {
    isOnline: useIsOnline(),
    unsentCount: items.filter(isUnsent).length,
    refusedCount: items.filter((item) => item.state === 'refused').length,
    noticeCount: items.filter((item) => item.state === 'notice').length,
  };
}

/** When the last complete sync ended, and why the latest one failed, if it did. */
export function useLastSync() {
  const { errorCode } = useStore(useUserServices().sync.store);
  const lastSyncedAt = useQuery(pullStateQuery).data?.lastSyncedAt ?? null;
  return { lastSyncedAt, errorCode };
}

export function useSyncState(): SyncState {
  return getSyncState({ ...useSyncStatus(), hasSynced: useLastSync().lastSyncedAt !== null });
}

/** State and handler for pull to refresh, which sends the outbox and refetches everything. */
export function useRefresh() {
  const { sync } = useUserServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await sync.refresh();
    setIsRefreshing(false);
  }

  return { isRefreshing, refresh };
}
