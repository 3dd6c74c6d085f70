import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import type { i18n as I18n } from 'i18next';
import type { StoreApi } from 'zustand';

import { createDatabase } from '@/database/createDatabase';
import type { Database } from '@/database/createDatabase';
import type { Device } from '@/device/Device';
import type { NetworkState } from '@/device/network/NetworkGateway';
import { createHttpClient } from '@/shared/api/createHttpClient';
import type { HttpAdapter } from '@/shared/api/createHttpClient';
import { createI18n } from '@/shared/i18n/createI18n';
import { createConnectivityStore } from '@/store/connectivityStore';
import { createDialogStore } from '@/store/dialogStore';
import { createSessionStore } from '@/store/sessionStore';
import type { SessionState } from '@/store/sessionStore';
import { createSettingsStore } from '@/store/settingsStore';
import type { SettingsState } from '@/store/settingsStore';
import { createSync } from '@/sync/createSync';
import type { Sync } from '@/sync/createSync';
import type { LiveUpdateGateway } from '@/sync/live/LiveUpdateGateway';

import { createAccess } from './access/createAccess';
import type { Access } from './access/createAccess';
import { createQueryClient } from './createQueryClient';
import { createRepositories } from './createRepositories';
import type { Repositories } from './createRepositories';
import { createLocationTracker } from './locationTracker';
import type { LocationTracker } from './locationTracker';
import { createPhotoCapture } from './photoCapture/createPhotoCapture';
import type { PhotoCapture } from './photoCapture/createPhotoCapture';

/** What an entry point supplies. */
export interface ServiceOptions {
  device: Device;
  apiUrl: string;
  httpAdapter: HttpAdapter;
  liveUpdates: LiveUpdateGateway;
}

export interface CoreServices {
  device: Device;
  database: Database;
  repositories: Repositories;
  http: AxiosInstance;
  liveUpdates: LiveUpdateGateway;
  queryClient: QueryClient;
  i18n: I18n;
  location: LocationTracker;
  connectivity: StoreApi<NetworkState>;
  dialog: ReturnType<typeof createDialogStore>;
  session: StoreApi<SessionState>;
  settings: StoreApi<SettingsState>;
}

export interface Services extends CoreServices {
  access: Access;
  photoCapture: PhotoCapture;
  sync: Sync;
}

/** Wires the app's long-lived objects. `loadServices` loads their stored state. */
export function createServices({
  device,
  apiUrl,
  httpAdapter,
  liveUpdates,
}: ServiceOptions): Services {
  const database = createDatabase(device.sql);
  const queryClient = createQueryClient();
  const repositories = createRepositories(database, device.clock, queryClient);
  const session = createSessionStore(device.secureStore, repositories.keyValues);
  const settings = createSettingsStore(repositories.keyValues, device.appInfo.languageCode);

  const i18n = createI18n(settings.getState().language);
  settings.subscribe(({ language }) => void i18n.changeLanguage(language));

  const http = createHttpClient({
    apiUrl,
    adapter: httpAdapter,
    getAccessToken: () => session.getState().session?.accessToken ?? null,
    getLanguage: () => settings.getState().language,
    onUnauthorized: () => void session.getState().endSession('unauthorized'),
  });

  const core: CoreServices = {
    device,
    database,
    repositories,
    http,
    liveUpdates,
    queryClient,
    i18n,
    location: createLocationTracker(device),
    connectivity: createConnectivityStore(device.network),
    dialog: createDialogStore(),
    session,
    settings,
  };
  return {
    ...core,
    access: createAccess(core),
    photoCapture: createPhotoCapture(core),
    sync: createSync(core),
  };
}
