import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { FIX_TIMEOUT_MS } from '@/domain/fix';
import { buildInspection, getSampleCar } from '@dev/testing/sampleData';

import { test } from '../support/fixtures';
import { setNetworkConnected, typeDigits } from '../support/interactions';
import { launchSignedIn } from '../support/launch';
import { reviewState } from '../support/reviewState';
import { seedInspection } from '../support/seedInspection';

async function pasteText(page: Page, text: string) {
  await page.evaluate((value) => window.wheeltapDev.device.clipboard.setText(value), text);
  await page.getByRole('button', { name: 'Paste' }).click();
}

async function lookUpCar(page: Page, carNumber: string) {
  await pasteText(page, carNumber);
  await page.getByRole('button', { name: 'Start inspection' }).click();
}

test('car lookup: typing a number', async ({ page, session }) => {
  await launchSignedIn(page, session);
  await page.getByRole('button', { name: 'New inspection' }).click();
  await expect(page.getByRole('button', { name: /^6243 8718/ })).toBeVisible();
  await reviewState(page, 'carLookup-nearby');

  await pasteText(page, 'No number here');
  await reviewState(page, 'carLookup-clipboard');

  await typeDigits(page, '62438');
  await page.getByRole('button', { name: 'Start inspection' }).click();
  await expect(page.getByRole('alert')).toContainText('8 digits');
  await reviewState(page, 'carLookup-wrong-length');

  await typeDigits(page, '719');
  await expect(page.getByRole('alert')).toContainText('check digit');
  await reviewState(page, 'carLookup-wrong-check-digit');

  await seedInspection(page, buildInspection(getSampleCar('62438718')));
  await lookUpCar(page, '62438718');
  await expect(page.getByRole('dialog', { name: 'Already started' })).toBeVisible();
  await reviewState(page, 'carLookup-unsent');
});

test('car lookup: failures', async ({ page, session }) => {
  await page.clock.install();
  await launchSignedIn(page, session);
  await page.getByRole('button', { name: 'New inspection' }).click();
  await lookUpCar(page, '12345674');
  await expect(page.getByText('Car not found')).toBeVisible();
  await reviewState(page, 'carLookup-not-found');

  await page.route('**/cars/24548885', (route) =>
    route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await lookUpCar(page, '24548885');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await reviewState(page, 'carLookup-server-unavailable');

  await setNetworkConnected(page, false);
  await lookUpCar(page, '24548885');
  await expect(page.getByText('Car data unavailable offline')).toBeVisible();
  await reviewState(page, 'carLookup-offline');

  await page.evaluate(() => {
    const { network, location, lifecycle } = window.wheeltapDev.device;
    network.setConnected(true);
    location.setPosition(null);
    // The tracker discards its fix when the app leaves the foreground.
    lifecycle.setVisibility('background');
    lifecycle.setVisibility('foreground');
  });
  await lookUpCar(page, '53736211');
  await expect(page.getByText('Waiting for your location…')).toBeVisible();
  await reviewState(page, 'carLookup-waiting-for-fix');
  await page.clock.fastForward(FIX_TIMEOUT_MS);
  await expect(page.getByText(/^Location unavailable/)).toBeVisible();
  await reviewState(page, 'carLookup-no-fix');
});
