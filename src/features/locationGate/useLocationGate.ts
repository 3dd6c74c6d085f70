import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { LocationAccess } from '@/device/location/LocationGateway';
import { FIX_TIMEOUT_MS } from '@/domain/fix';
import { useServices } from '@/services/ServicesContext';

/** `servicesOffManual` is for a platform where the user must find the switch by directions. */
export type GateState =
  Exclude<LocationAccess, 'granted'> | 'servicesOffManual' | 'searching' | 'timedOut';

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
    await device.location.openServicesSwitch();
    await location.checkAccess();
  }

  function getState(): GateState {
    if (access === 'granted') return hasTimedOut ? 'timedOut' : 'searching';
    const needsDirections = access === 'servicesOff' && !device.location.canOpenServicesSwitch;
    return needsDirections ? 'servicesOffManual' : access;
  }

  return {
    state: getState(),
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
