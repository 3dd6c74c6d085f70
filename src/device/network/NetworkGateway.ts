import type { Unsubscribe } from '../types';

export interface NetworkState {
  /** False only when the phone has no network interface up, as in airplane mode. */
  isConnected: boolean;
  /** A hint, null until known. It can be false on a company network where the server works. */
  isReachable: boolean | null;
}

export interface NetworkGateway {
  /** Delivers the current state soon after subscribing, then every change. */
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
  refresh(): Promise<void>;
}
