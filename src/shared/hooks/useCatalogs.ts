import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';
import { queryKeys } from '@/shared/api/queryKeys';
import type { FaultCode, Station } from '@/shared/api/types';

export function useStations(): UseQueryResult<Station[]> {
  const { catalogs } = useServices().repositories;
  return useQuery({ queryKey: queryKeys.stations, queryFn: () => catalogs.listStations() });
}

export function useFaultCodes(): UseQueryResult<FaultCode[]> {
  const { catalogs } = useServices().repositories;
  return useQuery({ queryKey: queryKeys.faultCodes, queryFn: () => catalogs.listFaultCodes() });
}
