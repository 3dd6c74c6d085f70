import { listPhotos, listVoiceNotes } from '@/domain/inspection';
import type { Inspection } from '@/domain/inspection';
import { createServices } from '@/services/createServices';
import type { Services } from '@/services/createServices';
import { loadServices, startServices } from '@/services/startServices';
import type { User } from '@/shared/api/types';

import { InMemoryApi } from '../api/InMemoryApi';
import {
  createNetworkBoundAdapter,
  createNetworkBoundLiveUpdates,
} from '../browser/networkBoundTransports';
import { GRAY_JPEG } from '../gateways/media/grayJpeg';
import { createSilentM4a } from '../gateways/media/silentM4a';
import { createFakeDevice, restartFakeDevice } from './createFakeDevice';
import type { FakeDevice } from './createFakeDevice';
import { addTestAppCleanup, stopTestApps } from './testAppCleanups';

export const SAMPLE_PHONE = '+79005550123';

export interface TestApp {
  api: InMemoryApi;
  device: FakeDevice;
  services: Services;
}

export interface SignedInApp extends TestApp {
  user: User;
}

/** The real services on a fake device and the in-memory API, neither loaded nor started. */
export function createTestApp(
  device = createFakeDevice(),
  api = new InMemoryApi(),
  adapter = api.adapter,
): TestApp {
  const services = createServices({
    device,
    apiUrl: 'https://api.example.com',
    httpAdapter: createNetworkBoundAdapter(device.network, adapter),
    liveUpdates: createNetworkBoundLiveUpdates(api.liveUpdates, device.network),
  });
  // A finite gcTime starts a timer that keeps the process alive.
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  return { api, device, services };
}

/** A null `phone` keeps the session that the device has stored. */
export async function startTestApp(app: TestApp, phone: string | null): Promise<SignedInApp> {
  const { api, services } = app;
  await loadServices(services);
  if (phone) await services.session.getState().storeSession({ ...api.createSession(phone), phone });
  addTestAppCleanup(startServices(services));
  const { session } = services.session.getState();
  if (!session) throw new Error('The device has no stored session');
  return { ...app, user: session.user };
}

/** Loads and starts the services, with `phone` signed in. */
export function startSignedInApp(
  device?: FakeDevice,
  api?: InMemoryApi,
  phone = SAMPLE_PHONE,
): Promise<SignedInApp> {
  return startTestApp(createTestApp(device, api), phone);
}

/** Kills the app and starts it again on the same phone. Unmount its screens first. */
export function restartSignedInApp({ api, device }: TestApp): Promise<SignedInApp> {
  const restartedDevice = restartFakeDevice(device);
  stopTestApps();
  return startTestApp(createTestApp(restartedDevice, api), null);
}

/** Stores the inspection, and a file for each of its photos and voice notes. */
export async function storeInspection(
  { device: { files }, services }: TestApp,
  inspection: Inspection,
): Promise<void> {
  for (const path of listPhotos(inspection).flatMap((photo) => [photo.path, photo.thumbnailPath])) {
    await files.moveToDocuments(files.createTemporaryFile('jpg', GRAY_JPEG), path);
  }
  for (const { path, durationSec } of listVoiceNotes(inspection)) {
    await files.moveToDocuments(
      files.createTemporaryFile('m4a', createSilentM4a(durationSec)),
      path,
    );
  }
  await services.repositories.inspections.addInspection(inspection);
}
