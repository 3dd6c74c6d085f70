import type { Clock } from '@/device/clock/Clock';

export interface ClockState {
  offsetMs: number;
}

/** Follows `Date.now`, so Jest's fake timers advance it. */
export class FakeClock implements Clock {
  private readonly originTime = Date.now();

  constructor(private readonly state: ClockState) {}

  getTime(): number {
    return Date.now() + this.state.offsetMs;
  }

  getMonotonicTime(): number {
    return Date.now() - this.originTime;
  }

  /** Makes the wall clock wrong by `offsetMs`. Monotonic time and position timestamps ignore it. */
  setOffset(offsetMs: number): void {
    this.state.offsetMs = offsetMs;
  }
}
