import { expect } from '@playwright/test';

import { buildInspection } from '@dev/testing/sampleData';

import { test } from './support/fixtures';
import { launchSignedIn } from './support/launch';
import { seedInspection } from './support/seedInspection';

test('acceptance 5: an empty app shows the empty state on Home', async ({ page, session }) => {
  await launchSignedIn(page, session);

  await expect(page.getByText('No inspections yet. Enter a car number to start.')).toBeVisible();
});

test('scrolling Home loads the inspections past the first page', async ({ page, session }) => {
  await launchSignedIn(page, session);
  for (let index = 0; index < 40; index++) {
    const updatedAt = new Date(index * 60_000).toISOString();
    await seedInspection(page, { ...buildInspection(), stationName: `Track ${index}`, updatedAt });
  }
  await page.getByText('Track 39').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Track 0')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
