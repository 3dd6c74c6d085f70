import { screen } from '@testing-library/react-native';

import type { Inspection } from '@/domain/inspection';

import { waitForMountTimers } from './openOverview';
import { renderMainScreens } from './renderMainScreens';
import { startSignedInApp } from './testServices';
import type { SignedInApp } from './testServices';

export interface InspectionScreenApp extends SignedInApp {
  getStoredInspection: () => Promise<Inspection | null>;
}

/** Starts the app with the inspection stored and the screen `name` open above its overview. */
export async function openInspectionScreen(
  name: 'Decision' | 'Report',
  inspection: Inspection,
): Promise<InspectionScreenApp> {
  const app = await startSignedInApp();
  const params = { inspectionId: inspection.id };
  await renderMainScreens(app, {
    inspections: [inspection],
    routes: [
      { name: 'Overview', params },
      { name, params },
    ],
  });
  await screen.findByRole('heading', { name: new RegExp(`^${name}( ·|$)`) });
  await waitForMountTimers();
  return {
    ...app,
    getStoredInspection: () => app.services.repositories.inspections.findInspection(inspection.id),
  };
}
