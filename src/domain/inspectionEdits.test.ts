import { applyEdits, buildInspection, completeInspection } from '@dev/testing/sampleData';

import { createExtraFinding } from './createFinding';
import { isEquipmentChanged } from './equipment';
import {
  addExtraFinding,
  addPhoto,
  removeExtraFinding,
  removePhoto,
  saveFinding,
  setDecision,
  setEquipmentValues,
  setFindingFields,
  setSummary,
} from './inspectionEdits';

const draft = buildInspection();
const ready = completeInspection(draft);
const [finding] = ready.findings;
const extraFinding = createExtraFinding('extra', {
  code: '567',
  title: 'Ladder',
  measurementTemplates: [],
});

test('verdicts on every fault and on the transfer make an inspection ready', () => {
  expect(ready.status).toBe('ready');
});

test('a chosen verdict stays pending until the finding is saved', () => {
  const edited = applyEdits(
    draft,
    setFindingFields(finding.id, { draftVerdict: 'rejected', text: 'Fine' }),
  );

  expect(edited.findings[0].verdict).toBe('pending');
});

test('saving a finding that breaks a rule leaves it pending', () => {
  const edited = applyEdits(
    draft,
    setFindingFields(finding.id, { draftVerdict: 'confirmed' }),
    saveFinding(finding.id),
  );

  expect(edited.findings[0].verdict).toBe('pending');
});

test.each([
  ['changing the verdict', setFindingFields(finding.id, { draftVerdict: 'rejected' })],
  ['deleting the last photo', removePhoto(finding.id, finding.photos[0].id)],
  [
    'a malformed reading',
    setFindingFields(finding.id, { readings: { [finding.templates[0].id]: '2,,' } }),
  ],
])('%s returns a saved finding to pending and the inspection to draft', (_name, edit) => {
  expect(applyEdits(ready, edit)).toMatchObject({
    status: 'draft',
    findings: [{ verdict: 'pending' }],
  });
});

test('an edit that breaks no rule keeps the verdict', () => {
  expect(applyEdits(ready, setFindingFields(finding.id, { text: 'Checked' })).status).toBe('ready');
});

test('an incomplete extra fault keeps the inspection a draft', () => {
  expect(applyEdits(ready, addExtraFinding(extraFinding)).status).toBe('draft');
});

test('only an extra fault can be removed', () => {
  const edited = applyEdits(
    ready,
    addExtraFinding(extraFinding),
    removeExtraFinding(extraFinding.id),
    removeExtraFinding(finding.id),
  );

  expect(edited.findings).toEqual([finding]);
});

test('adding the same photo twice attaches it once', () => {
  expect(
    applyEdits(ready, addPhoto(finding.id, finding.photos[0])).findings[0].photos,
  ).toHaveLength(1);
});

test('an edit of an unknown finding throws', () => {
  expect(() => applyEdits(ready, saveFinding('unknown'))).toThrow('has no finding unknown');
});

test('leaving the repair-type change clears the new type', () => {
  const edited = applyEdits(
    ready,
    setDecision({ action: 'changeRepair', newRepairType: 'depot' }),
    setDecision({ action: 'sorting' }),
  );

  expect(edited).toMatchObject({ action: 'sorting', newRepairType: null });
});

test('restoring an equipment value clears its changed flag', () => {
  const { id, actualQty } = ready.equipment[0].recorded;
  const changed = applyEdits(ready, setEquipmentValues(id, { actualQty: 0 }));
  const restored = applyEdits(changed, setEquipmentValues(id, { actualQty }));

  expect([changed, restored].map(({ equipment }) => isEquipmentChanged(equipment[0]))).toEqual([
    true,
    false,
  ]);
});

test('an edit of a failed inspection clears the failure', () => {
  const failed = {
    ...ready,
    status: 'failed',
    failure: { code: 'refused', text: 'No', mediaId: null },
  };

  expect(applyEdits(failed, setSummary('Corrected'))).toMatchObject({
    status: 'ready',
    failure: null,
  });
});
