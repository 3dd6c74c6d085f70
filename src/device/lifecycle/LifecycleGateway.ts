import type { Unsubscribe } from '../types';

/** Android also reports `background` under the camera, the share sheet and permission prompts. */
export type AppVisibility = 'foreground' | 'background';

export interface LifecycleGateway {
  /** Delivers changes only. The transient `inactive` state of iOS is not a change. */
  subscribe(listener: (visibility: AppVisibility) => void): Unsubscribe;
  openSettings(): Promise<void>;
  hideSplashScreen(): void;
}
