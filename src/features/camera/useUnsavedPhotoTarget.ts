import { useStore } from 'zustand';

import { findTargetPhotos } from '@/domain/photoTarget';
import type { PhotoTarget } from '@/domain/photoTarget';
import { useServices } from '@/services/ServicesContext';
import { useInspection } from '@/shared/hooks/useInspection';

/**
 * The target of a photo that was taken for this inspection and has no record yet, or null. Sending
 * the inspection would drop that photo. The `Camera` route of the target saves or discards it.
 */
export function useUnsavedPhotoTarget(inspectionId: string): PhotoTarget | null {
  const { photoCapture } = useServices();
  const capture = useStore(photoCapture.store, (state) =>
    'capture' in state && state.capture.inspectionId === inspectionId ? state.capture : null,
  );
  // The photo of a deleted extra fault has no target.
  const { data: hasTarget } = useInspection(
    inspectionId,
    (inspection) => capture !== null && findTargetPhotos(inspection, capture.findingId) !== null,
  );
  return capture && hasTarget ? { inspectionId, findingId: capture.findingId } : null;
}
