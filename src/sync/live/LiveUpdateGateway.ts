import type { Unsubscribe } from '@/device/types';

export interface LiveUpdateListener {
  /** Called after every connection and reconnection. Updates sent in between are lost. */
  onConnect(): void;
  /** `update` is the unvalidated payload of the server's `update` event. */
  onUpdate(update: unknown): void;
}

export interface LiveUpdateGateway {
  connect(accessToken: string, listener: LiveUpdateListener): Unsubscribe;
}
