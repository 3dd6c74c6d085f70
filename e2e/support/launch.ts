import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import type { UserSession } from '@/store/sessionStore';
import type { FakeDeviceSettings } from '@dev/gateways/FakeDeviceState';

import { recordTranslations } from './dialogTranslation';
import { typeDigits } from './interactions';

export const PIN = '1234';

const STARTUP_TIMEOUT_MS = 120_000;

async function waitForStartup(page: Page) {
  await page.waitForFunction(
    () => window.wheeltapDev?.device.lifecycle.isSplashScreenVisible === false,
    null,
    { timeout: STARTUP_TIMEOUT_MS },
  );
  await recordTranslations(page);
}

/** Opens the app on a fresh install. */
export async function launchApp(page: Page, settings: FakeDeviceSettings = {}) {
  await page.addInitScript(
    (initialSettings) => (window.wheeltapDevSettings = initialSettings),
    settings,
  );
  await page.goto('/');
  await waitForStartup(page);
}

/**
 * Opens the app signed in, with `PIN` set and the release notes seen. It goes on to Home, unless
 * `settings.location` keeps it at the location gate.
 */
export async function launchSignedIn(
  page: Page,
  session: UserSession,
  settings: FakeDeviceSettings = {},
) {
  await launchApp(page, { ...settings, location: { access: 'granted', ...settings.location } });
  await page.evaluate(
    async ([userSession, pin]) => {
      const { device, services } = window.wheeltapDev;
      const userId = userSession.user.id;
      await services.repositories.keyValues.setValue(
        `lastSeenVersion:${userId}`,
        device.appInfo.version,
      );
      await services.access.pin.getState().storePin(userId, pin);
      await services.access.signIn(userSession);
    },
    [session, PIN] as const,
  );
}

/** Force-quits the app and opens it again. */
export async function relaunchApp(page: Page) {
  await page.reload();
  await waitForStartup(page);
}

/** Force-quits the app, opens it again and enters the PIN. */
export async function restartApp(page: Page) {
  await relaunchApp(page);
  await typeDigits(page, PIN);
  await expect
    .poll(() => page.evaluate(() => window.wheeltapDev.services.access.lock.getState().status))
    .toBe('unlocked');
}
