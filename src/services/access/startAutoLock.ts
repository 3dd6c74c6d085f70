import type { Device } from '@/device/Device';
import type { Unsubscribe } from '@/device/types';
import { isLockDue } from '@/domain/autoLock';

/** Calls `onLock` when the app returns to the foreground after the lock timeout. */
export function startAutoLock(
  { lifecycle, clock }: Pick<Device, 'lifecycle' | 'clock'>,
  onLock: () => void,
): Unsubscribe {
  let backgroundStart: { wall: number; monotonic: number } | null = null;

  return lifecycle.subscribe((visibility) => {
    const now = { wall: clock.getTime(), monotonic: clock.getMonotonicTime() };
    if (visibility === 'background') {
      backgroundStart = now;
    } else if (backgroundStart) {
      const wallMs = now.wall - backgroundStart.wall;
      const monotonicMs = now.monotonic - backgroundStart.monotonic;
      if (isLockDue({ wallMs, monotonicMs })) onLock();
    }
  });
}
