import {
  createFakeDeviceState,
  type FakeDeviceSettings,
  type FakeDeviceState,
} from '../../gateways/FakeDeviceState';

const STORAGE_KEY = 'wheeltap.device';

export function loadState(): FakeDeviceState | null {
  const json = localStorage.getItem(STORAGE_KEY);
  return json === null ? null : createFakeDeviceState(JSON.parse(json) as FakeDeviceSettings);
}

/** The next load starts as a fresh install. */
export function clearState(): void {
  localStorage.removeItem(STORAGE_KEY);
}

/** Saves `state`, and returns a view of it that saves again when a field of a section is assigned. */
export function persistState(state: FakeDeviceState): FakeDeviceState {
  const saveState = (): void => localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  const sectionHandler: ProxyHandler<object> = {
    set(section, field, value) {
      const isSet = Reflect.set(section, field, value);
      saveState();
      return isSet;
    },
  };
  saveState();
  return new Proxy(state, {
    get: (_, name: keyof FakeDeviceState) => state[name] && new Proxy(state[name], sectionHandler),
  });
}
