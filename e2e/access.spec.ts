import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { readLastSmsCode } from './support/company';
import { test } from './support/fixtures';
import { typeDigits } from './support/interactions';
import { launchApp, launchSignedIn, relaunchApp, restartApp } from './support/launch';
import { registerPhone, submitNewPin, submitPhone } from './support/signIn';

const RELEASE_NOTE = 'Save the conclusion as a PDF to print or forward.';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Requests a code for a new employee, whose number is typed in national form. */
async function requestCode(page: Page) {
  const phone = await registerPhone();
  await submitPhone(page, phone.replace('+7', '8'));
  await expect(page.getByRole('heading', { name: 'Enter the code' })).toBeVisible();
  return readLastSmsCode(phone);
}

test('acceptance 1: a wrong SMS code shows "Incorrect code"', async ({ page }) => {
  await launchApp(page);
  const code = await requestCode(page);

  await page.getByLabel('Code from SMS').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('Incorrect code');

  await page.keyboard.type(code);
  await expect(page.getByRole('heading', { name: 'Create a PIN' })).toBeVisible();
});

test('acceptance 2: the PIN set at first sign-in opens Home after a restart', async ({ page }) => {
  await launchApp(page);
  const code = await requestCode(page);
  await page.getByLabel('Code from SMS').fill(code);
  await submitNewPin(page, '1234');
  await submitNewPin(page, '1234');
  await page.getByRole('dialog').getByRole('button', { name: 'Continue' }).click();
  await getButton(page, 'Allow location access').click();
  await expect(getButton(page, 'New inspection')).toBeVisible();

  await relaunchApp(page);
  await expect(page.getByText('Enter your PIN')).toBeVisible();
  await expect(getButton(page, 'New inspection')).toBeHidden();
  await typeDigits(page, '1234');

  await expect(getButton(page, 'New inspection')).toBeVisible();
});

test('acceptance 3: with location denied, the gate blocks Home and the camera', async ({
  page,
  session,
}) => {
  await launchSignedIn(page, session, { location: { access: 'denied' } });

  await restartApp(page);

  await expect(page.getByRole('heading', { name: 'Location is needed' })).toBeVisible();
  await expect(page.getByRole('button')).toHaveText([/Open settings/, /Try again/]);

  await page.evaluate(() => window.wheeltapDev.device.location.setAccess('granted'));
  await expect(getButton(page, 'New inspection')).toBeVisible();
});

test('acceptance 4: release notes of a new version show once, and again from Profile', async ({
  page,
  session,
}) => {
  const notes = page.getByRole('dialog', { name: 'What’s new' });
  await launchSignedIn(page, session, { appInfo: { version: '0.9.0' } });
  await expect(getButton(page, 'New inspection')).toBeVisible();

  await page.evaluate(() => (window.wheeltapDev.device.appInfo.version = '1.0.0'));
  await restartApp(page);
  await expect(notes).toContainText(RELEASE_NOTE);
  await notes.getByRole('button', { name: 'Continue' }).click();
  await expect(getButton(page, 'New inspection')).toBeVisible();

  await restartApp(page);
  await getButton(page, /Profile/).click();
  await expect(notes).toBeHidden();
  await getButton(page, /What’s new/).click();
  await expect(notes).toContainText(RELEASE_NOTE);
});
