import type { Finding, Photo } from './finding';
import type { Inspection } from './inspection';

/** What a photo shows: a finding, or the whole car when `findingId` is null. */
export interface PhotoTarget {
  inspectionId: string;
  findingId: string | null;
}

export function findFinding({ findings }: Inspection, findingId: string): Finding | null {
  return findings.find(({ id }) => id === findingId) ?? null;
}

/** Null when the inspection has no such finding. */
export function findTargetPhotos(inspection: Inspection, findingId: string | null): Photo[] | null {
  if (findingId === null) return inspection.photos;
  return findFinding(inspection, findingId)?.photos ?? null;
}

export function isSameTarget(first: PhotoTarget, second: PhotoTarget): boolean {
  return first.inspectionId === second.inspectionId && first.findingId === second.findingId;
}
