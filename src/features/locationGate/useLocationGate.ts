import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { LocationAccess } from '@/device/location/LocationGateway';
import { FIX_TIMEOUT_MS } from '@/domain/fix';
import { useServices } from '@/services/ServicesContext';

export type GateState = Exclude<LocationAccess, 'granted'> | 'searching' | 'timedOut';

export type GateAction = 'allow' | 'enableServices' | 'openSettings' | 'recheck' | 'searchAgain';

interface LocationGate {
  state: GateState;
  /** True when the last `recheck` found the access unchanged. */
  isUnchanged: boolean;
  actions: Record<GateAction, () => Promise<unknown> | void>;
}

/** True until the first fix of this launch, and whenever location access is lost. */
export function useIsLocationBlocked(): boolean {
  const { store } = useServices().location;
  return useStore(store, ({ access, launchFix }) => access !== 'granted' || launchFix === null);
}

export function useLocationGate(): LocationGate {
  const { location, device } = useServices();
  const access = useStore(location.store, (state) => state.access) ?? 'granted';
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const [unchangedAccess, setUnchangedAccess] = useState<LocationAccess | null>(null);
  if (access !== 'granted' && hasTimedOut) setHasTimedOut(false);

  // The position watch outlasts the timeout, so a late fix still opens the gate.
  useEffect(() => {
    if (access !== 'granted' || hasTimedOut) return undefined;
    const timer = setTimeout(() => setHasTimedOut(true), FIX_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [access, hasTimedOut]);

  async function recheck(): Promise<void> {
    if ((await location.requestAccess()) !== access) return;
    device.haptics.play('error');
    setUnchangedAccess(access);
  }

  async function enableServices(): Promise<void> {
    if (await device.location.enableServices()) await location.checkAccess();
    else await device.lifecycle.openSettings();
  }

  const searchState = hasTimedOut ? 'timedOut' : 'searching';
  return {
    state: access === 'granted' ? searchState : access,
    isUnchanged: unchangedAccess === access,
    actions: {
      allow: location.requestAccess,
      enableServices,
      openSettings: () => device.lifecycle.openSettings(),
      recheck,
      searchAgain: () => setHasTimedOut(false),
    },
  };
}
