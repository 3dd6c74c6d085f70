import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { SAMPLE_FIX, buildInspection, completeInspection } from '@dev/testing/sampleData';

import { readLastSmsCode } from '../support/company';
import { test } from '../support/fixtures';
import { typeDigits } from '../support/interactions';
import { launchApp, launchSignedIn, PIN, relaunchApp } from '../support/launch';
import { reviewState } from '../support/reviewState';
import { seedInspection } from '../support/seedInspection';
import { registerPhone, submitNewPin, submitPhone } from '../support/signIn';

async function reviewWhenShown(page: Page, text: string, name: string) {
  await expect(page.getByText(text).last()).toBeVisible({ timeout: 30_000 });
  await reviewState(page, name);
}

function pressLastButton(page: Page, name: string) {
  return page.getByRole('button', { name }).last().click();
}

test('sign-in', async ({ page }) => {
  const phone = await registerPhone();
  await launchApp(page);
  await reviewWhenShown(page, 'Sign in by phone', 'sign-in-phone');

  await submitPhone(page, '8900555');
  await reviewWhenShown(page, 'Enter the full number', 'sign-in-incomplete-phone');
  await submitPhone(page, '+7 999 000 00 01');
  await reviewWhenShown(page, 'Number not registered', 'sign-in-not-employee');

  // The test stack has no resend interval.
  await page.route('**/auth/sms/request', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { resendAfterSeconds: 60 } }),
  );
  await submitPhone(page, phone);
  await reviewWhenShown(page, 'Enter the code', 'sign-in-code');
  const code = await readLastSmsCode(phone);
  await page.getByLabel('Code from SMS').fill(code === '481207' ? '481208' : '481207');
  await reviewWhenShown(page, 'Incorrect code', 'sign-in-wrong-code');
});

test('sign-in refusals', async ({ page }) => {
  async function refuseRequests(path: string, status: number, code: string, retryAfter = '') {
    const headers = {
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Expose-Headers': 'Retry-After',
      'Retry-After': retryAfter,
    };
    await page.route(`**/auth/sms/${path}`, (route) =>
      route.fulfill({ status, headers, json: { code, text: code } }),
    );
  }
  await launchApp(page);

  for (const [status, code, retryAfter, text, name] of [
    [422, 'invalid_phone', '', 'not a valid phone number', 'sign-in-invalid-phone'],
    [503, 'sms_unavailable', '', 'SMS can’t be sent', 'sign-in-sms-unavailable'],
    [500, 'internal_error', '', 'server is not responding', 'sign-in-server-unavailable'],
    [429, 'too_many_attempts', '600', 'Too many attempts', 'sign-in-too-many-attempts'],
  ] as const) {
    await refuseRequests('request', status, code, retryAfter);
    await submitPhone(page, '+7 999 000 00 01');
    await reviewWhenShown(page, text, name);
  }

  await pressLastButton(page, 'I have a code');
  await pressLastButton(page, 'Sign in');
  await reviewWhenShown(page, 'Enter all 6 digits', 'sign-in-incomplete-code');
  await refuseRequests('verify', 400, 'expired');
  await page.getByLabel('Code from SMS').fill('481207');
  await reviewWhenShown(page, 'Code expired', 'sign-in-code-expired');
});

test('PIN set-up and release notes', async ({ page, session }) => {
  await launchApp(page);
  await page.evaluate((value) => window.wheeltapDev.services.access.signIn(value), session);
  await reviewWhenShown(page, 'Create a PIN', 'pin-setup');

  await submitNewPin(page, PIN);
  await typeDigits(page, '12356');
  await reviewWhenShown(page, 'Repeat the PIN', 'pin-repeat');
  await pressLastButton(page, 'Continue');
  await reviewWhenShown(page, 'don’t match', 'pin-mismatch');

  await submitNewPin(page, PIN);
  await submitNewPin(page, PIN);
  await reviewWhenShown(page, 'What’s new', 'release-notes');
});

test('PIN entry', async ({ page, session }) => {
  await launchSignedIn(page, session);
  await relaunchApp(page);
  await typeDigits(page, '00');
  await reviewWhenShown(page, 'Enter your PIN', 'pin-entry');

  await pressLastButton(page, 'Forgot PIN');
  await reviewWhenShown(page, 'Forgot your PIN?', 'sign-in-forgot-pin');
  await pressLastButton(page, 'Back to PIN');

  await typeDigits(page, '0000'.repeat(4));
  await reviewWhenShown(page, '1 attempt left', 'pin-last-attempt');
  await typeDigits(page, '0000');
  await reviewWhenShown(page, 'Wrong PIN entered five times', 'sign-in-pin-attempts');
});

