import type { UseQueryResult } from '@tanstack/react-query';

import type { Photo } from '@/domain/finding';
import { findTargetPhotos } from '@/domain/photoTarget';
import type { PhotoTarget } from '@/domain/photoTarget';
import { isEditable } from '@/domain/status';
import { useInspection } from '@/shared/hooks/useInspection';

interface TargetPhotos {
  photos: Photo[];
  isReadOnly: boolean;
}

export function useTargetPhotos({
  inspectionId,
  findingId,
}: PhotoTarget): UseQueryResult<TargetPhotos | null> {
  return useInspection(inspectionId, (inspection) => ({
    photos: findTargetPhotos(inspection, findingId) ?? [],
    isReadOnly: !isEditable(inspection.status),
  }));
}
