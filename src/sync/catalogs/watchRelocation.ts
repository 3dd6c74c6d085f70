import type { Unsubscribe } from '@/device/types';
import { calculateDistanceMeters } from '@/domain/geography';
import type { LocationTracker } from '@/services/locationTracker';

const RELOCATION_METERS = 10_000;

/** Calls `onRelocation` at the first fix, and whenever the phone is 10 km from where it last did. */
export function watchRelocation({ store }: LocationTracker, onRelocation: () => void): Unsubscribe {
  let origin = store.getState().lastFix;
  return store.subscribe(({ lastFix }) => {
    if (!lastFix || (origin && calculateDistanceMeters(origin, lastFix) < RELOCATION_METERS))
      return;
    origin = lastFix;
    onRelocation();
  });
}
