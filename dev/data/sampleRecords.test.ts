import { isValidCarNumber } from '@/domain/carNumber';

import { loadSampleRecords } from './sampleRecords';

const { cars, stations, faultCodes } = loadSampleRecords();

it('gives every car a valid number', () => {
  expect(cars.filter(({ number }) => !isValidCarNumber(number))).toEqual([]);
});

it('detaches every car at a station of the catalog', () => {
  for (const { stationCode, stationName } of cars) {
    expect(stations).toContainEqual(
      expect.objectContaining({ code: stationCode, name: stationName }),
    );
  }
});

it('reports every fault with the title and templates of the catalog', () => {
  for (const car of cars) {
    for (const { code, title, measurementTemplateIds } of car.faults) {
      const measurementTemplates = car.measurementTemplates.filter(({ id }) =>
        measurementTemplateIds.includes(id),
      );
      expect(faultCodes).toContainEqual({ code, title, measurementTemplates });
    }
  }
});
