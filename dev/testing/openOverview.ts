import { act, screen } from '@testing-library/react-native';

import type { Inspection } from '@/domain/inspection';
import type { OverviewTabParams } from '@/navigation/routes';

import { renderMainScreens } from './renderMainScreens';
import { startSignedInApp } from './testServices';
import type { SignedInApp } from './testServices';

/** The tab navigator and FlashList set state from timers of up to 32 ms after they mount. */
const MOUNT_TIMERS_MS = 40;

/** Opens the overview of `inspection` at `tab`, with the catalogs downloaded unless `app` is given. */
export async function openOverview(
  inspection: Inspection,
  tab: keyof OverviewTabParams = 'Faults',
  app?: SignedInApp,
): Promise<SignedInApp> {
  const openedApp = app ?? (await startSignedInApp());
  if (!app) await openedApp.services.sync.refreshAll();
  await renderMainScreens(openedApp, {
    inspections: [inspection],
    routes: [{ name: 'Overview', params: { inspectionId: inspection.id, screen: tab } }],
  });
  await screen.findByRole('tab', { name: 'Fault codes' });
  await act(() => new Promise((resolve) => setTimeout(resolve, MOUNT_TIMERS_MS)));
  return openedApp;
}
