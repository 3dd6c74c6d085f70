import { randomUUID } from 'node:crypto';

import { createExtraFinding } from '@/domain/createFinding';
import type { Inspection } from '@/domain/inspection';
import {
  addExtraFinding,
  addPhoto,
  addVoiceNote,
  saveFinding,
  setDecision,
  setEquipmentValues,
  setFindingFields,
} from '@/domain/inspectionEdits';
import { getVoiceNotePath } from '@/domain/mediaPaths';
import type { FaultCode } from '@/shared/api/types';

import faultCodes from '../data/fault-codes.json';
import {
  applyEdits,
  buildInspection,
  buildPhoto,
  confirmFinding,
  getSampleCar,
  SAMPLE_FIX,
  SAMPLE_TIME,
  THREE_FAULT_CAR_NUMBER,
} from './sampleData';

/** A one-fault inspection with its fault confirmed at `reading`, and no decision yet. */
export function buildConfirmedInspection(reading = '23,5', car = getSampleCar()): Inspection {
  const inspection = buildInspection(car);
  const flange = inspection.findings[0]!;
  return applyEdits(
    inspection,
    confirmFinding(flange),
    setFindingFields(flange.id, { readings: { 'flange-thickness': reading } }),
  );
}

/**
 * An inspection with every kind of evidence and no decision yet: 102 and 540 rejected, 107 confirmed,
 * the extra fault 567, an equipment change and a photo of the car.
 */
export function buildDetailedInspection(): Inspection {
  const inspection = buildInspection(getSampleCar(THREE_FAULT_CAR_NUMBER));
  const [flange, shelling, hatchLock] = [0, 1, 2].map((index) => inspection.findings[index]!);
  const ladder = createExtraFinding(
    randomUUID(),
    faultCodes.find(({ code }) => code === '567')!,
  );
  const voiceNoteId = randomUUID();
  const voiceNotePath = getVoiceNotePath(inspection.id, voiceNoteId);
  return applyEdits(
    inspection,
    setFindingFields(flange!.id, {
      draftVerdict: 'rejected',
      readings: { 'flange-thickness': '27,5' },
      text: 'Measured at three points.\nThe lowest reading is recorded.',
    }),
    addVoiceNote(flange!.id, { id: voiceNoteId, path: voiceNotePath, durationSec: 18 }),
    saveFinding(flange!.id),
    confirmFinding(shelling!, 2),
    setFindingFields(shelling!.id, {
      readings: { 'shelling-depth': '4', 'shelling-length': '64' },
    }),
    setFindingFields(hatchLock!.id, { draftVerdict: 'rejected', text: 'The latch engages.' }),
    saveFinding(hatchLock!.id),
    addExtraFinding(ladder),
    setFindingFields(ladder.id, { description: 'The second rung is torn off.' }),
    confirmFinding(ladder),
    setEquipmentValues('brake-shoe', { actualQty: 0, condition: 'missing', note: 'Both bogies' }),
    addPhoto(null, buildPhoto(inspection.id)),
  );
}

/** A draft of a car that has the first `faultCount` codes of the catalog reported. */
export function buildManyFaultInspection(faultCount: number): Inspection {
  const car = getSampleCar();
  const codes: FaultCode[] = faultCodes.slice(0, faultCount);
  const faults = codes.map(({ code, title, measurementTemplates }) => ({
    faultReportId: `${car.detachmentId}-${code}`,
    code,
    title,
    reportedViolation: `${title}, found at the arrival check`,
    reportedAt: car.detachedAt,
    measurementTemplateIds: measurementTemplates.map(({ id }) => id),
  }));
  const measurementTemplates = codes.flatMap((code) => code.measurementTemplates);
  return buildInspection({ ...car, faults, measurementTemplates });
}

/** The inspection with its transfer confirmed, as it is stored after the server has accepted it. */
export function markAsSent(inspection: Inspection): Inspection {
  return {
    ...applyEdits(inspection, setDecision({ transferVerdict: 'confirm' })),
    status: 'sent',
    conclusionFix: { ...SAMPLE_FIX, lat: 56.06301, lon: 85.62611, accuracyMeters: 5 },
    concludedAt: SAMPLE_TIME,
    sentAt: SAMPLE_TIME,
    serverRef: 'WT-2027-900001',
  };
}
