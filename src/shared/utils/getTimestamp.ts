import type { Clock } from '@/device/clock/Clock';

/** The phone's current time as ISO 8601 in UTC, which sorts as text. */
export function getTimestamp(clock: Clock): string {
  return new Date(clock.getTime()).toISOString();
}
