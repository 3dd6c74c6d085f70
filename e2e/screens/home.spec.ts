import { expect } from '@playwright/test';

import {
  applyEdits,
  buildInspection,
  completeInspection,
  confirmFinding,
  getSampleCar,
  SAMPLE_FIX,
  THREE_FAULT_CAR_NUMBER,
} from '@dev/testing/sampleData';

import { test } from '../support/fixtures';
import { setNetworkConnected } from '../support/interactions';
import { launchSignedIn } from '../support/launch';
import { reviewState } from '../support/reviewState';
import { seedInspection } from '../support/seedInspection';
import { apiUrl } from '../support/stackUrls';

function getTimeAgo(minuteCount: number) {
  return new Date(Date.now() - minuteCount * 60_000).toISOString();
}

function buildReadyInspection(carNumber: string, minuteCount: number) {
  return {
    ...completeInspection(buildInspection(getSampleCar(carNumber))),
    updatedAt: getTimeAgo(minuteCount),
  };
}

test('Home with work', async ({ page, session }) => {
  await launchSignedIn(page, session);
  await expect(page.getByText('No inspections yet')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await reviewState(page, 'home-empty');

  const draft = buildInspection(getSampleCar(THREE_FAULT_CAR_NUMBER));
  const edits = draft.findings.slice(0, 2).map((finding) => confirmFinding(finding));
  const queued = buildReadyInspection('42861377', 90);
  await seedInspection(page, { ...applyEdits(draft, ...edits), updatedAt: getTimeAgo(4) });
  await seedInspection(page, buildReadyInspection('53736211', 25));
  await seedInspection(page, { ...queued, stationName: 'Topki depot' });
  await seedInspection(page, { ...buildReadyInspection('50846716', 1500), status: 'sent' });
  await page.evaluate(
    ([id, details]) => {
      window.wheeltapDev.device.network.setConnected(false);
      return window.wheeltapDev.services.sync.sendInspection(id, {
        ...details,
        acknowledgedContradictions: [],
      });
    },
    [queued.id, { conclusionFix: SAMPLE_FIX, concludedAt: getTimeAgo(90) }] as const,
  );
  await expect(page.getByText('Offline · 1 inspection queued')).toBeVisible();
  await reviewState(page, 'home-offline');

  await page.getByRole('searchbox').fill('Murmansk');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await reviewState(page, 'home-no-matches');
});

test('Home with warnings, and the offline data', async ({ page, session }) => {
  await page.route(`${apiUrl}/stations`, (route) => route.abort());
  await launchSignedIn(page, session, { files: { freeBytes: 400e6 } });
  await expect(page.getByText('are not downloaded')).toBeVisible();
  await reviewState(page, 'home-warnings');

  const download = Promise.withResolvers<void>();
  await page.route(`${apiUrl}/stations`, (route) => download.promise.then(() => route.continue()));
  await page.getByRole('button', { name: 'Retry' }).click();
  await seedInspection(page, { ...buildInspection(), stationName: '' });
  await page.getByRole('radio', { name: 'Ready' }).click();
  await expect(page.getByText('Downloading offline data')).toBeVisible();
  await reviewState(page, 'home-downloading-empty-filter');
  download.resolve();

  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Offline data' }).click();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await reviewState(page, 'offline-data');

  await setNetworkConnected(page, false);
  await page.getByRole('button', { name: 'Update now' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await reviewState(page, 'offline-data-update-failed');
});
