import type { AppVisibility, LifecycleGateway } from '@/device/lifecycle/LifecycleGateway';
import type { Unsubscribe } from '@/device/types';

import { Emitter } from './Emitter';

export class FakeLifecycleGateway implements LifecycleGateway {
  visibility: AppVisibility = 'foreground';
  openSettingsCount = 0;
  isSplashScreenVisible = true;
  private readonly changes = new Emitter<AppVisibility>();

  subscribe(listener: (visibility: AppVisibility) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  openSettings(): Promise<void> {
    this.openSettingsCount += 1;
    return Promise.resolve();
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  setVisibility(visibility: AppVisibility): void {
    if (visibility === this.visibility) return;
    this.visibility = visibility;
    this.changes.emit(visibility);
  }
}
