import { useQuery } from '@tanstack/react-query';

import type { Inspection } from '@/domain/inspection';
import { useServices } from '@/services/ServicesContext';
import { queryKeys } from '@/shared/api/queryKeys';

/** Whether an inspection that accounting refused already has its correction. */
export function useHasCorrection(refused: Inspection): boolean {
  const { deliveries } = useServices().repositories;
  const { data: correctionId } = useQuery({
    queryKey: [...queryKeys.inspectionLists, 'correctionOf', refused.id],
    queryFn: () => deliveries.findCorrectionId(refused),
  });
  return Boolean(correctionId);
}
