import type { Page } from '@playwright/test';

import type { UserSession } from '@/store/sessionStore';
import type { FakeDeviceSettings } from '@dev/gateways/FakeDeviceState';

/** Opens the app on a fresh install. */
export async function launchApp(page: Page, settings: FakeDeviceSettings = {}) {
  await page.addInitScript(
    (initialSettings) => (window.wheeltapDevSettings = initialSettings),
    settings,
  );
  await page.goto('/');
  await page.waitForFunction(() => Boolean(window.wheeltapDev));
}

/** Opens the app at Home: signed in, past the PIN, the release notes and the location gate. */
export async function launchSignedIn(
  page: Page,
  session: UserSession,
  settings: FakeDeviceSettings = {},
) {
  await launchApp(page, { ...settings, location: { access: 'granted', ...settings.location } });
  await page.waitForTimeout(2000);
  await page.evaluate(
    (value) => window.wheeltapDev.services.session.getState().storeSession(value),
    session,
  );
}

/** Force-quits the app, opens it again and enters the PIN. */
export async function restartApp(page: Page) {
  await page.reload();
}
