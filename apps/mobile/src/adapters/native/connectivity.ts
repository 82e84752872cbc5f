import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../connectivity';

export function createNativeConnectivity(apiUrl: string): Connectivity {
  // By default NetInfo polls a Google server, and on Android trusts the system's own probe.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/api/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

  return {
    // Both fields are null until they are known, which must not show the offline banner.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
