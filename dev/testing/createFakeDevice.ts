import { createFakeGateways, type FakeGateways } from '../gateways/createFakeGateways';
import { FakeCryptoGateway } from '../gateways/FakeCryptoGateway';
import {
  createFakeDeviceState,
  type FakeDeviceSettings,
  type FakeDeviceState,
} from '../gateways/FakeDeviceState';
import { FakeFileGateway, type FileStore } from '../gateways/FakeFileGateway';
import { NodeSqlConnection } from './NodeSqlConnection';

export interface FakeDevice extends FakeGateways {
  crypto: FakeCryptoGateway;
  sql: NodeSqlConnection;
}

function assembleDevice(
  state: FakeDeviceState,
  store: FileStore,
  sql: NodeSqlConnection,
): FakeDevice {
  const files = new FakeFileGateway(state.files, store);
  return { ...createFakeGateways({ state, files }), crypto: new FakeCryptoGateway(), sql };
}

/**
 * A phone with a fresh install: online, every permission granted, at Taiga depot, in English.
 *
 * @example createFakeDevice({ location: { access: 'denied' }, appInfo: { languageCode: 'ru' } })
 */
export function createFakeDevice(
  settings: FakeDeviceSettings = {},
  sql = new NodeSqlConnection(),
): FakeDevice {
  return assembleDevice(createFakeDeviceState(settings), new Map(), sql);
}

/**
 * Kills the process of `device` and returns the same phone for a new launch. Code that still
 * holds `device` gets no more events, its SQL calls never settle, and its other writes are lost.
 */
export function restartFakeDevice(device: FakeDevice): FakeDevice {
  device.location.terminate();
  device.audio.terminate();
  const state = createFakeDeviceState({ ...device.state, appInfo: device.appInfo });
  return assembleDevice(state, new Map(device.files.store), device.sql.reopen());
}
