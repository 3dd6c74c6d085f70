import { expect } from '@playwright/test';

import { decideAndSend, waitForDelivery } from './support/decision';
import { test } from './support/fixtures';
import { setNetworkConnected } from './support/interactions';
import { launchSignedIn, relaunchApp } from './support/launch';
import { openInspection } from './support/seedInspection';
import { refuseNextDelivery, seedReadyInspection } from './support/sending';

test('acceptance 9: an inspection sent in airplane mode is queued, then sent when the network returns', async ({
  page,
  session,
}) => {
  await launchSignedIn(page, session);
  await openInspection(page, await seedReadyInspection(page, 3));
  await setNetworkConnected(page, false);

  await decideAndSend(page, 'confirm');
  await expect(page.getByRole('heading', { name: 'Queued' })).toBeVisible();
  await expect(page.getByText('0 of 3 files')).toBeVisible();
  await setNetworkConnected(page, true);

  await expect(page.getByRole('heading', { name: 'Sent' })).toBeVisible();
  await expect(page.getByText('Received by accounting')).toBeVisible();
  const conclusion = await waitForDelivery(page);
  expect(conclusion.findings[0]?.photos).toHaveLength(3);
});

test('the queue sends while the app is locked', async ({ page, session }) => {
  await launchSignedIn(page, session);
  await openInspection(page, await seedReadyInspection(page));
  await setNetworkConnected(page, false);
  await decideAndSend(page, 'confirm');
  await relaunchApp(page);

  const acceptance = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/inspections'),
  );
  await setNetworkConnected(page, true);

  expect((await acceptance).status()).toBe(200);
  await expect(page.getByText('Enter your PIN')).toBeVisible();
});

test('a conclusion that accounting refused is corrected and delivered', async ({
  page,
  session,
}) => {
  await launchSignedIn(page, session);
  const inspection = await seedReadyInspection(page);
  await refuseNextDelivery(inspection, 'The detachment is closed.');
  await openInspection(page, inspection);
  await decideAndSend(page, 'confirm');
  await expect(page.getByText('The detachment is closed.')).toBeVisible();

  await page.getByRole('button', { name: 'Correct and resend' }).click();
  await decideAndSend(page, 'confirm');

  await expect(page.getByRole('heading', { name: 'Sent' })).toBeVisible();
  await expect(page.getByText('Received by accounting')).toBeVisible();
  const correction = await waitForDelivery(page);
  expect(correction.correctedInspectionId).toBe(inspection.id);
});
