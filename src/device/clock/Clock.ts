export interface Clock {
  /** Epoch milliseconds by the phone's clock, which can be wrong and can jump. */
  getTime(): number;
  /** Milliseconds from an arbitrary origin. It never jumps, but can pause while the phone sleeps. */
  getMonotonicTime(): number;
}
