import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { NetworkGateway, NetworkState } from '@/device/network/NetworkGateway';

export function createConnectivityStore(network: NetworkGateway): StoreApi<NetworkState> {
  const store = createStore<NetworkState>(() => ({ isConnected: true, isReachable: null }));
  network.subscribe((state) => store.setState(state));
  return store;
}
