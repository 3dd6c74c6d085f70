import { type AxiosAdapter, AxiosError, getAdapter } from 'axios';

import type { Unsubscribe } from '@/device/types';
import type { LiveUpdateGateway } from '@/sync/live/LiveUpdateGateway';

import type { FakeNetworkGateway } from '../gateways/FakeNetworkGateway';

/** Fails as a lost network does while `network` is off. A request in flight loses its response. */
export function createNetworkBoundAdapter(
  network: FakeNetworkGateway,
  sendRequest: AxiosAdapter = getAdapter('xhr'),
): AxiosAdapter {
  return (config) =>
    new Promise((resolve, reject) => {
      const failRequest = (): void =>
        reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
      if (!network.getState().isConnected) return failRequest();
      const unsubscribe = network.subscribe(({ isConnected }) => isConnected || failRequest());
      sendRequest(config).finally(unsubscribe).then(resolve, reject);
    });
}

/** Keeps `liveUpdates` disconnected while `network` is off. */
export function createNetworkBoundLiveUpdates(
  liveUpdates: LiveUpdateGateway,
  network: FakeNetworkGateway,
): LiveUpdateGateway {
  return {
    connect(accessToken, listener) {
      let disconnect: Unsubscribe | null = null;
      const setConnected = (isConnected: boolean): void => {
        if (isConnected) {
          disconnect ??= liveUpdates.connect(accessToken, listener);
        } else {
          disconnect?.();
          disconnect = null;
        }
      };
      const unsubscribe = network.subscribe((state) => setConnected(state.isConnected));
      return () => {
        unsubscribe();
        setConnected(false);
      };
    },
  };
}
