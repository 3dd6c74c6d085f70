import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { FIX_TIMEOUT_MS } from '@/domain/fix';
import { setFindingFields } from '@/domain/inspectionEdits';
import { LIMITS } from '@/domain/limits';
import { formatCarNumber } from '@/shared/utils/textFormats';
import {
  applyEdits,
  buildInspection,
  completeInspection,
  getSampleCar,
} from '@dev/testing/sampleData';
import { addEarlierInspection, addEvidence, addExtraFault } from '@dev/testing/sampleEvidence';

import { openSeededFinding } from '../support/finding';
import { test } from '../support/fixtures';
import { pressButton } from '../support/interactions';
import { launchSignedIn, restartApp } from '../support/launch';
import { reviewState } from '../support/reviewState';
import { seedInspection } from '../support/seedInspection';

test.beforeEach(({ page, session }) => launchSignedIn(page, session));

async function reviewText(page: Page, text: string, stateName: string) {
  const element = page.getByText(text).filter({ visible: true }).first();
  await element.evaluate((node) => {
    // Centering a sheet's row would scroll the whole window.
    if (!node.closest('[role=dialog]')) node.scrollIntoView({ block: 'center' });
  });
  await reviewState(page, stateName);
}

test('finding editor and voice notes', async ({ page }) => {
  await openSeededFinding(page, buildInspection());
  await reviewState(page, 'finding-empty');
  await pressButton(page, 'Save finding');
  await reviewText(page, 'Choose Confirm or Reject', 'finding-no-verdict');
  await page.getByRole('radio', { name: 'Confirm' }).click();
  await reviewText(page, 'Enter this measurement', 'finding-errors');

  await page.getByRole('textbox', { name: 'Flange thickness' }).fill('275');
  await page.getByRole('radio', { name: 'Reject' }).click();
  await reviewText(page, 'Add a photo or', 'finding-out-of-range-no-evidence');
  await page.getByRole('radio', { name: 'Confirm' }).click();

  await page.getByRole('textbox', { name: 'Flange thickness' }).fill('27.5');
  await pressButton(page, 'Record voice note');
  await reviewText(page, 'Recording', 'finding-recording');
  await pressButton(page, 'Stop recording');
  await expect(page.getByRole('button', { name: 'Play voice note 1' })).toBeInViewport({
    ratio: 1,
  });
  await reviewState(page, 'finding-voice-note');
  await page.evaluate(() => window.wheeltapDev.device.audio.setPermission('blocked'));
  await pressButton(page, 'Record voice note');
  await reviewText(page, 'Microphone access is off', 'finding-microphone-blocked');
  await pressButton(page, 'Cancel');

  await page.evaluate(() => {
    const { audio, files } = window.wheeltapDev.device;
    audio.setPermission('granted');
    files.moveToDocuments = () => Promise.reject(new Error('ENOSPC'));
  });
  await pressButton(page, 'Record voice note');
  await pressButton(page, 'Stop recording');
  await pressButton(page, 'OK');
  await reviewText(page, 'Voice note not saved yet', 'finding-voice-unsaved');
  await pressButton(page, 'Back');
  await reviewText(page, 'Leave without saving?', 'finding-leave');
});

test('a filled finding and the photo viewer', async ({ page }) => {
  await openSeededFinding(page, addEvidence(buildInspection(), 2, 1));
  await page.getByRole('textbox', { name: 'Flange thickness' }).fill('27.5');
  await page.getByRole('textbox', { name: 'Comment' }).fill('Measured at three points.');
  await page.getByRole('radio', { name: 'Reject' }).click();
  await reviewState(page, 'finding-filled');
  await pressButton(page, 'Delete voice note 1');
  await reviewText(page, 'Delete this voice note?', 'finding-delete-voice-note');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Photo 1 of 2');
  await reviewText(page, 'UTC', 'viewer-photo');
  await pressButton(page, 'Delete photo');
  await reviewText(page, 'Delete this photo?', 'viewer-delete');
});

test('a withdrawn repeat fault with a signed reading, and an extra fault', async ({ page }) => {
  const inspection = buildInspection(
    addEarlierInspection(getSampleCar('95302469'), '2026-12-20T12:00:00Z'),
  );
  inspection.findings[0]!.isWithdrawn = true;
  await openSeededFinding(page, inspection);
  await reviewState(page, 'finding-notes');
  await page.getByRole('textbox', { name: 'Wedge height' }).fill('14,5');
  await pressButton(page, 'Change sign of Wedge height');
  await reviewText(page, 'Out of norm', 'finding-signed');

  await pressButton(page, 'Back');
  await pressButton(page, 'Add fault');
  await reviewText(page, 'Tread wear', 'extra-fault-catalog');
  await page.getByRole('searchbox').fill('propeller');
  await reviewText(page, 'No such fault', 'extra-fault-no-match');
  await page.getByRole('searchbox').fill('107');
  await page.getByRole('button', { name: 'Tread shelling' }).click();
  await pressButton(page, 'Save fault');
  await reviewText(page, 'Describe the fault', 'extra-fault-errors');
  await pressButton(page, 'Delete fault');
  await reviewText(page, 'Delete this fault?', 'extra-fault-delete');
});

