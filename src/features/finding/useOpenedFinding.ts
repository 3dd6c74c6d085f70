import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import type { Finding } from '@/domain/finding';
import { findFinding } from '@/domain/inspection';
import { findRepeatSource } from '@/domain/repeatFault';
import { useServices } from '@/services/ServicesContext';
import type { EarlierInspection } from '@/shared/api/types';

export interface OpenedFinding {
  inspectionId: string;
  /** As it was when the editor opened. */
  finding: Finding;
  repeatSource: EarlierInspection | null;
}

/** Reads the finding once for the form's initial values, so that an edit does not render the screen. */
export function useOpenedFinding(
  inspectionId: string,
  findingId: string,
): UseQueryResult<OpenedFinding | null> {
  const { inspections } = useServices().repositories;
  return useQuery({
    queryKey: ['openedFinding', inspectionId, findingId],
    gcTime: 0,
    async queryFn() {
      const inspection = await inspections.findInspection(inspectionId);
      const finding = inspection && findFinding(inspection, findingId);
      if (!finding) return null;
      return { inspectionId, finding, repeatSource: findRepeatSource(inspection.car, finding) };
    },
  });
}
