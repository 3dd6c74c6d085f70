import type { SecureKey, SecureStoreGateway } from '@/device/secureStore/SecureStoreGateway';

export interface SecureStoreState {
  items: Partial<Record<SecureKey, string>>;
  isAvailable: boolean;
}

export class FakeSecureStoreGateway implements SecureStoreGateway {
  constructor(private readonly state: SecureStoreState) {}

  getItem(key: SecureKey): Promise<string | null> {
    return this.runOperation(() => this.state.items[key] ?? null);
  }

  setItem(key: SecureKey, value: string): Promise<void> {
    return this.runOperation(() => {
      this.state.items = { ...this.state.items, [key]: value };
    });
  }

  deleteItem(key: SecureKey): Promise<void> {
    return this.runOperation(() => {
      this.state.items = { ...this.state.items, [key]: undefined };
    });
  }

  /** While false, every call rejects, as with a locked keychain or a keystore fault. */
  setAvailable(isAvailable: boolean): void {
    this.state.isAvailable = isAvailable;
  }

  private runOperation<Result>(operation: () => Result): Promise<Result> {
    if (!this.state.isAvailable) return Promise.reject(new Error('Secure store is unavailable'));
    return Promise.resolve(operation());
  }
}
