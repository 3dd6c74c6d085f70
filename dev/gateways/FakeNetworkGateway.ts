import type { NetworkGateway, NetworkState } from '@/device/network/NetworkGateway';
import type { Unsubscribe } from '@/device/types';

import { Emitter } from './Emitter';

export class FakeNetworkGateway implements NetworkGateway {
  refreshCount = 0;
  private readonly changes = new Emitter<NetworkState>();

  constructor(private readonly state: NetworkState) {}

  subscribe(listener: (state: NetworkState) => void): Unsubscribe {
    let isSubscribed = true;
    const unsubscribe = this.changes.subscribe(listener);
    void Promise.resolve().then(() => isSubscribed && listener(this.getState()));
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }

  refresh(): Promise<void> {
    this.refreshCount += 1;
    return Promise.resolve();
  }

  getState(): NetworkState {
    return { ...this.state };
  }

  setState(state: NetworkState): void {
    Object.assign(this.state, state);
    this.changes.emit(this.getState());
  }

  /** False is airplane mode. */
  setConnected(isConnected: boolean): void {
    this.setState({ isConnected, isReachable: isConnected });
  }
}
