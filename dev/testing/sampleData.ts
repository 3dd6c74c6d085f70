import { randomUUID } from 'node:crypto';

import type { Finding, Photo } from '@/domain/finding';
import { createInspection } from '@/domain/inspection';
import type { Inspection } from '@/domain/inspection';
import {
  addPhoto,
  applyEdit,
  combineEdits,
  saveFinding,
  setDecision,
  setFindingFields,
} from '@/domain/inspectionEdits';
import type { InspectionEdit } from '@/domain/inspectionEdits';
import { getPhotoPaths } from '@/domain/mediaPaths';
import type { Car, Fix } from '@/shared/api/types';

import cars from '../data/cars.json';
import { TAIGA_DEPOT } from '../gateways/positions';

export const ONE_FAULT_CAR_NUMBER = '53736211';
export const THREE_FAULT_CAR_NUMBER = '62438718';

export const SAMPLE_TIME = '2027-01-11T06:00:00.000Z';
export const SAMPLE_FIX: Fix = { ...TAIGA_DEPOT, accuracyMeters: 8, capturedAt: SAMPLE_TIME };

/** A copy that a test may change. */
export function getSampleCar(number = ONE_FAULT_CAR_NUMBER): Car {
  const car = cars.find((candidate) => candidate.number === number);
  if (!car) throw new Error(`dev/data/cars.json has no car ${number}`);
  return JSON.parse(JSON.stringify({ ...car, earlierInspections: [] })) as Car;
}

/** A new draft at Taiga depot. */
export function buildInspection(car = getSampleCar(), userId = 'user-04117'): Inspection {
  const station = { ...TAIGA_DEPOT, code: '873308', name: 'Taiga depot', kind: 'depot' } as const;
  return createInspection(
    {
      userId,
      car,
      station,
      carFetchedAt: SAMPLE_TIME,
      createdAt: SAMPLE_TIME,
      launchFix: SAMPLE_FIX,
      startFix: SAMPLE_FIX,
    },
    randomUUID,
  );
}

/** A photo record without files. */
export function buildPhoto(inspectionId: string): Photo {
  const id = randomUUID();
  return { id, ...getPhotoPaths(inspectionId, id), takenAt: SAMPLE_TIME, fix: SAMPLE_FIX };
}

export function applyEdits(inspection: Inspection, ...edits: InspectionEdit[]): Inspection {
  return applyEdit(inspection, combineEdits(...edits), SAMPLE_TIME);
}

/** Saves the finding as confirmed, with each template's minimum as its reading and `photoCount` photo records. */
export function confirmFinding({ id, templates }: Finding, photoCount = 1): InspectionEdit {
  const readings = Object.fromEntries(
    templates.map((template) => [template.id, String(template.min)]),
  );
  return (inspection) =>
    combineEdits(
      setFindingFields(id, { draftVerdict: 'confirmed', readings }),
      ...Array.from({ length: photoCount }, () => addPhoto(id, buildPhoto(inspection.id))),
      saveFinding(id),
    )(inspection);
}

/** A ready inspection: every fault confirmed with `photoCount` photo records, and the transfer confirmed. */
export function completeInspection(inspection: Inspection, photoCount = 1): Inspection {
  return applyEdits(
    inspection,
    ...inspection.findings.map((finding) => confirmFinding(finding, photoCount)),
    setDecision({ transferVerdict: 'confirm' }),
  );
}
