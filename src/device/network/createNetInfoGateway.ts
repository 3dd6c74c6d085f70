import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

import type { NetworkGateway } from './NetworkGateway';

export function createNetInfoGateway(apiUrl: string): NetworkGateway {
  // The default URL is Google's. This call drops existing listeners, so it comes first.
  configure({ reachabilityUrl: `${apiUrl.replace(/\/$/, '')}/health` });
  return {
    subscribe: (listener) =>
      addEventListener(({ isConnected, isInternetReachable }) =>
        listener({ isConnected: isConnected !== false, isReachable: isInternetReachable ?? null }),
      ),
    async refresh() {
      await refresh();
    },
  };
}
