import type { Network, NetworkState } from '@/types/adapters/core';

export interface TestNetwork extends Network {
  getState(): NetworkState;
  setState(change: Partial<NetworkState>): void;
}

export function createTestNetwork(): TestNetwork {
  const listeners = new Set<(state: NetworkState) => void>();
  let state: NetworkState = { hasNetwork: true, isUnmetered: false };
  return {
    getState: () => state,
    setState(change) {
      state = { ...state, ...change };
      listeners.forEach((listener) => listener(state));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(state);
      return () => listeners.delete(listener);
    },
  };
}
