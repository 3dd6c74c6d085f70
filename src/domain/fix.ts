const FIX_MAX_AGE_MS = 120_000;
const FIX_MAX_ACCURACY_METERS = 100;
export const FIX_TIMEOUT_MS = 20_000;

/** Receivers report an unknown accuracy as null, 0 or a negative number. */
export function isAccurateEnough(accuracyMeters: number | null): accuracyMeters is number {
  return accuracyMeters !== null && accuracyMeters > 0 && accuracyMeters <= FIX_MAX_ACCURACY_METERS;
}

/** `ageMs` is negative when the phone's clock is behind the receiver's or has jumped back. */
export function isFreshEnough(ageMs: number): boolean {
  return Math.abs(ageMs) <= FIX_MAX_AGE_MS;
}
