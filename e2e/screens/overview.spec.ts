import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

import { createExtraFinding } from '@/domain/createFinding';
import type { Inspection } from '@/domain/inspection';
import {
  addExtraFinding,
  addPhoto,
  saveFinding,
  setDecision,
  setEquipmentValues,
  setFindingFields,
  setStation,
} from '@/domain/inspectionEdits';
import {
  applyEdits,
  buildInspection,
  buildPhoto,
  completeInspection,
  confirmFinding,
  getSampleCar,
  SAMPLE_FIX,
  SAMPLE_TIME,
  THREE_FAULT_CAR_NUMBER,
} from '@dev/testing/sampleData';

import { test } from '../support/fixtures';
import { pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launch';
import { reviewState } from '../support/reviewState';
import { openSeededInspection } from '../support/seedInspection';

async function openOverview(page: Page, inspection: Inspection) {
  await openSeededInspection(page, inspection);
  await expect(page.getByRole('tab', { name: 'Fault codes' })).toBeVisible();
}

function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Keeps the list's last element in view, also when `reviewState` resizes the window. */
function scrollToEnd(lastElement: Locator) {
  return lastElement.evaluate((element) => {
    element.scrollIntoView();
    window.addEventListener('resize', () => setTimeout(() => element.scrollIntoView(), 200));
  });
}

function buildInspectionInProgress() {
  const inspection = buildInspection(getSampleCar(THREE_FAULT_CAR_NUMBER));
  const [flange, shelling] = inspection.findings;
  const ladder = createExtraFinding(randomUUID(), {
    code: '567',
    title: 'Ladder broken',
    measurementTemplates: [],
  });
  return applyEdits(
    inspection,
    setFindingFields(flange!.id, {
      draftVerdict: 'rejected',
      readings: { 'flange-thickness': '27.5' },
    }),
    addPhoto(flange!.id, buildPhoto(inspection.id)),
    saveFinding(flange!.id),
    confirmFinding(shelling!),
    setFindingFields(shelling!.id, { readings: { 'shelling-depth': '12', 'shelling-length': '' } }),
    addExtraFinding(ladder),
    setFindingFields(ladder.id, { description: 'The second rung is cracked.' }),
    confirmFinding(ladder),
    setEquipmentValues('brake-shoe', {
      actualQty: 7,
      condition: 'missing',
      note: 'Second bogie, right side',
    }),
  );
}

/** Started from an old cached record that has a fault the server no longer lists. */
function buildOutdatedInspection(): Inspection {
  const car = getSampleCar('63815021');
  car.faults.push({ ...getSampleCar('29130648').faults[0]!, faultReportId: 'withdrawn' });
  car.assignedRepairType = 'depot';
  car.nextRepairDue = '2026-11-20';
  car.earlierInspections.push({
    inspectionId: randomUUID(),
    detachmentId: 'D-2026-00412',
    inspectedAt: '2026-12-02T08:30:00Z',
    transferVerdict: 'confirm',
    action: 'changeRepair',
    newRepairType: 'depot',
    findings: [
      { faultCode: '102', verdict: 'confirmed', isExtra: false },
      { faultCode: '567', verdict: 'confirmed', isExtra: true },
    ],
  });
  const times = { carFetchedAt: '2027-01-09T15:15:00Z', createdAt: '2027-01-10T08:00:00Z' };
  return { ...buildInspection(car), ...times };
}

test('overview: a draft', async ({ page, session }) => {
  await launchSignedIn(page, session);
  await openOverview(page, buildInspectionInProgress());
  await reviewState(page, 'overview-faults');

  await scrollToEnd(page.getByRole('button', { name: 'Delete inspection' }));
  await reviewState(page, 'overview-scrolled');
  await page.getByRole('button', { name: 'Delete inspection' }).click();
  await reviewState(page, 'overview-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await selectTab(page, 'Equipment sheet');
  await reviewState(page, 'overview-equipment');

  await page.getByRole('button', { name: /^Station\/depot/ }).click();
  await expect(page.getByText('Suranovo')).toBeVisible();
  await reviewState(page, 'overview-station-picker');
  await page.getByRole('searchbox').fill('Siding 14');
  await reviewState(page, 'overview-station-free-text');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.evaluate(() => {
    const { inspections } = window.wheeltapDev.services.repositories;
    inspections.editInspection = () => Promise.reject(new Error('database or disk is full'));
  });
  await page.getByRole('textbox', { name: 'Brake shoe: note' }).fill('Second bogie, both sides');
  await reviewState(page, 'overview-storage-full');
  await pressButton(page, 'OK');
  await reviewState(page, 'overview-equipment-note-unsaved');
});

test('overview: an outdated record and its refresh', async ({ page, session }) => {
  await launchSignedIn(page, session);
  await openOverview(page, buildOutdatedInspection());
  await reviewState(page, 'overview-cached-repeat');

  await selectTab(page, 'Passport');
  await reviewState(page, 'overview-passport');
  await scrollToEnd(page.getByText('567 Extra'));
  await reviewState(page, 'overview-earlier-inspections');

  await selectTab(page, 'Fault codes');
  await pressButton(page, 'Refresh');
  await expect(page.getByRole('dialog', { name: 'What changed' })).toBeVisible();
  await reviewState(page, 'overview-changes');
  await page.getByRole('button', { name: 'Close' }).click();
  await reviewState(page, 'overview-withdrawn');
  await page.getByRole('button', { name: 'Refresh car data' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await reviewState(page, 'overview-unchanged');
});

test('overview: no faults, no station, and read-only', async ({ page, session }) => {
  await launchSignedIn(page, session);
  const emptyInspection = buildInspection({ ...getSampleCar('61047296'), equipment: [] });
  await openOverview(page, {
    ...applyEdits(emptyInspection, setStation('', null)),
    startFix: { ...SAMPLE_FIX, lat: SAMPLE_FIX.lat + 0.02 },
  });
  await reviewState(page, 'overview-no-faults');
  await selectTab(page, 'Equipment sheet');
  await reviewState(page, 'overview-no-equipment');
  await page.getByRole('button', { name: 'Back' }).click();

  const inspection = applyEdits(
    completeInspection(buildInspection()),
    setDecision({ action: 'changeRepair', newRepairType: 'depot' }),
    setEquipmentValues('wheelset', { condition: 'damaged', note: 'Axle 2 has a different number' }),
  );
  await openOverview(page, inspection);
  await page.evaluate(
    ([id, conclusionFix, concludedAt]) => {
      const { device, services } = window.wheeltapDev;
      device.network.setConnected(false);
      const details = { conclusionFix, concludedAt, acknowledgedContradictions: [] };
      return services.sync.sendInspection(id, details);
    },
    [inspection.id, SAMPLE_FIX, SAMPLE_TIME] as const,
  );
  await expect(page.getByRole('button', { name: 'Save PDF' })).toBeVisible();
  await reviewState(page, 'overview-queued');
  await selectTab(page, 'Equipment sheet');
  await reviewState(page, 'overview-queued-equipment');
});

test('overview: offline before the first download', async ({ page, session }) => {
  await launchSignedIn(page, session, { network: { isConnected: false } });
  await page.getByRole('button', { name: 'New inspection' }).click();
  await expect(page.getByText(/^No detached cars/)).toBeVisible();
  await reviewState(page, 'carLookup-no-saved-cars');
  await page.getByRole('button', { name: 'Back' }).click();

  const inspection = buildInspection();
  await openOverview(page, inspection);
  const catalogs = await page.evaluateHandle(
    () => window.wheeltapDev.services.repositories.catalogs,
  );
  await catalogs.evaluate((repository) => {
    repository.listStations = () => Promise.reject(new Error('disk I/O error'));
  });
  await page.getByRole('button', { name: /^Station\/depot/ }).click();
  await reviewState(page, 'overview-station-catalog-error');
  await catalogs.evaluate((repository) => {
    repository.listStations = () => Promise.resolve([]);
  });
  await page.getByRole('button', { name: 'Try again' }).click();
  await reviewState(page, 'overview-no-station-catalog');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Refresh car data' }).click();
  await reviewState(page, 'overview-refresh-offline');
  await page.getByRole('button', { name: 'OK' }).click();

  await page.evaluate(
    (id) => window.wheeltapDev.services.repositories.inspections.deleteInspection(id),
    inspection.id,
  );
  await reviewState(page, 'overview-not-found');
});