test('location gate', async ({ page, session }) => {
  await launchSignedIn(page, session, { location: { access: 'undetermined', position: null } });
  await reviewWhenShown(page, 'Allow location', 'gate-not-asked');

  for (const [access, text, name] of [
    ['denied', 'Location is needed', 'gate-denied'],
    ['approximate', 'Precise location is needed', 'gate-approximate'],
    ['servicesOff', 'Location is turned off', 'gate-services-off'],
    ['granted', 'Finding your location', 'gate-searching'],
  ] as const) {
    await page.evaluate(async (value) => {
      window.wheeltapDev.device.location.setAccess(value);
      await window.wheeltapDev.services.location.checkAccess();
    }, access);
    await reviewWhenShown(page, text, name);
  }
  await reviewWhenShown(page, 'Location unavailable', 'gate-timed-out');
});

test('location gate with directions, as on iOS', async ({ page, session }) => {
  await launchSignedIn(page, session, {
    location: { access: 'servicesOff', canOpenServicesSwitch: false },
  });
  await reviewWhenShown(page, 'Location Services', 'gate-services-off-directions');
});

test('release notes that load slowly and are missing', async ({ page, session }) => {
  const response = Promise.withResolvers<void>();
  await page.route('**/release-notes?*', (route) => response.promise.then(() => route.continue()));
  await launchSignedIn(page, session, { appInfo: { version: '0.9.0' } });
  await pressLastButton(page, 'Profile');

  await pressLastButton(page, 'What’s new');
  await reviewWhenShown(page, 'Loading', 'profile-release-notes-loading');
  response.resolve();
  await reviewWhenShown(page, 'There are no notes', 'profile-release-notes-empty');
});

test('Profile', async ({ page, session }) => {
  await launchSignedIn(page, session);
  await pressLastButton(page, 'Profile');
  await reviewWhenShown(page, 'Employee ID', 'profile');

  for (const [row, text, name] of [
    ['Language', 'Русский', 'profile-language'],
    ['Appearance', 'Follows the phone', 'profile-appearance'],
    ['What’s new', 'as a PDF', 'profile-release-notes'],
  ] as const) {
    await pressLastButton(page, row);
    await reviewWhenShown(page, text, name);
    await pressLastButton(page, 'Close');
  }

  await pressLastButton(page, 'Change PIN');
  await reviewWhenShown(page, 'Current PIN', 'change-pin');
  await typeDigits(page, PIN);
  await reviewWhenShown(page, 'New PIN', 'change-pin-new');
  await submitNewPin(page, '4321');
  await submitNewPin(page, '4321');
  await reviewWhenShown(page, 'PIN changed', 'change-pin-saved');
  await pressLastButton(page, 'OK');

  await page.evaluate(() =>
    window.wheeltapDev.services.session.getState().endSession('unauthorized'),
  );
  await reviewWhenShown(page, 'Your session has expired', 'sign-in-session-expired');
});

test('signing out offline with a queued inspection', async ({ page, session }) => {
  const inspection = completeInspection(buildInspection());
  await launchSignedIn(page, session, { network: { isConnected: false } });
  await seedInspection(page, inspection);
  await page.evaluate(
    ([id, fix]) =>
      window.wheeltapDev.services.sync.sendInspection(id, {
        conclusionFix: fix,
        concludedAt: fix.capturedAt,
        acknowledgedContradictions: [],
      }),
    [inspection.id, SAMPLE_FIX] as const,
  );
  await pressLastButton(page, 'Profile');

  await pressLastButton(page, 'What’s new');
  await reviewWhenShown(page, 'aren’t on this phone yet', 'profile-release-notes-offline');
  await pressLastButton(page, 'Close');

  await pressLastButton(page, 'Sign out');
  await reviewWhenShown(page, '1 inspection is still queued', 'profile-sign-out');
  await pressLastButton(page, 'Sign out anyway');
  await submitPhone(page, session.phone);
  await reviewWhenShown(page, 'No network', 'sign-in-offline');
});

test('start-up failures', async ({ page }) => {
  await launchApp(page, { secureStore: { isAvailable: false } });
  await reviewWhenShown(page, 'Couldn’t read your sign-in', 'startup-secure-store');

  await page.evaluate(() => window.wheeltapDev.device.sql.execute('PRAGMA user_version = 999'));
  await pressLastButton(page, 'Try again');
  await reviewWhenShown(page, 'Couldn’t open your inspections', 'startup-database');
});

test('a render error', async ({ page, session }) => {
  await launchSignedIn(page, session);
  await pressLastButton(page, 'Profile');
  await page.evaluate(() => {
    // React logs every error that a boundary catches.
    console.error = () => undefined;
    window.wheeltapDev.device.files.getFreeBytes = () => {
      throw new Error('getFreeBytes failed');
    };
  });

  await pressLastButton(page, 'Offline data');

  await reviewWhenShown(page, 'Something went wrong', 'crash');
});
