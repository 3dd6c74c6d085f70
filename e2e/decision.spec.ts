import { expect } from '@playwright/test';

import {
  setEquipmentValues,
  setFindingFields,
  setStation,
  setSummary,
} from '@/domain/inspectionEdits';
import { LIMITS } from '@/domain/limits';
import { getPositionNorthOfDepot } from '@dev/gateways/positions';
import { applyEdits } from '@dev/testing/sampleData';
import { buildConfirmedInspection, buildDetailedInspection } from '@dev/testing/sampleInspections';

import { startInspection } from './support/carLookup';
import { decideAndSend, waitForDelivery } from './support/decision';
import { test } from './support/fixtures';
import { pressButton, pressRadio } from './support/interactions';
import { launchSignedIn } from './support/launch';
import { openSeededInspection } from './support/seedInspection';

const NO_FAULT_CAR_NUMBER = '61047296';

test('acceptance 7: 1.5 km from every station, Station/depot is blank and Send is refused until it is filled', async ({
  page,
  session,
}) => {
  await launchSignedIn(page, session, { location: { position: getPositionNorthOfDepot(1500) } });
  await page.evaluate(() => window.wheeltapDev.services.sync.refreshAll());
  await startInspection(page, NO_FAULT_CAR_NUMBER);
  await expect(page.getByText('Enter station/depot')).toBeVisible();

  await pressButton(page, 'Decision');
  await pressRadio(page, 'Reject transfer');
  await pressButton(page, 'Send');
  const missingItems = page.getByRole('dialog', { name: 'Before you send' });
  await missingItems.getByRole('button', { name: 'Station/depot' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Taiga depot' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Send');

  expect(await waitForDelivery(page)).toMatchObject({
    stationName: 'Taiga depot',
    stationCode: '873308',
    transferVerdict: 'reject',
    action: 'none',
    newRepairType: null,
    acknowledgedContradictions: [],
  });
});

test('acceptance 12: the assigned repair type is rejected, and another type reaches accounting', async ({
  page,
  session,
}) => {
  await launchSignedIn(page, session);
  await openSeededInspection(page, buildConfirmedInspection());
  await pressButton(page, 'Decision');
  await pressRadio(page, 'Confirm transfer');
  await pressRadio(page, 'Change repair type');
  const sheet = page.getByRole('dialog', { name: 'New repair type' });
  const assignedType = sheet.getByRole('radio', { name: 'Current repair' });

  await assignedType.click();

  await expect(assignedType).toContainText('Already assigned. Choose a different type.');
  await expect(assignedType).not.toBeChecked();

  await sheet.getByRole('radio', { name: 'Depot repair' }).click();
  await pressButton(page, 'Send');
  expect(await waitForDelivery(page)).toMatchObject({
    transferVerdict: 'confirm',
    action: 'changeRepair',
    assignedRepairType: 'current',
    newRepairType: 'depot',
    acknowledgedContradictions: [],
  });
});

test('a sorting reaches accounting with its summary and acknowledged contradiction', async ({
  page,
  session,
}) => {
  const summary = 'Выщербина <64 мм> & "лестница"\nRepaired on the spot.';
  await launchSignedIn(page, session);
  await openSeededInspection(page, buildDetailedInspection());
  await pressButton(page, 'Decision');
  await pressRadio(page, 'Reject transfer');
  await pressRadio(page, 'Start sorting');
  await page.getByRole('textbox', { name: 'Summary' }).fill(summary);

  await pressButton(page, 'Send');
  await pressButton(page, 'Send anyway');

  expect(await waitForDelivery(page)).toMatchObject({
    transferVerdict: 'reject',
    action: 'sorting',
    newRepairType: null,
    summary,
    acknowledgedContradictions: ['rejectedWithFaults'],
  });
});

test('two acknowledged contradictions reach accounting', async ({ page, session }) => {
  await launchSignedIn(page, session);
  await openSeededInspection(page, buildConfirmedInspection());
  await pressButton(page, 'Decision');
  await pressRadio(page, 'Reject transfer');
  await pressRadio(page, 'Change repair type');
  await pressRadio(page, 'Capital repair');

  await pressButton(page, 'Send');
  await pressButton(page, 'Send anyway');

  expect(await waitForDelivery(page)).toMatchObject({
    newRepairType: 'capital',
    acknowledgedContradictions: ['rejectedWithFaults', 'rejectedWithRepairChange'],
  });
});

test('text with a NUL and a cut emoji at each length limit, and a long decimal, reach accounting', async ({
  page,
  session,
}) => {
  const buildExpectedText = (limit: number) => '🚃'.repeat(limit / 2 - 1);
  const buildPastedText = (limit: number) => `\0${buildExpectedText(limit)}🚃`.slice(0, limit);
  const confirmed = buildConfirmedInspection(`23,5${'0'.repeat(400)}1`);
  const inspection = applyEdits(
    confirmed,
    setFindingFields(confirmed.findings[0]!.id, {
      text: buildPastedText(LIMITS.findingTextLength),
    }),
    setEquipmentValues(confirmed.equipment[0]!.recorded.id, {
      note: buildPastedText(LIMITS.equipmentNoteLength),
    }),
    setStation(buildPastedText(LIMITS.stationNameLength), null),
    setSummary(buildPastedText(LIMITS.summaryLength)),
  );
  await launchSignedIn(page, session);
  await openSeededInspection(page, inspection);

  await decideAndSend(page, 'confirm');

  const conclusion = await waitForDelivery(page);
  expect(conclusion).toMatchObject({
    stationName: buildExpectedText(LIMITS.stationNameLength),
    summary: buildExpectedText(LIMITS.summaryLength),
    findings: [
      { text: buildExpectedText(LIMITS.findingTextLength), measurements: [{ value: 23.5 }] },
    ],
  });
  expect(conclusion.equipment[0]!.note).toBe(buildExpectedText(LIMITS.equipmentNoteLength));
});
