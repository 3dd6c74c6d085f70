import { useCallback } from 'react';

import type { Inspection } from '@/domain/inspection';
import type { InspectionEdit } from '@/domain/inspectionEdits';
import { useServices } from '@/services/ServicesContext';
import { showWriteFailure } from '@/services/showWriteFailure';

/** Stores an edit at once. When the write fails, it tells the user and resolves to null. */
export function useEditInspection(
  inspectionId: string,
): (edit: InspectionEdit) => Promise<Inspection | null> {
  const services = useServices();
  return useCallback(
    async (edit) => {
      try {
        return await services.repositories.inspections.editInspection(inspectionId, edit);
      } catch (error) {
        showWriteFailure(services, error);
        return null;
      }
    },
    [services, inspectionId],
  );
}
