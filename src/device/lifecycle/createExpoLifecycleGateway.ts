import { openSettings } from 'expo-linking';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { AppVisibility, LifecycleGateway } from './LifecycleGateway';

/** The splash screen stays visible from this call until `hideSplashScreen`. */
export function createExpoLifecycleGateway(): LifecycleGateway {
  void preventAutoHideAsync();
  return {
    subscribe(listener) {
      let visibility: AppVisibility =
        AppState.currentState === 'background' ? 'background' : 'foreground';
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active' && state !== 'background') return;
        const nextVisibility = state === 'active' ? 'foreground' : 'background';
        if (nextVisibility === visibility) return;
        visibility = nextVisibility;
        listener(visibility);
      });
      return () => subscription.remove();
    },
    openSettings,
    hideSplashScreen: hide,
  };
}
