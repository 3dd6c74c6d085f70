import { act, screen } from '@testing-library/react-native';

import { createExtraFinding } from '@/domain/createFinding';
import {
  addExtraFinding,
  setDecision,
  setFindingFields,
  setStation,
} from '@/domain/inspectionEdits';
import { pressButton } from '@dev/testing/interactions';
import { openInspectionScreen } from '@dev/testing/openInspectionScreen';
import {
  applyEdits,
  buildInspection,
  buildPhoto,
  completeInspection,
} from '@dev/testing/sampleData';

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

test('an eleventh photo of the car leads to the photos on the overview', async () => {
  const photos = Array.from({ length: 11 }, () => buildPhoto(ready.id));
  await sendEdited((inspection) => ({ ...inspection, photos }));

  await pressButton(/Photos of the car.*at most 10/);

  expect(await screen.findByRole('button', { name: 'Decision' })).toBeVisible();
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

describe('a photo whose write failed', () => {
  async function openWithUnsavedPhoto(inspection) {
    const app = await openInspectionScreen('Decision', inspection);
    jest.spyOn(app.device.files, 'moveToDocuments').mockRejectedValueOnce(new Error('ENOSPC'));
    const target = { inspectionId: inspection.id, findingId: null };
    await act(() => app.services.photoCapture.takePhoto(app.user.id, target));
    await pressButton('OK');
    return app;
  }

  test('blocks Send and leads to saving it', async () => {
    const app = await openWithUnsavedPhoto(ready);

    await pressButton('Send');
    await pressButton(/Photo not saved yet/);

    expect(await screen.findByRole('button', { name: 'Save again' })).toBeVisible();
    expect((await app.getStoredInspection()).status).toBe('ready');
  });

  const failure = { code: 'invalid_request', text: 'Refused.', mediaId: null };

  test('blocks Send again', async () => {
    const app = await openWithUnsavedPhoto({ ...ready, status: 'failed', failure });

    await pressButton('Send again');

    expect(await screen.findByRole('button', { name: /Photo not saved yet/ })).toBeVisible();
    expect((await app.getStoredInspection()).status).toBe('failed');
  });

  test('blocks Send again on the timeline and leads to saving it', async () => {
    const app = await openWithUnsavedPhoto({ ...ready, status: 'failed', failure });
    await pressButton('Back');

    await pressButton('Send again');

    expect(await screen.findByRole('button', { name: 'Save again' })).toBeVisible();
    expect((await app.getStoredInspection()).status).toBe('failed');
  });
});
