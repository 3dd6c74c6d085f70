import type { Unsubscribe } from '../types';

export interface PushGateway {
  register(token: string): Promise<void>;
  /** `message` is unvalidated. The app acts on messages shaped like the server's live updates. */
  onMessage(handler: (message: unknown) => void): Unsubscribe;
}
