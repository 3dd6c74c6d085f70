import { fireEvent, screen } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';

import type { FakeDeviceSettings } from '../gateways/FakeDeviceState';
import { createFakeDevice } from './createFakeDevice';
import { pressButton } from './interactions';
import { waitForMountTimers } from './openOverview';
import { renderMainScreens } from './renderMainScreens';
import { startSignedInApp } from './testServices';
import type { SignedInApp } from './testServices';

/** Too far from Taiga depot to be cached. */
export const FAR_CAR_NUMBER = '24548885';

export async function typeDigits(digits: string): Promise<void> {
  for (const digit of digits) await fireEvent.press(screen.getByLabelText(digit));
}

export async function lookUpCar(carNumber: string): Promise<void> {
  await typeDigits(carNumber);
  await pressButton('Start inspection');
}

export async function showLookup(app: SignedInApp): Promise<SignedInApp> {
  await renderMainScreens(app);
  await pressButton('New inspection');
  await screen.findByText('Car number');
  await waitForMountTimers();
  return app;
}

export async function openLookup(settings?: FakeDeviceSettings): Promise<SignedInApp> {
  const app = await startSignedInApp(createFakeDevice(settings));
  await app.services.sync.refreshAll();
  return showLookup(app);
}

export async function countInspections({ device }: SignedInApp): Promise<number> {
  return (await device.sql.query('SELECT id FROM inspections', [])).length;
}

export async function findOverview(): Promise<TestInstance> {
  const heading = await screen.findByRole('heading', { name: 'Draft' });
  await waitForMountTimers();
  return heading;
}
