/// <reference lib="dom.asynciterable" />
import { expoCryptoGateway } from '@/device/crypto/expoCryptoGateway';
import { ExpoSqlConnection } from '@/device/sql/ExpoSqlConnection';

import packageJson from '../../package.json';
import { createFakeGateways } from '../gateways/createFakeGateways';
import { createFakeDeviceState, type FakeDeviceState } from '../gateways/FakeDeviceState';
import type { BrowserDevice } from './BrowserDevice';
import { createPhoto } from './photos/createPhoto';
import { resizeJpeg } from './photos/jpeg';
import { showShareSheet } from './showShareSheet';
import { BrowserFileGateway } from './storage/BrowserFileGateway';
import { IndexedDbFileStore } from './storage/IndexedDbFileStore';
import { loadState, persistState } from './storage/stateStorage';

function createFirstLaunchState(): FakeDeviceState {
  const settings = window.wheeltapDevSettings;
  const languageCode = new Intl.Locale(navigator.language).language;
  return createFakeDeviceState({
    ...settings,
    appInfo: { version: packageJson.version, languageCode, ...settings?.appInfo },
    location: { access: 'undetermined', ...settings?.location },
  });
}

/** expo-sqlite keeps its databases in the origin private file system. */
async function deleteDatabases(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  for await (const name of root.keys()) await root.removeEntry(name, { recursive: true });
}

export async function createBrowserDevice(): Promise<BrowserDevice> {
  const storedState = loadState();
  const store = await IndexedDbFileStore.open();
  if (!storedState) {
    for (const key of store.keys()) store.delete(key);
    await deleteDatabases();
  }
  const state = persistState(storedState ?? createFirstLaunchState());
  const files = new BrowserFileGateway(state.files, store);
  return {
    ...createFakeGateways({ state, files, createPhoto, resizeJpeg, showShareSheet }),
    crypto: expoCryptoGateway,
    sql: new ExpoSqlConnection(),
  };
}
