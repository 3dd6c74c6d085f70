import type {
  Conclusion,
  ConclusionFinding,
  ConclusionPhoto,
  Contradiction,
  Fix,
  Verdict,
} from '@/shared/api/types';

import { findSendBlockers } from './decision';
import { normalizeEnteredText } from './enteredText';
import { isEquipmentChanged } from './equipment';
import { isExtraFault, parseReadings } from './finding';
import type { Finding, Photo } from './finding';
import type { Inspection } from './inspection';

/** What Send adds to an inspection. */
export interface SendDetails {
  conclusionFix: Fix;
  concludedAt: string;
  acknowledgedContradictions: Contradiction[];
}

function buildPhoto({ id, takenAt, fix }: Photo): ConclusionPhoto {
  return { mediaId: id, takenAt, fix };
}

function buildFinding(finding: Finding, verdict: Verdict): ConclusionFinding {
  return {
    id: finding.id,
    faultReportId: finding.report?.faultReportId ?? null,
    faultCode: finding.faultCode,
    title: finding.title,
    isExtra: isExtraFault(finding),
    isWithdrawn: finding.isWithdrawn,
    verdict,
    text: normalizeEnteredText(finding.text),
    description: normalizeEnteredText(finding.description),
    measurementTemplates: finding.templates,
    measurements: parseReadings(finding).map(({ template, value }) => ({
      templateId: template.id,
      value,
    })),
    photos: finding.photos.map(buildPhoto),
    voiceNotes: finding.voiceNotes.map(({ id, durationSec }) => ({ mediaId: id, durationSec })),
  };
}

/** The request body of `POST /inspections`. Throws when the inspection has a send blocker. */
export function buildConclusion(inspection: Inspection, details: SendDetails): Conclusion {
  const { car, transferVerdict } = inspection;
  const blockedFields = findSendBlockers(inspection).map(({ field }) => field);
  if (transferVerdict === null || blockedFields.length > 0) {
    throw new Error(
      `Inspection ${inspection.id} has incomplete fields: ${blockedFields.join(', ')}`,
    );
  }
  return {
    ...details,
    id: inspection.id,
    authorId: inspection.userId,
    correctedInspectionId: inspection.correctedInspectionId,
    carNumber: car.number,
    detachmentId: car.detachmentId,
    assignedRepairType: car.assignedRepairType,
    stationCode: inspection.stationCode,
    stationName: inspection.stationName,
    launchFix: inspection.launchFix,
    startFix: inspection.startFix,
    startedAt: inspection.createdAt,
    transferVerdict,
    action: inspection.action,
    newRepairType: inspection.newRepairType,
    summary: normalizeEnteredText(inspection.summary),
    // Only the finding of a withdrawn report can still be pending here.
    findings: inspection.findings.flatMap((finding) =>
      finding.verdict === 'pending' ? [] : [buildFinding(finding, finding.verdict)],
    ),
    photos: inspection.photos.map(buildPhoto),
    equipment: inspection.equipment.map((row) => ({
      ...row.recorded,
      actualQty: row.actualQty,
      condition: row.condition,
      note: normalizeEnteredText(row.note),
      changed: isEquipmentChanged(row),
    })),
  };
}
