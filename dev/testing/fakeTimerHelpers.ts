import { jest } from '@jest/globals';

import type { Inspection } from '@/domain/inspection';

import type { FakeDeviceSettings } from '../gateways/FakeDeviceState';
import { createFakeDevice } from './createFakeDevice';
import { advanceTime } from './interactions';
import { readInspection, SEND_DETAILS, storeReadyInspection } from './sendHelpers';
import { startSignedInApp } from './testServices';
import type { SignedInApp, TestApp } from './testServices';

/** Sends a stored ready inspection, and returns its state after the first attempt. */
export async function sendStoredInspection(app: TestApp, id: string): Promise<Inspection> {
  await app.services.sync.sendInspection(id, SEND_DETAILS);
  await advanceTime();
  return readInspection(app, id);
}

/** Stores and sends a new inspection. */
export async function sendNewInspection(app: SignedInApp, photoCount = 1): Promise<Inspection> {
  return sendStoredInspection(app, (await storeReadyInspection(app, photoCount)).id);
}

/** Switches to fake timers, starts the app and lets its first refresh finish. */
export async function startAppOnFakeTimers(settings?: FakeDeviceSettings): Promise<SignedInApp> {
  jest.useFakeTimers();
  const app = await startSignedInApp(createFakeDevice(settings));
  await advanceTime();
  return app;
}
