import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Network } from '@/types/adapters/core';

export function createNetwork(serverUrl: string): Network {
  // The default reachability check calls Google. The app's own requests already show whether the
  // server is reachable, so the check stays off.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });

  return {
    // A suspended iOS app can miss the event that signal is back, and NetInfo.refresh() only repeats
    // the last event. `hasNetwork: false` stops all syncing, so it lasts only while the app is in
    // the foreground. After that, requests find out.
    subscribe(listener) {
      let isUnmetered = false;
      const unsubscribeFromNetInfo = NetInfo.addEventListener((state) => {
        isUnmetered = state.details?.isConnectionExpensive === false;
        const hasNetwork = state.isConnected !== false || AppState.currentState === 'background';
        listener({ hasNetwork, isUnmetered });
      });
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') listener({ hasNetwork: true, isUnmetered });
      });
      return () => {
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
      };
    },
  };
}
