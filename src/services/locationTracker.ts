import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { Device } from '@/device/Device';
import type { LocationAccess, Position } from '@/device/location/LocationGateway';
import type { Unsubscribe } from '@/device/types';
import { FIX_TIMEOUT_MS, isAccurateEnough, isFreshEnough } from '@/domain/fix';
import type { Fix } from '@/shared/api/types';

/** Quick settings switch location services without an event and without pausing the app. */
export const ACCESS_POLL_INTERVAL_MS = 3000;

export class LocationUnavailableError extends Error {}

export interface LocationState {
  /** Null until the first check. */
  access: LocationAccess | null;
  /** The first accepted fix of this launch. */
  launchFix: Fix | null;
  /** The latest accepted fix, of any age. Records take theirs from `requestFix`. */
  lastFix: Fix | null;
}

export interface LocationTracker {
  store: StoreApi<LocationState>;
  /** Watches the position whenever access allows and the app is in the foreground. Never prompts. */
  start(): Unsubscribe;
  checkAccess(): Promise<LocationAccess>;
  /** Shows the system's permission prompt. */
  requestAccess(): Promise<LocationAccess>;
  /** Resolves to a fresh, accurate fix, or rejects with `LocationUnavailableError`. */
  requestFix(): Promise<Fix>;
}

export function createLocationTracker({
  location,
  lifecycle,
  clock,
}: Pick<Device, 'location' | 'lifecycle' | 'clock'>): LocationTracker {
  const store = createStore<LocationState>(() => ({
    access: null,
    launchFix: null,
    lastFix: null,
  }));
  let unsubscribeWatch: Unsubscribe | null = null;
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let previousTimestamp: number | null = null;
  /** Monotonic time at which `lastFix` was measured; null once it can no longer be aged. */
  let measuredAt: number | null = null;

  function receivePosition({ lat, lon, accuracyMeters, timestamp, isMocked }: Position): void {
    // A watch's first reading can be cached, so it is aged by its timestamp. A later reading is live
    // and is aged from its arrival, because the phone's clock can disagree with the receiver's.
    const isLive = previousTimestamp !== null && timestamp > previousTimestamp;
    const ageMs = isLive ? 0 : Math.abs(clock.getTime() - timestamp);
    previousTimestamp = timestamp;
    if (!isAccurateEnough(accuracyMeters) || !isFreshEnough(ageMs)) return;

    measuredAt = clock.getMonotonicTime() - ageMs;
    const fix = {
      lat,
      lon,
      accuracyMeters,
      isMocked,
      capturedAt: new Date(timestamp).toISOString(),
    };
    store.setState(({ launchFix }) => ({ lastFix: fix, launchFix: launchFix ?? fix }));
  }

  function stopWatch(): void {
    unsubscribeWatch?.();
    unsubscribeWatch = null;
    previousTimestamp = null;
    // The monotonic clock can pause while the phone sleeps.
    measuredAt = null;
  }

  function applyAccess(access: LocationAccess): LocationAccess {
    if (access === 'granted') {
      try {
        unsubscribeWatch ??= location.watchPosition(receivePosition);
      } catch {
        return applyAccess('servicesOff');
      }
    } else {
      stopWatch();
    }
    if (access !== store.getState().access) store.setState({ access });
    return access;
  }

  async function checkAccess(): Promise<LocationAccess> {
    return applyAccess(await location.getAccess());
  }

  function startTracking(): void {
    void checkAccess();
    pollTimer = setInterval(() => void checkAccess(), ACCESS_POLL_INTERVAL_MS);
  }

  function stopTracking(): void {
    clearInterval(pollTimer);
    stopWatch();
  }

  function getFreshFix(): Fix | null {
    const isFresh = measuredAt !== null && isFreshEnough(clock.getMonotonicTime() - measuredAt);
    return isFresh ? store.getState().lastFix : null;
  }

  function waitForFreshFix(): Promise<Fix> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        unsubscribe();
        reject(new LocationUnavailableError(`No fix within ${FIX_TIMEOUT_MS} ms`));
      }, FIX_TIMEOUT_MS);
      const unsubscribe = store.subscribe(() => {
        const fix = getFreshFix();
        if (!fix) return;
        clearTimeout(timer);
        unsubscribe();
        resolve(fix);
      });
    });
  }

  return {
    store,
    checkAccess,
    requestAccess: async () => applyAccess(await location.requestAccess()),

    start() {
      startTracking();
      const unsubscribeLifecycle = lifecycle.subscribe((visibility) => {
        // Also on return, because a check that was pending at the pause can have started a watch.
        stopTracking();
        if (visibility === 'foreground') startTracking();
      });
      return () => {
        unsubscribeLifecycle();
        stopTracking();
      };
    },

    async requestFix() {
      const access = await checkAccess();
      if (access !== 'granted')
        throw new LocationUnavailableError(`Location access is "${access}"`);
      return getFreshFix() ?? waitForFreshFix();
    },
  };
}
