import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/services/ServicesContext';

const LOW_STORAGE_BYTES = 500 * 1024 * 1024;

/** Checks the free space on every render and on each return to the foreground. Unknown is not low. */
export function useIsStorageLow(): boolean {
  const { files, lifecycle } = useServices().device;
  const subscribe = useCallback(
    (onChange: () => void) => lifecycle.subscribe(onChange),
    [lifecycle],
  );
  return useSyncExternalStore(
    subscribe,
    () => (files.getFreeBytes() ?? Infinity) < LOW_STORAGE_BYTES,
  );
}
