import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { setStation } from '@/domain/inspectionEdits';
import { useServices } from '@/services/ServicesContext';
import { queryKeys } from '@/shared/api/queryKeys';
import { useEditInspection } from '@/shared/hooks/useEditInspection';

import type { StationField } from './stationField';

/**
 * Fills a blank Station/depot from the start fix once the catalog holds a station near it. The first
 * inspection can start before the catalog's first download has ended.
 */
export function useStationAutofill(inspectionId: string, field: StationField): void {
  const { catalogs } = useServices().repositories;
  const editInspection = useEditInspection(inspectionId);
  const isBlank = field.stationName === '';
  const { data: station } = useQuery({
    queryKey: [...queryKeys.stations, 'nearest', field.startFix],
    queryFn: isBlank ? () => catalogs.findNearestStation(field.startFix) : skipToken,
  });

  useEffect(() => {
    if (!isBlank || !station) return;
    // `field` is stale while another screen is on top, where the inspector may have chosen a station.
    void editInspection((inspection) =>
      inspection.stationName === ''
        ? setStation(station.name, station.code)(inspection)
        : inspection,
    );
  }, [isBlank, station, editInspection]);
}
