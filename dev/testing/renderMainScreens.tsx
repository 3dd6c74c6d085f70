import { render } from '@testing-library/react-native';
import type { InitialState } from '@react-navigation/native';

import { AppProviders } from '@/AppProviders';
import type { Inspection } from '@/domain/inspection';
import { MainNavigator } from '@/navigation/MainNavigator';
import { storeResumeRecord } from '@/navigation/resumeRecord';
import { DialogHost } from '@/shared/components/DialogHost';
import { CurrentUserContext } from '@/shared/hooks/useCurrentUser';

import { storeInspection } from './testServices';
import type { SignedInApp } from './testServices';

interface ScreenSetup {
  /** Stored first, with a file for each of their photos and voice notes. */
  inspections?: Inspection[];
  /** Inspection screens to open above Home. Without them, the stored resume record applies. */
  routes?: InitialState['routes'];
}

/** Renders the screens that follow sign-in, the PIN and the location gate. */
export async function renderMainScreens(
  app: SignedInApp,
  { inspections = [], routes }: ScreenSetup = {},
): Promise<void> {
  const { services, user } = app;
  for (const inspection of inspections) await storeInspection(app, inspection);
  if (routes) await storeResumeRecord(services.repositories, user.id, { routes });
  await render(
    <AppProviders services={services}>
      <CurrentUserContext value={user}>
        <MainNavigator />
      </CurrentUserContext>
      <DialogHost />
    </AppProviders>,
  );
}
