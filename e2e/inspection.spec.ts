import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { getPositionNorthOfDepot } from '@dev/gateways/positions';
import {
  buildInspection,
  ONE_FAULT_CAR_NUMBER,
  THREE_FAULT_CAR_NUMBER,
} from '@dev/testing/sampleData';

import { startInspection } from './support/carLookup';
import { test } from './support/fixtures';
import { setNetworkConnected } from './support/interactions';
import { launchSignedIn, restartApp } from './support/launch';
import { seedInspection } from './support/seedInspection';

async function waitForCatalogs(page: Page) {
  expect(await page.evaluate(() => window.wheeltapDev.services.sync.refreshAll())).toBe(true);
}

test('acceptance 6: a lookup 600 m from a cached depot creates a draft at that depot', async ({
  page,
  session,
}) => {
  await launchSignedIn(page, session, { location: { position: getPositionNorthOfDepot(600) } });
  await waitForCatalogs(page);

  await startInspection(page, THREE_FAULT_CAR_NUMBER);

  await expect(page.getByRole('heading', { name: 'Draft' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Station\/depot: Taiga depot/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^102 Thin flange, Pending/ })).toBeVisible();
});

test('Station/depot is blank 1.5 km from every station, and the picker fills it', async ({
  page,
  session,
}) => {
  await launchSignedIn(page, session, { location: { position: getPositionNorthOfDepot(1500) } });
  await waitForCatalogs(page);

  await startInspection(page, ONE_FAULT_CAR_NUMBER);
  await page.getByRole('button', { name: /^Enter station\/depot/ }).click();
  await page.getByRole('button', { name: /^Taiga depot.*1\.5 km/ }).click();

  await expect(page.getByRole('button', { name: /^Station\/depot: Taiga depot/ })).toBeVisible();
});

test('a nearby car starts offline in one tap, and its equipment edits survive a restart', async ({
  page,
  session,
}) => {
  await launchSignedIn(page, session);
  await waitForCatalogs(page);
  await setNetworkConnected(page, false);

  await page.getByRole('button', { name: 'New inspection' }).click();
  await page.getByRole('button', { name: /^6243 8718/ }).click();
  await page.getByRole('tab', { name: 'Equipment sheet' }).click();
  await page.getByRole('button', { name: 'Brake shoe: one less' }).click();
  await page.getByLabel('Brake shoe: note').pressSequentially('Second bogie');
  await page.getByRole('radio', { name: 'Missing' }).click();
  await expect(page.getByRole('radio', { name: 'Missing' })).toBeChecked();
  await restartApp(page);

  await expect(page.getByLabel('Brake shoe: note')).toHaveValue('Second bogie');
  await expect(page.getByLabel('Brake shoe: actual quantity')).toHaveValue('7');
});

test('on a short screen the header collapses as the list scrolls, and comes back', async ({
  page,
  session,
}) => {
  await launchSignedIn(page, session);
  await startInspection(page, THREE_FAULT_CAR_NUMBER);
  await page.setViewportSize({ width: 320, height: 568 });
  const stationBox = page.getByRole('button', { name: /^Station\/depot/ });

  await page.getByRole('button', { name: /^102 Thin flange/ }).hover();
  await page.mouse.wheel(0, 400);
  await expect(stationBox).not.toBeInViewport({ ratio: 0.1 });
  await expect(page.getByRole('heading', { name: '6243 8718' })).toBeVisible();

  await page.mouse.wheel(0, -400);
  await expect(stationBox).toBeInViewport({ ratio: 1 });
});

test('on a short screen, a hidden tab that scrolls leaves the header expanded', async ({
  page,
  session,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchSignedIn(page, session);
  await seedInspection(page, buildInspection());
  await page.getByRole('button', { name: '5373 6211' }).click();
  const lastRow = await page.getByRole('button', { name: 'Delete inspection' }).elementHandle();
  await page.getByRole('tab', { name: 'Equipment sheet' }).click();

  await lastRow!.evaluate(async (row) => {
    row.scrollIntoView();
    await new Promise((resolve) => setTimeout(resolve, 300));
  });

  await expect(page.getByRole('heading', { name: 'Draft' })).toBeVisible();
});
