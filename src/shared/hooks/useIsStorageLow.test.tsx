import { act, renderHook } from '@testing-library/react-native';

import { createFakeDevice } from '@dev/testing/createFakeDevice';
import { createTestApp } from '@dev/testing/testServices';
import { ServicesContext } from '@/services/ServicesContext';

import { useIsStorageLow } from './useIsStorageLow';

const MEGABYTE = 1024 * 1024;

async function renderWithFreeBytes(freeBytes) {
  const { device, services } = createTestApp(createFakeDevice({ files: { freeBytes } }));
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  return { device, ...(await renderHook(useIsStorageLow, { wrapper })) };
}

test.each([
  [499 * MEGABYTE, true],
  [500 * MEGABYTE, false],
  [null, false],
])('with %s free bytes, low storage is %s', async (freeBytes, expected) => {
  expect((await renderWithFreeBytes(freeBytes)).result.current).toBe(expected);
});

test('checks again when the user returns from freeing space', async () => {
  const { device, result } = await renderWithFreeBytes(400 * MEGABYTE);
  device.lifecycle.setVisibility('background');
  device.files.setFreeBytes(900 * MEGABYTE);

  await act(() => device.lifecycle.setVisibility('foreground'));

  expect(result.current).toBe(false);
});
