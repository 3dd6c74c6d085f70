import type { Photo } from './finding';
import { findFinding } from './inspection';
import type { Inspection } from './inspection';

/** What a photo shows: a finding, or the whole car when `findingId` is null. */
export interface PhotoTarget {
  inspectionId: string;
  findingId: string | null;
}

/** Null when the inspection has no such finding. */
export function findTargetPhotos(inspection: Inspection, findingId: string | null): Photo[] | null {
  if (findingId === null) return inspection.photos;
  return findFinding(inspection, findingId)?.photos ?? null;
}

export function isSameTarget(first: PhotoTarget, second: PhotoTarget): boolean {
  return first.inspectionId === second.inspectionId && first.findingId === second.findingId;
}
