import type { Car, FaultCode, Station } from '@/shared/api/types';

import cars from './cars.json';
import employees from './employees.json';
import faultCodes from './fault-codes.json';
import stations from './stations.json';

export interface Employee {
  employeeId: string;
  displayName: string;
  phone: string;
}

/** A car as accounting stores it. The server adds the earlier inspections. */
export type CarRecord = Omit<Car, 'earlierInspections'>;

export interface SampleRecords {
  employees: Employee[];
  stations: Station[];
  faultCodes: FaultCode[];
  cars: CarRecord[];
}

/** Returns a deep copy, which the caller may mutate. */
export function loadSampleRecords(): SampleRecords {
  return JSON.parse(JSON.stringify({ employees, stations, faultCodes, cars })) as SampleRecords;
}
