import type { PushGateway } from '@/device/push/PushGateway';
import type { Unsubscribe } from '@/device/types';

import { Emitter } from './Emitter';

export class FakePushGateway implements PushGateway {
  readonly registeredTokens: string[] = [];
  private readonly messages = new Emitter<unknown>();

  register(token: string): Promise<void> {
    this.registeredTokens.push(token);
    return Promise.resolve();
  }

  onMessage(handler: (message: unknown) => void): Unsubscribe {
    return this.messages.subscribe(handler);
  }

  emitMessage(message: unknown): void {
    this.messages.emit(message);
  }
}
