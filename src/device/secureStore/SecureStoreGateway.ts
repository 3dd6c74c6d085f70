export type SecureKey = 'session' | 'pin';

export interface SecureStoreGateway {
  /** Null means that no value exists. A rejection means that the store is unavailable for now. */
  getItem(key: SecureKey): Promise<string | null>;
  setItem(key: SecureKey, value: string): Promise<void>;
  deleteItem(key: SecureKey): Promise<void>;
}
