import { setTimeout } from 'node:timers/promises';

import { act, screen } from '@testing-library/react-native';

import type { Inspection } from '@/domain/inspection';
import type { OverviewTabParams } from '@/navigation/routes';

import { renderMainScreens } from './renderMainScreens';
import { startSignedInApp } from './testServices';
import type { SignedInApp } from './testServices';

const MOUNT_TIMERS_MS = 100;

/** The tab navigator and FlashList set state from timers shortly after they mount. */
export async function waitForMountTimers(): Promise<void> {
  await act(() => setTimeout(MOUNT_TIMERS_MS));
}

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
  await waitForMountTimers();
  return openedApp;
}
