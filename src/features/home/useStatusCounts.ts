import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import type { StatusCounts } from '@/database/inspectionListRepository';
import { useServices } from '@/services/ServicesContext';
import { queryKeys } from '@/shared/api/queryKeys';
import { useCurrentUser } from '@/shared/hooks/useCurrentUser';

export function useStatusCounts(): UseQueryResult<StatusCounts> {
  const { inspectionList } = useServices().repositories;
  const userId = useCurrentUser().id;
  return useQuery({
    queryKey: [...queryKeys.inspectionLists, userId, 'counts'],
    queryFn: () => inspectionList.countByStatus(userId),
    subscribed: useIsFocused(),
  });
}
