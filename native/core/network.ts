import NetInfo from '@react-native-community/netinfo';

import type { Network } from '@/types/adapters/core';

export function createNetwork(serverUrl: string): Network {
  // The default reachability check calls Google. The app's own requests already show whether the
  // server is reachable, so the check stays off.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) =>
        listener({
          hasNetwork: state.isConnected !== false,
          isUnmetered: state.details?.isConnectionExpensive === false,
        }),
      ),
  };
}
