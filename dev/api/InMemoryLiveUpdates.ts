import type { Unsubscribe } from '@/device/types';
import type { LiveUpdate } from '@/shared/api/types';
import type { LiveUpdateGateway, LiveUpdateListener } from '@/sync/live/LiveUpdateGateway';

import type { ApiState } from './ApiState';

interface Connection {
  userId: string;
  listener: LiveUpdateListener;
}

export class InMemoryLiveUpdates implements LiveUpdateGateway {
  private readonly connections = new Set<Connection>();
  private isConnected = true;

  constructor(private readonly state: ApiState) {}

  connect(accessToken: string, listener: LiveUpdateListener): Unsubscribe {
    const user = this.state.findUser(accessToken);
    if (!user) return () => {};
    const connection = { userId: user.id, listener };
    this.connections.add(connection);
    // A real handshake never completes before `connect` returns.
    void Promise.resolve().then(() => {
      if (this.isConnected && this.connections.has(connection)) listener.onConnect();
    });
    return () => this.connections.delete(connection);
  }

  /** Sends `update` to the user with `userId`, or to every user. It is lost while disconnected. */
  emitUpdate(update: LiveUpdate, userId?: string): void {
    if (!this.isConnected) return;
    for (const connection of this.connections) {
      if (userId === undefined || connection.userId === userId)
        connection.listener.onUpdate(update);
    }
  }

  setConnected(isConnected: boolean): void {
    const isReconnecting = isConnected && !this.isConnected;
    this.isConnected = isConnected;
    if (isReconnecting) for (const { listener } of this.connections) listener.onConnect();
  }
}
