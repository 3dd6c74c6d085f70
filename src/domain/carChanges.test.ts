import { randomUUID } from 'node:crypto';

import type { Car } from '@/shared/api/types';
import {
  applyEdits,
  buildInspection,
  completeInspection,
  getSampleCar,
  SAMPLE_TIME,
} from '@dev/testing/sampleData';

import { listCarChanges } from './carChanges';
import { refreshCar } from './refreshCar';

const inspection = completeInspection(buildInspection());
const car = getSampleCar();
const report = car.faults[0]!;
const template = car.measurementTemplates[0]!;

function applyRefresh(before: typeof inspection, fields: Partial<Car>) {
  return applyEdits(before, refreshCar({ ...car, ...fields }, SAMPLE_TIME, randomUUID));
}

test.each<[string, Partial<Car>, string[]]>([
  ['the same record', {}, []],
  ['a new report', { faults: [report, { ...report, faultReportId: 'new' }] }, ['faultAdded']],
  ['a removed report', { faults: [] }, ['faultWithdrawn']],
  ['a reworded report', { faults: [{ ...report, reportedViolation: 'Axle 3' }] }, ['faultUpdated']],
  [
    'a range that keeps the reading',
    { measurementTemplates: [{ ...template, max: 35 }] },
    ['faultUpdated'],
  ],
  [
    'a range that excludes the reading',
    { measurementTemplates: [{ ...template, min: 20 }] },
    ['findingReopened'],
  ],
  ['another repair type', { assignedRepairType: 'capital' }, ['repairType']],
  ['another detachment', { detachmentId: 'D-2' }, ['detachment']],
  ['another owner and equipment', { owner: 'New owner', equipment: [] }, ['passport', 'equipment']],
])('a refresh with %s lists its changes', (_name, fields, expectedKinds) => {
  const changes = listCarChanges(inspection, applyRefresh(inspection, fields));

  expect(changes.map(({ kind }) => kind)).toEqual(expectedKinds);
});

test('a withdrawn report that returns is listed as restored', () => {
  const withdrawn = applyRefresh(inspection, { faults: [] });

  expect(listCarChanges(withdrawn, applyRefresh(withdrawn, {}))).toMatchObject([
    { kind: 'faultRestored' },
  ]);
});
