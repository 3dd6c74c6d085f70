import type { Device } from '@/device/Device';
import type { Services } from '@/services/createServices';

import type { FakeGateways } from '../gateways/createFakeGateways';
import type { FakeDeviceSettings } from '../gateways/FakeDeviceState';

export type BrowserDevice = FakeGateways & Pick<Device, 'crypto' | 'sql'>;

declare global {
  interface Window {
    /**
     * The preview's device and services, defined just before the app first renders. Everything in
     * `device.state`, the files and the database survive a reload, which acts as a force-quit.
     * In a window wider than 500 px the app and this property are inside the iframe.
     *
     * @example
     * await page.evaluate(() => window.wheeltapDev.device.network.setConnected(false));
     * await page.evaluate(() => (window.wheeltapDev.device.appInfo.version = '1.1.0'));
     * await page.reload();
     */
    wheeltapDev: { device: BrowserDevice; services: Services };
    /**
     * The device's settings on the first load of a browser profile. Later loads ignore it.
     * By default location access is `undetermined`, and the prompt grants it.
     *
     * @example
     * await page.addInitScript(() => {
     *   window.wheeltapDevSettings = { location: { access: 'denied' } };
     * });
     */
    wheeltapDevSettings?: FakeDeviceSettings;
  }
}
