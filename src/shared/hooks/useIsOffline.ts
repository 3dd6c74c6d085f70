import { useStore } from 'zustand';

import { useServices } from '@/services/ServicesContext';

/** True when the phone has no network at all. A network that does not reach the server is not offline. */
export function useIsOffline(): boolean {
  return useStore(useServices().connectivity, ({ isConnected }) => !isConnected);
}
