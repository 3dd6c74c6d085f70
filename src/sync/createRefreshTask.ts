import type { Clock } from '@/device/clock/Clock';

export interface RefreshTask {
  /** Resolves to whether the run succeeded. Calls made during a run share one further run. */
  runNow(): Promise<boolean>;
  /** Runs unless a run is in progress or the last one succeeded within the interval. */
  runIfDue(): void;
}

/** True also when the phone's clock has jumped back by more than `intervalMs` since `time`. */
export function hasIntervalElapsed(clock: Clock, time: number | null, intervalMs: number): boolean {
  return time === null || Math.abs(clock.getTime() - time) >= intervalMs;
}

export function createRefreshTask(
  clock: Clock,
  intervalMs: number,
  refresh: () => Promise<void>,
): RefreshTask {
  let succeededAt: number | null = null;
  let currentRun: Promise<boolean> | null = null;
  let nextRun: Promise<boolean> | null = null;

  function startRun(): Promise<boolean> {
    nextRun = null;
    currentRun = refresh()
      .then(
        () => true,
        () => false,
      )
      .then((hasSucceeded) => {
        succeededAt = hasSucceeded ? clock.getTime() : null;
        if (!nextRun) currentRun = null;
        return hasSucceeded;
      });
    return currentRun;
  }

  return {
    runNow: () => (currentRun ? (nextRun ??= currentRun.then(startRun)) : startRun()),
    runIfDue() {
      if (!currentRun && hasIntervalElapsed(clock, succeededAt, intervalMs)) void startRun();
    },
  };
}
