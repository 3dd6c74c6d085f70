import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import type { Inspection } from '@/domain/inspection';
import { useServices } from '@/services/ServicesContext';
import { queryKeys } from '@/shared/api/queryKeys';

/**
 * The part of an inspection that `select` picks; null when the inspection does not exist.
 * The component renders again only when that part changes, and only while its screen is focused.
 */
export function useInspection<Part = Inspection>(
  inspectionId: string,
  select: (inspection: Inspection) => Part = (inspection) => inspection as Part,
): UseQueryResult<Part | null> {
  const { repositories } = useServices();
  return useQuery({
    queryKey: queryKeys.inspection(inspectionId),
    queryFn: () => repositories.inspections.findInspection(inspectionId),
    select: (inspection) => (inspection ? select(inspection) : null),
    subscribed: useIsFocused(),
  });
}
