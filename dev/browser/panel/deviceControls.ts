import type { LocationAccess } from '@/device/location/LocationGateway';
import type { PermissionResult } from '@/device/types';

import type { CaptureOutcome } from '../../gateways/FakeCameraGateway';
import { type FakePosition, getPositionNorthOfDepot, TAIGA_DEPOT } from '../../gateways/positions';
import type { BrowserDevice } from '../BrowserDevice';

export interface DeviceControl {
  label: string;
  optionLabels: string[];
  /** Undefined when the device holds a value that is none of the options. */
  getSelection(): string | undefined;
  selectOption(optionLabel: string): void;
}

function createControl<Value>(
  label: string,
  options: Record<string, Value>,
  getValue: () => Value,
  setValue: (value: Value) => void,
): DeviceControl {
  const optionLabels = Object.keys(options);
  return {
    label,
    optionLabels,
    getSelection: () =>
      optionLabels.find((key) => JSON.stringify(options[key]) === JSON.stringify(getValue())),
    selectOption: (optionLabel) => setValue(options[optionLabel]!),
  };
}

const POSITIONS: Record<string, FakePosition | null> = {
  'At Taiga depot': TAIGA_DEPOT,
  '600 m away': getPositionNorthOfDepot(600),
  '1.5 km away': getPositionNorthOfDepot(1500),
  'Weak signal (±250 m)': { ...TAIGA_DEPOT, accuracyMeters: 250 },
  'No signal': null,
  Mocked: { ...TAIGA_DEPOT, isMocked: true },
};

const LOCATION_ACCESS: Record<string, LocationAccess> = {
  'Not asked yet': 'undetermined',
  Allowed: 'granted',
  'Approximate only': 'approximate',
  Denied: 'denied',
  'Services off': 'servicesOff',
};

const PERMISSIONS: Record<string, PermissionResult> = {
  Allowed: 'granted',
  Denied: 'denied',
  Blocked: 'blocked',
};

const CAPTURE_OUTCOMES: Record<string, CaptureOutcome> = {
  'Takes a photo': 'photo',
  'Is cancelled': 'cancel',
  Fails: 'failure',
  'Outlives the app': 'activityDestroyed',
};

const FREE_BYTES: Record<string, number | null> = { '32 GB': 32e9, '300 MB': 300e6, Full: 0 };

/** The panel's controls by section title. */
export function createDeviceControls(device: BrowserDevice): Record<string, DeviceControl[]> {
  const { state, camera, files, lifecycle, location, network } = device;
  const createPermissionControl = (
    label: string,
    name: 'audio' | 'camera' | 'gallery',
  ): DeviceControl =>
    createControl(
      label,
      PERMISSIONS,
      () => state[name].permission,
      (value) => device[name].setPermission(value),
    );

  return {
    Phone: [
      createControl(
        'Position',
        POSITIONS,
        () => state.location.position,
        (value) => location.setPosition(value),
      ),
      createControl(
        'Network',
        { Online: true, 'Airplane mode': false },
        () => state.network.isConnected,
        (value) => network.setConnected(value),
      ),
      createControl(
        'App',
        { Foreground: 'foreground', Background: 'background' } as const,
        () => lifecycle.visibility,
        (value) => lifecycle.setVisibility(value),
      ),
      createControl(
        'Free storage',
        FREE_BYTES,
        () => files.getFreeBytes(),
        (value) => {
          files.setFreeBytes(value);
          files.setWritesFailing(value === 0);
        },
      ),
      createControl(
        'Next capture',
        CAPTURE_OUTCOMES,
        () => state.camera.nextOutcome,
        (value) => camera.setNextOutcome(value),
      ),
    ],
    Permissions: [
      createControl(
        'Location',
        LOCATION_ACCESS,
        () => state.location.access,
        (value) => {
          // On a phone the user leaves the app to change this, and the app checks on return.
          const { visibility } = lifecycle;
          lifecycle.setVisibility('background');
          location.setAccess(value);
          lifecycle.setVisibility(visibility);
        },
      ),
      createPermissionControl('Camera', 'camera'),
      createPermissionControl('Microphone', 'audio'),
      createPermissionControl('Gallery', 'gallery'),
    ],
  };
}
