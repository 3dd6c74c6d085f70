import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setDecision, setFindingFields, setSummary } from '@/domain/inspectionEdits';
import { LIMITS } from '@/domain/limits';
import { pressButton, pressRadio } from '@dev/testing/interactions';
import { openInspectionScreen } from '@dev/testing/openInspectionScreen';
import { applyEdits, buildInspection, completeInspection } from '@dev/testing/sampleData';
import { buildDetailedInspection, buildManyFaultInspection } from '@dev/testing/sampleInspections';

function getField() {
  return screen.getByPlaceholderText(/Reasons for your decision/);
}

async function waitForStoredSummary(app, expected) {
  await waitFor(async () => expect((await app.getStoredInspection()).summary).toMatch(expected));
  return (await app.getStoredInspection()).summary;
}

function openWithSummary(summary) {
  const inspection = applyEdits(completeInspection(buildInspection()), setSummary(summary));
  return openInspectionScreen('Decision', inspection);
}

async function typeWhileStorageIsFull(app, text) {
  app.device.sql.setWritesFailing(true);
  await fireEvent.changeText(getField(), text);
  await pressButton('OK');
}

test('typed text is stored at once', async () => {
  const app = await openWithSummary('');

  await fireEvent.changeText(getField(), 'Worn flange');

  expect(await waitForStoredSummary(app, 'Worn')).toBe('Worn flange');
});

test('one tap drafts the summary from the findings, equipment and decision', async () => {
  const decision = { transferVerdict: 'confirm', action: 'changeRepair', newRepairType: 'depot' };
  const app = await openInspectionScreen(
    'Decision',
    applyEdits(buildDetailedInspection(), setDecision(decision)),
  );

  await pressButton('Draft from findings');

  expect((await waitForStoredSummary(app, 'Fault')).split('\n')).toEqual([
    'Fault 102 (Thin flange) is not confirmed. Flange thickness: 27.5 mm, within norm (norm 24–33 mm).',
    'Fault 107 (Tread shelling) is confirmed. Shelling depth: 4 mm, within norm (norm at most 10 mm). Shelling length: 64 mm, out of norm (norm at most 50 mm).',
    'Fault 540 (Hatch lock faulty) is not confirmed.',
    'Extra fault 567 (Ladder broken) was found.',
    'Equipment: Brake shoe, 0 of 8 (Missing).',
    'Transfer to the non-working fleet confirmed.',
    'Change repair type: Current repair → Depot repair.',
  ]);
});

test('a draft that would exceed the length limit counts the omitted findings and keeps the decision', async () => {
  const complete = completeInspection(buildManyFaultInspection(15));
  const findings = complete.findings.map((finding) => ({ ...finding, title: 'x'.repeat(400) }));
  const app = await openInspectionScreen('Decision', { ...complete, findings });

  await pressButton('Draft from findings');

  const summary = await waitForStoredSummary(app, 'Fault');
  expect(summary.length).toBeLessThanOrEqual(LIMITS.summaryLength);
  expect(summary).toMatch(/\n\d more items are in the report\.\nTransfer .* confirmed\.$/);
});

test('drafting keeps typed text when the user declines', async () => {
  await openWithSummary('My own words');

  await pressButton('Draft from findings');
  await pressButton('Keep my text');

  expect(getField()).toHaveDisplayValue('My own words');
});

test('drafting replaces typed text after a confirmation', async () => {
  const app = await openWithSummary('My own words');

  await pressButton('Draft from findings');
  await pressButton('Replace');

  expect(await waitForStoredSummary(app, /^Fault 102/)).not.toContain('My own words');
});

test('an unedited draft follows a change of the decision', async () => {
  const app = await openWithSummary('');
  await pressButton('Draft from findings');

  await pressRadio(/Reject transfer/);

  expect(await waitForStoredSummary(app, /fleet rejected/)).not.toContain('fleet confirmed');
});

test('an unedited draft follows a change that was made while the screen was closed', async () => {
  const app = await openWithSummary('');
  await pressButton('Draft from findings');
  await waitForStoredSummary(app, '15 mm');
  await pressButton('Back');
  const { id, findings } = await app.getStoredInspection();
  const edit = setFindingFields(findings[0].id, { readings: { 'flange-thickness': '22' } });
  await act(() => app.services.repositories.inspections.editInspection(id, edit));

  await pressButton('Decision');

  expect(await waitForStoredSummary(app, '22 mm')).not.toContain('15 mm');
});

test('an edited draft does not follow a change of the decision', async () => {
  await openWithSummary('');
  await pressButton('Draft from findings');
  await fireEvent.changeText(getField(), 'My own words');

  await pressRadio(/Reject transfer/);
  await screen.findByRole('radio', { name: /Reject transfer/, checked: true });

  expect(getField()).toHaveDisplayValue('My own words');
});

test.each(['', 'My own words'])(
  'a change of the decision leaves the summary "%s" as it is',
  async (summary) => {
    await openWithSummary(summary);

    await pressRadio(/Reject transfer/);
    await screen.findByRole('radio', { name: /Reject transfer/, checked: true });

    expect(getField()).toHaveDisplayValue(summary);
  },
);

test('with nothing saved, drafting says what to do first', async () => {
  await openInspectionScreen('Decision', buildInspection());

  await pressButton('Draft from findings');

  expect(await screen.findByText('Save a finding or decide the transfer first.')).toBeVisible();
});

test('text whose write failed stays on screen, marked as not saved', async () => {
  const app = await openWithSummary('');

  await typeWhileStorageIsFull(app, 'Worn flange');

  expect(await screen.findByText('This text is not saved on the phone yet.')).toBeVisible();
  expect(getField()).toHaveDisplayValue('Worn flange');
});

test('Back asks before dropping text whose write failed', async () => {
  const app = await openWithSummary('');
  await typeWhileStorageIsFull(app, 'Worn flange');

  await pressButton('Back');

  expect(await screen.findByText(app.services.i18n.t('finding:unsaved.title'))).toBeVisible();
});

test('Send first stores text whose write failed', async () => {
  const app = await openWithSummary('');
  await typeWhileStorageIsFull(app, 'Worn flange');
  app.device.sql.setWritesFailing(false);

  await pressButton('Send');

  await screen.findByText(/WT-2027/);
  expect([...app.api.conclusions.values()][0].conclusion.summary).toBe('Worn flange');
});

test('Send stops while the text cannot be stored', async () => {
  const app = await openWithSummary('');
  await typeWhileStorageIsFull(app, 'Worn flange');

  await pressButton('Send');

  expect(await screen.findByText('Phone storage is full')).toBeVisible();
  expect((await app.getStoredInspection()).status).toBe('ready');
});
