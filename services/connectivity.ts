import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkState } from '@/types/adapters/core';

export interface ConnectivityState extends NetworkState {
  /** Whether the server answered the latest request. */
  isServerReachable: boolean;
  isSocketDropped: boolean;
}

export type Connectivity = StoreApi<ConnectivityState>;

export function createConnectivity(): Connectivity {
  return createStore<ConnectivityState>(() => ({
    hasNetwork: true,
    isUnmetered: false,
    isServerReachable: true,
    isSocketDropped: false,
  }));
}

export function isOnline(state: ConnectivityState): boolean {
  return state.hasNetwork && state.isServerReachable && !state.isSocketDropped;
}
