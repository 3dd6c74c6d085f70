const cleanups: (() => void)[] = [];

export function addTestAppCleanup(cleanup: () => void): void {
  cleanups.push(cleanup);
}

/** Stops the background work of every app started so far. Jest calls it after each test. */
export function stopTestApps(): void {
  for (const cleanup of cleanups.splice(0)) cleanup();
}
