import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  type SecureStoreOptions,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { SecureKey, SecureStoreGateway } from './SecureStoreGateway';

const OPTIONS: Record<SecureKey, SecureStoreOptions> = {
  // A request that is in flight when the screen locks can still refresh the token.
  session: { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  pin: { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY },
};

export const expoSecureStoreGateway: SecureStoreGateway = {
  getItem: (key) => getItemAsync(key, OPTIONS[key]),
  setItem: (key, value) => setItemAsync(key, value, OPTIONS[key]),
  deleteItem: (key) => deleteItemAsync(key, OPTIONS[key]),
};