test('a sent finding whose full-size files are gone', async ({ page }) => {
  const draft = addEvidence(completeInspection(buildInspection(), 5), 0, 1);
  const inspection = applyEdits(
    draft,
    setFindingFields(draft.findings[0]!.id, { text: 'Measured at three points.' }),
  );
  await openSeededFinding(page, { ...inspection, status: 'sent', serverRef: 'WT-2027-000001' });
  await page.evaluate(() => {
    const { files } = window.wheeltapDev.device;
    for (const path of files.listAllFiles())
      if (!path.includes('thumbnail')) files.deleteFile(path);
  });
  await pressButton(page, 'Photo 1 of 5');
  await reviewText(page, 'This is a small copy', 'viewer-thumbnail');
  await pressButton(page, 'Back');
  await reviewText(page, 'This voice note is no longer', 'finding-read-only');
});

test('a finding at its limits', async ({ page }) => {
  await openSeededFinding(page, addEvidence(buildInspection(), 10, 5));
  await reviewText(page, 'That is the limit', 'finding-photo-limit');
  await reviewText(page, 'voice notes is the limit', 'finding-voice-limit');
});

test('an inspection at the fault limit', async ({ page }) => {
  let inspection = buildInspection();
  while (inspection.findings.length < LIMITS.findingCount) {
    inspection = addExtraFault(inspection, '567');
  }
  await seedInspection(page, inspection);
  await page.getByRole('button', { name: formatCarNumber(inspection.car.number) }).click();
  await pressButton(page, 'Add fault');
  await reviewText(page, 'at most 100 faults', 'extra-fault-limit');
});

test('playback, a lost recording and a missing catalog', async ({ page }) => {
  await openSeededFinding(page, addEvidence(buildInspection(), 0, 2));
  await page.evaluate(() => {
    const { audio } = window.wheeltapDev.device;
    audio.startPlayback = () => {
      audio.startPlayback = (_uri, listener) => {
        listener.onProgress(6);
        return Promise.resolve({ stop: () => listener.onEnd() });
      };
      return Promise.reject(new Error('Audio session is busy'));
    };
  });
  await pressButton(page, 'Play voice note 2');
  await pressButton(page, 'Play voice note 1');
  await reviewText(page, 'This voice note can’t be played', 'finding-playback');

  await pressButton(page, 'Record voice note');
  await expect(page.getByRole('button', { name: 'Stop recording' })).toBeVisible();
  await restartApp(page);
  await reviewText(page, 'A voice note was not saved', 'finding-recording-lost');
  await pressButton(page, 'OK');

  await pressButton(page, 'Back');
  await page.evaluate(() => {
    const { catalogs } = window.wheeltapDev.services.repositories;
    catalogs.listFaultCodes = () => Promise.reject(new Error('disk I/O error'));
  });
  await pressButton(page, 'Add fault');
  await reviewText(page, 'Try again', 'extra-fault-catalog-error');
  await page.evaluate(() => {
    window.wheeltapDev.services.repositories.catalogs.listFaultCodes = () => Promise.resolve([]);
  });
  await pressButton(page, 'Try again');
  await reviewText(page, 'The fault catalog isn’t', 'extra-fault-no-catalog');
});

test('camera', async ({ page }) => {
  await page.clock.install();
  const device = await page.evaluateHandle(() => window.wheeltapDev.device);
  await openSeededFinding(page, buildInspection());
  await device.evaluate(({ camera }) => camera.setNextOutcome('failure'));
  await pressButton(page, 'Add photo');
  await reviewText(page, 'The camera didn’t open', 'camera-failed');
  await device.evaluate(({ camera }) => camera.setPermission('denied'));
  await pressButton(page, 'Retry');
  await reviewText(page, 'Camera access is needed', 'camera-denied');
  await device.evaluate(({ camera }) => camera.setPermission('blocked'));
  await pressButton(page, 'Retry');
  await reviewText(page, 'Camera access is off', 'camera-blocked');

  await device.evaluate(({ camera, lifecycle, location }) => {
    camera.setPermission('granted');
    location.setPosition(null);
    lifecycle.setVisibility('background');
    lifecycle.setVisibility('foreground');
  });
  await pressButton(page, 'Retry');
  await reviewText(page, 'Finding your location', 'camera-locating');
  await page.clock.fastForward(FIX_TIMEOUT_MS);
  await reviewText(page, 'Location unavailable', 'camera-no-fix');

  await device.evaluate(({ images, location }) => {
    location.setPosition({ isMocked: true });
    images.setFailing(true);
  });
  await pressButton(page, 'Retry');
  await pressButton(page, 'OK');
  await reviewText(page, 'Photo not saved yet', 'camera-unsaved');
  await pressButton(page, 'Discard photo');
  await reviewText(page, 'Discard this photo?', 'camera-discard');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await reviewText(page, 'Save again', 'finding-photo-unsaved');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add photo');
  await reviewText(page, 'An earlier photo', 'camera-other-unsaved');
  await device.evaluate(({ images }) => images.setFailing(false));
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'Thin flange' }).click();
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Save again');
  await reviewText(page, 'Photo 1 of 10 saved', 'camera-saved');

  await device.evaluate(({ camera, files }) => {
    camera.setNextOutcome('processKilled');
    files.setFreeBytes(400e6);
  });
  await pressButton(page, 'Take another photo');
  await reviewText(page, 'Opening the camera', 'camera-open-low-storage');
  await restartApp(page);
  await reviewText(page, 'Take again', 'finding-retake');
});
