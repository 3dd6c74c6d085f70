import {
  applyEdits,
  buildInspection,
  completeInspection,
  SAMPLE_FIX,
  SAMPLE_TIME,
} from '@dev/testing/sampleData';

import { buildConclusion } from './conclusion';
import { setEquipmentValues, setFindingFields, setStation } from './inspectionEdits';

const details = {
  conclusionFix: SAMPLE_FIX,
  concludedAt: SAMPLE_TIME,
  acknowledgedContradictions: [],
};
const ready = completeInspection(buildInspection());
const [finding] = ready.findings;

test('a reading typed with a comma is sent as a number', () => {
  const templateId = finding.templates[0].id;
  const edited = applyEdits(
    ready,
    setFindingFields(finding.id, { readings: { [templateId]: '24,5' } }),
  );

  expect(buildConclusion(edited, details).findings[0].measurements).toEqual([
    { templateId, value: 24.5 },
  ]);
});

test('an equipment quantity of 0 is sent as a change', () => {
  const edited = applyEdits(
    ready,
    setEquipmentValues(ready.equipment[0].recorded.id, { actualQty: 0 }),
  );

  expect(buildConclusion(edited, details).equipment[0]).toMatchObject({
    actualQty: 0,
    changed: true,
  });
});

test('the finding of a withdrawn report is sent only with a verdict', () => {
  const withdrawn = { ...finding, isWithdrawn: true };
  const findings = [withdrawn, { ...withdrawn, id: 'pending', verdict: 'pending' }];

  expect(buildConclusion({ ...ready, findings }, details).findings).toMatchObject([
    { id: finding.id, isWithdrawn: true },
  ]);
});

test('a blank station prevents the conclusion', () => {
  expect(() => buildConclusion(applyEdits(ready, setStation('  ', null)), details)).toThrow(
    'station',
  );
});
