import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { setDecision, setFindingFields, setStation } from '@/domain/inspectionEdits';
import {
  applyEdits,
  buildInspection,
  getSampleCar,
  SAMPLE_FIX,
  THREE_FAULT_CAR_NUMBER,
} from '@dev/testing/sampleData';
import {
  buildConfirmedInspection,
  buildDetailedInspection,
  buildManyFaultInspection,
  markAsSent,
} from '@dev/testing/sampleInspections';

import { test } from '../support/fixtures';
import { pressButton, pressRadio } from '../support/interactions';
import { launchSignedIn, restartApp } from '../support/launch';
import { reviewState } from '../support/reviewState';
import { openSeededInspection, seedInspection } from '../support/seedInspection';

function scrollToHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true }).evaluate((node) => node.scrollIntoView());
}

test('deciding and sending', async ({ page, session }) => {
  await launchSignedIn(page, session);
  await openSeededInspection(page, buildConfirmedInspection());
  await pressButton(page, 'Decision');
  await reviewState(page, 'decision-undecided');

  await pressRadio(page, 'Reject transfer');
  await pressRadio(page, 'Change repair type');
  await page.getByRole('dialog').getByRole('radio', { name: 'Current repair' }).click();
  await reviewState(page, 'decision-repair-type');

  await pressRadio(page, 'Depot repair');
  await pressButton(page, 'Draft from findings');
  await scrollToHeading(page, 'Action');
  await reviewState(page, 'decision-summary');

  await page.getByRole('textbox', { name: 'Summary' }).fill('The flange is worn.');
  await pressButton(page, 'Draft from findings');
  await reviewState(page, 'decision-replace-summary');
  await pressButton(page, 'Keep my text');

  // `reviewState` cannot translate this dialog's message, which joins several texts.
  await page.evaluate(() => window.wheeltapDev.services.settings.setState({ language: 'ru' }));
  await pressButton(page, 'Отправить');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await reviewState(page, 'decision-contradictions-ru');
  await pressButton(page, 'Review decision');

  await page.evaluate(() => {
    const { lifecycle, location } = window.wheeltapDev.device;
    location.setPosition(null);
    lifecycle.setVisibility('background');
    lifecycle.setVisibility('foreground');
  });
  await pressButton(page, 'Send');
  await reviewState(page, 'decision-contradictions');

  await page.clock.install();
  await pressButton(page, 'Send anyway');
  await expect(page.getByText('Finding your location…')).toBeVisible();
  await reviewState(page, 'decision-locating');
  await page.clock.fastForward(20_000);
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await reviewState(page, 'decision-no-location');
});

test('an unfinished inspection', async ({ page, session }) => {
  const draft = buildInspection(getSampleCar(THREE_FAULT_CAR_NUMBER));
  const inspection = applyEdits(
    { ...draft, startFix: { ...SAMPLE_FIX, lat: 56.1, isMocked: true } },
    setStation('', null),
    setDecision({ action: 'changeRepair' }),
    setFindingFields(draft.findings[0]!.id, { readings: { 'flange-thickness': '2,4,5' } }),
  );
  await launchSignedIn(page, session);
  await openSeededInspection(page, inspection);
  await pressButton(page, 'Decision');
  await reviewState(page, 'decision-pending');

  await pressButton(page, 'Send');
  await reviewState(page, 'decision-missing-items');

  await pressButton(page, /Transfer verdict/);
  await expect(page.getByRole('radio', { name: 'Confirm transfer' })).toBeInViewport();
  await reviewState(page, 'decision-verdict-required');

  await pressButton(page, 'Preview');
  await reviewState(page, 'report-draft');

  await page.evaluate(() => window.wheeltapDev.device.pdf.setNextOutcome('failure'));
  await pressButton(page, 'Save PDF');
  await reviewState(page, 'report-pdf-failed');
});

