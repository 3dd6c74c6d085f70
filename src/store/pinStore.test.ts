import { createFakeDevice } from '@dev/testing/createFakeDevice';

import { createPinStore } from './pinStore';

async function createStoreWithPin(pin: string) {
  const device = createFakeDevice();
  const store = createPinStore(device);
  await store.getState().storePin('user-1', pin);
  return { device, store };
}

test('the same PIN gives another hash each time', async () => {
  const first = await createStoreWithPin('1234');
  const second = await createStoreWithPin('1234');

  expect(first.store.getState().record?.hash).not.toBe(second.store.getState().record?.hash);
});

test('the secure store holds no field with the PIN', async () => {
  const { device } = await createStoreWithPin('918273');

  expect(Object.values(JSON.parse(device.state.secureStore.items.pin!))).not.toContain('918273');
});

test('a force-quit during the comparison still uses an attempt', async () => {
  const { device, store } = await createStoreWithPin('1234');
  const comparisonStart = new Promise<void>((resolve) => {
    jest.spyOn(device.crypto, 'hashSha256').mockImplementation(() => new Promise(() => resolve()));
  });
  void store.getState().checkPin('0000');
  await comparisonStart;

  const restartedStore = createPinStore(device);
  await restartedStore.getState().loadPin();

  expect(restartedStore.getState().record?.remainingAttemptCount).toBe(4);
});

test('the right PIN is refused once the attempts are used up', async () => {
  const { store } = await createStoreWithPin('1234');
  for (let index = 0; index < 5; index += 1) await store.getState().checkPin('0000');

  expect(await store.getState().checkPin('1234')).toBe(false);
});
