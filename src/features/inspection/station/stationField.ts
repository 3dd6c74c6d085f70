import type { Inspection } from '@/domain/inspection';

export type StationField = Pick<Inspection, 'stationName' | 'stationCode' | 'startFix'>;

export function selectStationField(inspection: Inspection): StationField {
  const { stationName, stationCode, startFix } = inspection;
  return { stationName, stationCode, startFix };
}
