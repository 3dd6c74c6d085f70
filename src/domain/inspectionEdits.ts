import { normalizeEnteredText } from './enteredText';
import type { EquipmentValues } from './equipment';
import { isExtraFault, revalidateVerdict, validateFinding } from './finding';
import type { Finding, Photo, VoiceNote } from './finding';
import { isInspectionComplete, NOT_SENT } from './inspection';
import type { Decision, Inspection } from './inspection';
import { LIMITS } from './limits';
import { getNextStatus } from './status';

/** A pure change of an inspection's content. The functions below each build one. */
export type InspectionEdit = (inspection: Inspection) => Inspection;

/** Throws `StatusTransitionError` when the inspection is read-only. */
export function applyEdit(
  inspection: Inspection,
  edit: InspectionEdit,
  editedAt: string,
): Inspection {
  const edited = edit(inspection);
  const event = isInspectionComplete(edited) ? 'editedComplete' : 'editedIncomplete';
  const status = getNextStatus(inspection.status, event);
  return { ...edited, ...NOT_SENT, status, updatedAt: editedAt };
}

export function combineEdits(...edits: InspectionEdit[]): InspectionEdit {
  return (inspection) => edits.reduce((edited, edit) => edit(edited), inspection);
}

function changeFinding(findingId: string, change: (finding: Finding) => Finding): InspectionEdit {
  return (inspection) => {
    if (!inspection.findings.some(({ id }) => id === findingId)) {
      throw new Error(`Inspection ${inspection.id} has no finding ${findingId}`);
    }
    const findings = inspection.findings.map((finding) =>
      finding.id === findingId ? revalidateVerdict(change(finding)) : finding,
    );
    return { ...inspection, findings };
  };
}

export type FindingFields = Pick<Finding, 'draftVerdict' | 'readings' | 'text' | 'description'>;

/** `fields.readings` is merged into the stored readings. */
export function setFindingFields(
  findingId: string,
  fields: Partial<FindingFields>,
): InspectionEdit {
  return changeFinding(findingId, (finding) => ({
    ...finding,
    ...fields,
    readings: { ...finding.readings, ...fields.readings },
  }));
}

/** Takes the draft verdict as the verdict. A finding that breaks a rule stays pending. */
export function saveFinding(findingId: string): InspectionEdit {
  return changeFinding(findingId, (finding) =>
    finding.draftVerdict && validateFinding(finding).length === 0
      ? { ...finding, verdict: finding.draftVerdict }
      : finding,
  );
}

export function addExtraFinding(finding: Finding): InspectionEdit {
  return (inspection) => ({ ...inspection, findings: [...inspection.findings, finding] });
}

export function removeExtraFinding(findingId: string): InspectionEdit {
  return (inspection) => ({
    ...inspection,
    findings: inspection.findings.filter(
      (finding) => finding.id !== findingId || !isExtraFault(finding),
    ),
  });
}

function changePhotos(
  findingId: string | null,
  change: (photos: Photo[]) => Photo[],
): InspectionEdit {
  return findingId === null
    ? (inspection) => ({ ...inspection, photos: change(inspection.photos) })
    : changeFinding(findingId, (finding) => ({ ...finding, photos: change(finding.photos) }));
}

/** A null `findingId` means the whole car. Adding the same photo id again replaces the first. */
export function addPhoto(findingId: string | null, photo: Photo): InspectionEdit {
  return changePhotos(findingId, (photos) => [
    ...photos.filter(({ id }) => id !== photo.id),
    photo,
  ]);
}

export function removePhoto(findingId: string | null, photoId: string): InspectionEdit {
  return changePhotos(findingId, (photos) => photos.filter(({ id }) => id !== photoId));
}

export function addVoiceNote(findingId: string, voiceNote: VoiceNote): InspectionEdit {
  return changeFinding(findingId, (finding) => ({
    ...finding,
    voiceNotes: [...finding.voiceNotes, voiceNote],
  }));
}

export function removeVoiceNote(findingId: string, voiceNoteId: string): InspectionEdit {
  return changeFinding(findingId, (finding) => ({
    ...finding,
    voiceNotes: finding.voiceNotes.filter(({ id }) => id !== voiceNoteId),
  }));
}

export function setEquipmentValues(
  itemId: string,
  values: Partial<EquipmentValues>,
): InspectionEdit {
  return (inspection) => ({
    ...inspection,
    equipment: inspection.equipment.map((row) =>
      row.recorded.id === itemId ? { ...row, ...values } : row,
    ),
  });
}

/** Adds `step` to the stored quantity, so that every one of several quick taps counts. */
export function stepEquipmentQuantity(itemId: string, step: number): InspectionEdit {
  return (inspection) => {
    const row = inspection.equipment.find(({ recorded }) => recorded.id === itemId);
    const actualQty = Math.min(Math.max((row?.actualQty ?? 0) + step, 0), LIMITS.equipmentQuantity);
    return setEquipmentValues(itemId, { actualQty })(inspection);
  };
}

export function setStation(stationName: string, stationCode: string | null): InspectionEdit {
  return (inspection) => ({
    ...inspection,
    stationName: normalizeEnteredText(stationName),
    stationCode,
  });
}

/** Any action other than `changeRepair` clears the new repair type. */
export function setDecision(decision: Partial<Decision>): InspectionEdit {
  return (inspection) => {
    const edited = { ...inspection, ...decision };
    return edited.action === 'changeRepair' ? edited : { ...edited, newRepairType: null };
  };
}

export function setSummary(summary: string, isSummaryDrafted = false): InspectionEdit {
  return (inspection) => ({ ...inspection, summary, isSummaryDrafted });
}
