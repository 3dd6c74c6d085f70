import { randomUUID } from 'node:crypto';

import { createExtraFinding } from '@/domain/createFinding';
import type { Inspection } from '@/domain/inspection';
import { addExtraFinding, addPhoto, addVoiceNote } from '@/domain/inspectionEdits';
import { getVoiceNotePath } from '@/domain/mediaPaths';
import type { Car } from '@/shared/api/types';

import faultCodes from '../data/fault-codes.json';
import { applyEdits, buildPhoto } from './sampleData';

/** Adds photo and voice note records to the inspection's last finding. */
export function addEvidence(
  inspection: Inspection,
  photoCount: number,
  voiceNoteCount = 0,
): Inspection {
  const findingId = inspection.findings.at(-1)!.id;
  const photoEdits = Array.from({ length: photoCount }, () =>
    addPhoto(findingId, buildPhoto(inspection.id)),
  );
  const voiceEdits = Array.from({ length: voiceNoteCount }, () => {
    const id = randomUUID();
    return addVoiceNote(findingId, {
      id,
      path: getVoiceNotePath(inspection.id, id),
      durationSec: 18,
    });
  });
  return applyEdits(inspection, ...photoEdits, ...voiceEdits);
}

export function addExtraFault(inspection: Inspection, faultCode: string): Inspection {
  const fault = faultCodes.find(({ code }) => code === faultCode)!;
  return applyEdits(inspection, addExtraFinding(createExtraFinding(randomUUID(), fault)));
}

/** Gives the car an inspection of an earlier detachment that confirmed the same fault codes. */
export function addEarlierInspection(car: Car, inspectedAt: string): Car {
  const earlierInspection: Car['earlierInspections'][number] = {
    inspectionId: randomUUID(),
    detachmentId: 'earlier',
    inspectedAt,
    transferVerdict: 'confirm',
    action: 'none',
    newRepairType: null,
    findings: car.faults.map(({ code }) => ({
      faultCode: code,
      isExtra: false,
      verdict: 'confirmed',
    })),
  };
  return { ...car, earlierInspections: [earlierInspection] };
}
