import { randomUUID } from 'node:crypto';

import {
  applyEdits,
  buildInspection,
  completeInspection,
  getSampleCar,
  SAMPLE_TIME,
} from '@dev/testing/sampleData';

import { setDecision, setEquipmentValues } from './inspectionEdits';
import { refreshCar } from './refreshCar';

const car = getSampleCar();
const ready = completeInspection(buildInspection(car));
const [finding] = ready.findings;

function refreshWith(inspection, changes) {
  return applyEdits(inspection, refreshCar({ ...car, ...changes }, SAMPLE_TIME, randomUUID));
}

test('an unchanged record changes nothing', () => {
  expect(refreshWith(ready, {})).toEqual(ready);
});

test('a second report of the same code gets a finding of its own', () => {
  const faults = [...car.faults, { ...car.faults[0], faultReportId: 'second' }];

  expect(refreshWith(ready, { faults }).findings).toMatchObject([
    finding,
    { faultCode: finding.faultCode, verdict: 'pending' },
  ]);
});

test('the finding of a withdrawn report stays, marked', () => {
  expect(refreshWith(ready, { faults: [] }).findings).toEqual([{ ...finding, isWithdrawn: true }]);
});

test('a pending finding of a withdrawn report does not keep the inspection a draft', () => {
  const decided = applyEdits(buildInspection(car), setDecision({ transferVerdict: 'reject' }));

  expect(refreshWith(decided, { faults: [] }).status).toBe('ready');
});

test('a narrowed range returns the finding to pending and keeps its reading', () => {
  const measurementTemplates = car.measurementTemplates.map((template) => ({
    ...template,
    min: template.min + 1,
  }));

  expect(refreshWith(ready, { measurementTemplates }).findings[0]).toMatchObject({
    verdict: 'pending',
    readings: finding.readings,
  });
});

test('a removed template stays while it has a reading', () => {
  const faults = [{ ...car.faults[0], measurementTemplateIds: [] }];

  expect(refreshWith(ready, { faults }).findings[0].templates).toMatchObject([
    { id: finding.templates[0].id, required: false },
  ]);
});

test.each([
  ['is still on the sheet', car.equipment],
  ['was removed from the sheet', []],
])('keeps the edit of an equipment item that %s', (_name, equipment) => {
  const edited = applyEdits(ready, setEquipmentValues(car.equipment[0].id, { note: 'Swapped' }));

  expect(refreshWith(edited, { equipment }).equipment[0].note).toBe('Swapped');
});
