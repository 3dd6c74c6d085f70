export const LOCK_TIMEOUT_MS = 5 * 60_000;
/** Allows for a correction of the wall clock by network time. */
const CLOCK_CORRECTION_TOLERANCE_MS = 10_000;

export interface ElapsedTime {
  /** Counts the time that the phone sleeps, but changes when the clock is set. */
  wallMs: number;
  /** Ignores the clock's setting, but can pause while the phone sleeps. */
  monotonicMs: number;
}

/** A wall clock that was set back leaves the time in the background unknown, which also locks. */
export function isLockDue({ wallMs, monotonicMs }: ElapsedTime): boolean {
  const wasClockSetBack = wallMs < monotonicMs - CLOCK_CORRECTION_TOLERANCE_MS;
  return wasClockSetBack || Math.max(wallMs, monotonicMs) >= LOCK_TIMEOUT_MS;
}