test('a car without faults, on a full phone', async ({ page, session }) => {
  await launchSignedIn(page, session);
  await openSeededInspection(page, buildManyFaultInspection(0));
  await pressButton(page, 'Decision');
  await reviewState(page, 'decision-no-faults');

  await page.evaluate(() => {
    const { inspections } = window.wheeltapDev.services.repositories;
    inspections.editInspection = () => Promise.reject(new Error('database or disk is full'));
  });
  await page.getByRole('textbox', { name: 'Summary' }).fill('No defect found.');
  await pressButton(page, 'OK');
  await page.getByText('This text is not saved').scrollIntoViewIfNeeded();
  await reviewState(page, 'decision-summary-not-saved');
});

test('an inspection that is loading, unreadable or deleted', async ({ page, session }) => {
  await launchSignedIn(page, session);
  await openSeededInspection(page, buildConfirmedInspection());
  await pressButton(page, 'Decision');

  for (const [state, text] of [
    ['loading', 'Loading'],
    ['load-error', 'Try again'],
    ['deleted', 'no longer on this phone'],
  ] as const) {
    await page.evaluate((outcome) => {
      const { queryClient, repositories } = window.wheeltapDev.services;
      repositories.inspections.findInspection = () =>
        new Promise((resolve, reject) => {
          if (outcome === 'load-error') reject(new Error('disk I/O error'));
          if (outcome === 'deleted') resolve(null);
        });
      void queryClient.resetQueries({ queryKey: ['inspection'] });
    }, state);
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await reviewState(page, `decision-${state}`);
  }
});

test('a photo that is not saved', async ({ page, session }) => {
  const inspection = applyEdits(
    buildConfirmedInspection(),
    setDecision({ transferVerdict: 'confirm' }),
  );
  await launchSignedIn(page, session);
  await openSeededInspection(page, inspection);
  await pressButton(page, 'Decision');
  await page.evaluate(
    ([userId, inspectionId]) => {
      const { device, services } = window.wheeltapDev;
      device.files.moveToDocuments = () => Promise.reject(new Error('ENOSPC'));
      return services.photoCapture.takePhoto(userId, { inspectionId, findingId: null });
    },
    [session.user.id, inspection.id] as const,
  );
  await pressButton(page, 'OK');

  await pressButton(page, 'Send');

  await expect(page.getByRole('dialog', { name: 'Before you send' })).toBeVisible();
  await reviewState(page, 'decision-unsaved-photo');
});

test('a failed inspection', async ({ page, session }) => {
  const failure = { code: 'fault_not_covered', text: 'Fault 214 has no finding.', mediaId: null };
  const decided = applyEdits(
    buildDetailedInspection(),
    setDecision({ transferVerdict: 'confirm' }),
  );
  await launchSignedIn(page, session);
  await openSeededInspection(page, { ...decided, status: 'failed', failure });
  await pressButton(page, 'Decision');
  await reviewState(page, 'decision-failed');
});

test('a sent inspection and its report', async ({ page, session }) => {
  const inspection = markAsSent(buildDetailedInspection());
  await launchSignedIn(page, session);
  await seedInspection(page, inspection);
  // The decision of a sent inspection opens only from the resume record.
  await page.evaluate(
    async ([key, { id: inspectionId, photos }]) => {
      const { device, services } = window.wheeltapDev;
      device.files.deleteFile(photos[0]!.thumbnailPath);
      await services.repositories.keyValues.setValue(key, [
        { name: 'Decision', params: { inspectionId } },
      ]);
    },
    [`resume:${session.user.id}`, inspection] as const,
  );
  await restartApp(page);
  await reviewState(page, 'decision-read-only');

  await pressButton(page, 'Preview');
  await reviewState(page, 'report-sent');
  await scrollToHeading(page, 'Reported faults');
  await reviewState(page, 'report-findings');
  await scrollToHeading(page, 'Equipment changes');
  await reviewState(page, 'report-equipment');
});
