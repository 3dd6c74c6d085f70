import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { expoSecureStoreGateway } from './expoSecureStoreGateway';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it.each([
  ['session', 'afterFirstUnlockThisDeviceOnly'],
  ['pin', 'whenUnlockedThisDeviceOnly'],
] as const)('stores the %s with keychainAccessible=%s', async (key, keychainAccessible) => {
  await expoSecureStoreGateway.setItem(key, 'value');

  expect(setItemAsync).toHaveBeenLastCalledWith(key, 'value', { keychainAccessible });
});

it('returns the stored value', async () => {
  jest.mocked(getItemAsync).mockImplementation(async (key) => (key === 'pin' ? 'value' : null));

  expect(await expoSecureStoreGateway.getItem('pin')).toBe('value');
});

it('rejects a failed read instead of reporting a missing item', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(expoSecureStoreGateway.getItem('session')).rejects.toThrow('not allowed');
});

it('deletes only the given key', async () => {
  await expoSecureStoreGateway.deleteItem('pin');

  expect(jest.mocked(deleteItemAsync).mock.calls.map(([key]) => key)).toEqual(['pin']);
});
