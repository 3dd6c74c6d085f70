import type { Contradiction, RepairType } from '@/shared/api/types';

import type { Finding } from './finding';
import { getBlockingFindings } from './inspection';
import type { Decision, Inspection } from './inspection';
import { LIMITS } from './limits';
import type { PhotoTarget } from './photoTarget';

export type RepairTypeError =
  'new_repair_type_required' | 'same_repair_type' | 'unexpected_repair_type';

export type SendBlocker =
  | { field: 'unsavedPhoto'; target: PhotoTarget }
  | { field: 'finding'; finding: Finding }
  | { field: 'carPhotos' }
  | { field: 'station' }
  | { field: 'transferVerdict' }
  | { field: 'newRepairType'; code: RepairTypeError };

export function validateRepairType(
  { action, newRepairType }: Pick<Decision, 'action' | 'newRepairType'>,
  assignedRepairType: RepairType,
): RepairTypeError | null {
  if (action !== 'changeRepair') return newRepairType === null ? null : 'unexpected_repair_type';
  if (newRepairType === null) return 'new_repair_type_required';
  return newRepairType === assignedRepairType ? 'same_repair_type' : null;
}

/** The combinations that can be sent only after a confirmation. `hasFaults` counts extra faults. */
export function findContradictions(
  { transferVerdict, action }: Pick<Decision, 'transferVerdict' | 'action'>,
  hasFaults: boolean,
): Contradiction[] {
  const contradictions: Contradiction[] = [];
  if (transferVerdict === 'reject') {
    if (hasFaults) contradictions.push('rejectedWithFaults');
    if (action === 'changeRepair') contradictions.push('rejectedWithRepairChange');
  }
  if (transferVerdict === 'confirm') {
    if (!hasFaults) contradictions.push('confirmedWithoutFaults');
    if (action === 'sorting') contradictions.push('confirmedWithSorting');
  }
  return contradictions;
}

/** Confirmed reported faults and saved extra faults. */
export function getConfirmedFindings({ findings }: Pick<Inspection, 'findings'>): Finding[] {
  return findings.filter((finding) => finding.verdict === 'confirmed');
}

/** `unsavedPhotoTarget` belongs to a photo that was taken and has no record, which Send would drop. */
export function findSendBlockers(
  inspection: Inspection,
  unsavedPhotoTarget: PhotoTarget | null = null,
): SendBlocker[] {
  const blockers: SendBlocker[] = getBlockingFindings(inspection).map((finding) => ({
    field: 'finding',
    finding,
  }));
  if (unsavedPhotoTarget) blockers.unshift({ field: 'unsavedPhoto', target: unsavedPhotoTarget });
  // A late result of the camera is stored even when the limit has been reached since it opened.
  if (inspection.photos.length > LIMITS.photoCount) blockers.push({ field: 'carPhotos' });
  if (inspection.stationName === '') blockers.push({ field: 'station' });
  if (inspection.transferVerdict === null) blockers.push({ field: 'transferVerdict' });
  const code = validateRepairType(inspection, inspection.car.assignedRepairType);
  if (code) blockers.push({ field: 'newRepairType', code });
  return blockers;
}
