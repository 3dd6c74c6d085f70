import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { launchSignedIn } from './support/launch';

// Every other test runs with reduced motion.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test.beforeEach(async ({ page, session }) => {
  await launchSignedIn(page, session);
  await page.getByRole('button', { name: 'Profile' }).click();
});

test('a sheet slides out, and the next one stays open', async ({ page }) => {
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Appearance' }).click();

  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(1);
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeInViewport();
});

test('a dialog fades out, and opens again', async ({ page }) => {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByRole('alertdialog', { includeHidden: true })).toHaveCount(0);
});
