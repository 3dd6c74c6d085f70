import { screen } from '@testing-library/react-native';

import { createExtraFinding } from '@/domain/createFinding';
import {
  addExtraFinding,
  setDecision,
  setFindingFields,
  setStation,
} from '@/domain/inspectionEdits';
import { openInspectionScreen, pressButton } from '@dev/testing/openInspectionScreen';
import { applyEdits, buildInspection, completeInspection } from '@dev/testing/sampleData';

const ready = completeInspection(buildInspection());

async function sendEdited(edit) {
  const app = await openInspectionScreen('Decision', applyEdits(ready, edit));
  await pressButton('Send');
  await screen.findByRole('heading', { name: 'Before you send' });
  return app;
}

test('a fault without a verdict leads to its editor', async () => {
  await sendEdited(setFindingFields(ready.findings[0].id, { draftVerdict: null }));

  await pressButton(/102 Thin flange.*Needs a verdict/);

  expect(await screen.findByRole('button', { name: 'Save finding' })).toBeVisible();
});

test('a verdict that is chosen but not saved is listed as unfinished', async () => {
  await sendEdited(setFindingFields(ready.findings[0].id, { draftVerdict: 'rejected' }));

  expect(screen.getByText('Finish the finding and save it')).toBeVisible();
});

test('an incomplete extra fault is listed', async () => {
  const fault = { code: '567', title: 'Ladder broken', measurementTemplates: [] };
  await sendEdited(addExtraFinding(createExtraFinding('extra', fault)));

  expect(screen.getByRole('button', { name: /567 Ladder broken.*Finish or delete/ })).toBeVisible();
});

test('a blank Station/depot leads to the station picker and queues nothing', async () => {
  const app = await sendEdited((inspection) => ({
    ...setStation('', null)(inspection),
    startFix: { ...inspection.startFix, lat: 50 },
  }));

  await pressButton(/Station\/depot.*Enter where/);

  expect(await screen.findByPlaceholderText('Name or code')).toBeVisible();
  expect((await app.getStoredInspection()).status).toBe('ready');
});

test('a missing transfer verdict leads to its field, which shows the error', async () => {
  await sendEdited(setDecision({ transferVerdict: null }));

  await pressButton(/Transfer verdict/);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Confirm or reject the transfer/);
  expect(screen.queryByRole('heading', { name: 'Before you send' })).toBeNull();
});

test('a missing repair type leads to the repair type sheet', async () => {
  await sendEdited(setDecision({ action: 'changeRepair' }));

  await pressButton(/New repair type.*Choose the new repair type/);

  expect(await screen.findByRole('radio', { name: /Capital repair/ })).toBeVisible();
});
