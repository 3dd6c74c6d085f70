import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import type { Inspection } from '@/domain/inspection';
import { SAMPLE_FIX } from '@dev/testing/sampleData';

import { test } from '../support/fixtures';
import { pressButton, setNetworkConnected } from '../support/interactions';
import { launchSignedIn } from '../support/launch';
import { reviewState } from '../support/reviewState';
import { openInspection } from '../support/seedInspection';
import { refuseNextDelivery, seedReadyInspection } from '../support/sending';
import { apiUrl } from '../support/stackUrls';

const MEDIA_URL = `${apiUrl}/media`;
const INSPECTIONS_URL = `${apiUrl}/inspections`;

function sendInspection(page: Page, { id }: Inspection) {
  const details = {
    conclusionFix: SAMPLE_FIX,
    concludedAt: new Date().toISOString(),
    acknowledgedContradictions: [],
  };
  return page.evaluate(
    (input) => window.wheeltapDev.services.sync.sendInspection(input.id, input.details),
    { id, details },
  );
}

/** Stores the state after the last automatic attempt, which takes over 12 minutes to reach. */
function exhaustAttempts(page: Page, { id }: Inspection) {
  return page.evaluate(async (inspectionId) => {
    const { repositories, queryClient } = window.wheeltapDev.services;
    await repositories.sendQueue.storeRetryState([inspectionId], {
      attemptCount: 4,
      nextAttemptAt: null,
    });
    await queryClient.invalidateQueries();
  }, id);
}

async function reviewText(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await reviewState(page, `sending-${name}`);
}

function goBack(page: Page) {
  return pressButton(page, 'Back');
}

test('the timeline from the queue to accounting', async ({ page, session }) => {
  await launchSignedIn(page, session);
  const inspection = await seedReadyInspection(page, 3);
  await openInspection(page, inspection);
  await setNetworkConnected(page, false);
  await sendInspection(page, inspection);
  await reviewText(page, 'Waiting for a network', 'offline');

  await page.route(MEDIA_URL, (route) => route.abort());
  await setNetworkConnected(page, true);
  await reviewText(page, /Next attempt in/, 'waiting');

  await exhaustAttempts(page, inspection);
  await reviewText(page, /Automatic attempts have stopped/, 'stopped');

  const heldUpload = Promise.withResolvers<void>();
  let uploadCount = 0;
  await page.route(MEDIA_URL, async (route) => {
    if (++uploadCount > 2) await heldUpload.promise;
    await route.continue();
  });
  await page.getByRole('button', { name: /^Retry/ }).click();
  await reviewText(page, '2 of 3 files', 'uploading');

  await page.route(`${INSPECTIONS_URL}?*`, (route) => route.abort());
  heldUpload.resolve();
  await page.evaluate(() => window.wheeltapDev.services.sync.refreshAll());
  await reviewText(page, 'Waiting for accounting', 'sent');

  await page.unrouteAll();
  await page.evaluate(() => window.wheeltapDev.services.sync.refreshAll());
  await reviewText(page, 'Received by accounting', 'received');
});

test('refusals and failures', async ({ page, session }) => {
  await launchSignedIn(page, session);
  const refused = await seedReadyInspection(page);
  await refuseNextDelivery(refused, 'The detachment was closed before the inspection began.');
  await openInspection(page, refused);
  await sendInspection(page, refused);
  await reviewText(page, 'Correct and resend', 'refused');
  await goBack(page);

  const damaged = await seedReadyInspection(page, 2);
  await page.evaluate(
    (path) => window.wheeltapDev.device.files.deleteFile(path),
    damaged.findings[0]!.photos[1]!.path,
  );
  await openInspection(page, damaged);
  await sendInspection(page, damaged);
  await reviewText(page, 'Open the finding', 'file-missing');
  await goBack(page);

  const outdated = await seedReadyInspection(page);
  const text = 'Fault code 107 has no finding. Refresh the car data.';
  await page.route(INSPECTIONS_URL, (route) =>
    route.fulfill({ status: 422, json: { code: 'fault_not_covered', text } }),
  );
  await openInspection(page, outdated);
  await sendInspection(page, outdated);
  await reviewText(page, 'Send again', 'failed');
  await goBack(page);
  await reviewText(page, text, 'cards-failed');

  const json = { code: 'already_accepted', text: 'Already accepted.', serverRef: 'WT-2027-000123' };
  await page.route(INSPECTIONS_URL, (route) => route.fulfill({ status: 409, json }));
  await openInspection(page, outdated);
  await page.getByRole('button', { name: 'Send again' }).click();
  await reviewText(page, 'The earlier version stands', 'earlier-version');
});

test('queued cards', async ({ page, session }) => {
  await launchSignedIn(page, session);
  const [stopped, waiting, uploading] = [
    await seedReadyInspection(page),
    await seedReadyInspection(page),
    await seedReadyInspection(page, 3),
  ];
  await page.route(MEDIA_URL, (route) => route.abort());
  await sendInspection(page, stopped);
  await sendInspection(page, waiting);
  await expect(page.getByText(/Next attempt in/)).toHaveCount(2);
  await exhaustAttempts(page, stopped);

  let uploadCount = 0;
  await page.route(MEDIA_URL, (route) => (++uploadCount === 1 ? route.continue() : undefined));
  await sendInspection(page, uploading);
  await reviewText(page, '1 of 3 files', 'cards-queued');
});
