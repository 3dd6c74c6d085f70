import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { PAGE_SIZE } from '@/database/inspectionListRepository';
import type { InspectionFilter, InspectionSummary } from '@/database/inspectionListRepository';
import { useServices } from '@/services/ServicesContext';
import { queryKeys } from '@/shared/api/queryKeys';
import { useCurrentUser } from '@/shared/hooks/useCurrentUser';

/** It reloads only while Home is focused, so that typing in an editor above it costs no list query. */
export function useInspectionList(
  filter: InspectionFilter,
): UseInfiniteQueryResult<InspectionSummary[]> {
  const { inspectionList } = useServices().repositories;
  const userId = useCurrentUser().id;
  return useInfiniteQuery({
    queryKey: [...queryKeys.inspectionLists, userId, filter],
    queryFn: ({ pageParam }) => inspectionList.listInspections(userId, filter, pageParam),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => (lastPage.length === PAGE_SIZE ? pages.length : null),
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}
