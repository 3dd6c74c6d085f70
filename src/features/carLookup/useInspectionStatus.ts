import { useQuery } from '@tanstack/react-query';

import type { DetachedCar } from '@/database/carRepository';
import type { InspectionStatus } from '@/domain/status';
import { useServices } from '@/services/ServicesContext';
import { queryKeys } from '@/shared/api/queryKeys';
import { useCurrentUser } from '@/shared/hooks/useCurrentUser';

/** The status of the user's recent inspection of the car's current detachment, if there is one. */
export function useInspectionStatus(car: DetachedCar): InspectionStatus | undefined {
  const { inspectionList } = useServices().repositories;
  const userId = useCurrentUser().id;
  return useQuery({
    queryKey: [...queryKeys.inspectionLists, userId, 'detachmentStatuses'],
    queryFn: () => inspectionList.listDetachmentStatuses(userId),
    select: (statuses) =>
      statuses.find(
        ({ carNumber, detachedAt }) => carNumber === car.number && detachedAt === car.detachedAt,
      )?.status,
  }).data;
}
