import { createStationSearch, MAX_STATION_MATCH_COUNT } from './stationSearch';

const origin = { lat: 56, lon: 85 };

function buildStation(code: string, name: string, latitudeOffset: number) {
  return {
    code,
    name,
    kind: 'station' as const,
    lat: origin.lat + latitudeOffset,
    lon: origin.lon,
  };
}

const searchStations = createStationSearch(
  [
    buildStation('873308', 'ВЧДр Тайга', 0.2),
    buildStation('013208', 'Берёзовка', 0.3),
    buildStation('873204', 'Тайга', 0.01),
  ],
  origin,
);

function searchCodes(query: string) {
  return searchStations(query).map(({ station }) => station.code);
}

test('a blank query lists the stations nearest first', () => {
  expect(searchCodes(' ')).toEqual(['873204', '873308', '013208']);
});

test('a match carries its distance from the origin', () => {
  expect(searchStations('')[0]?.distanceMeters).toBeCloseTo(1112, 0);
});

test.each([
  ['тайга вчдр', ['873308']],
  ['ТAЙГA', ['873204', '873308']],
  ['березовка', ['013208']],
  ['0132', ['013208']],
  ['омск', []],
])('the query "%s" matches %j', (query, expectedCodes) => {
  expect(searchCodes(query)).toEqual(expectedCodes);
});

describe('among 12,000 stations', () => {
  const stations = Array.from({ length: 12_000 }, (_, index) =>
    buildStation(String(index).padStart(6, '0'), `Station ${index}`, index / 1000),
  );
  const searchCatalog = createStationSearch(stations, origin);

  test('a broad query returns only the nearest matches', () => {
    expect(searchCatalog('station').map(({ station }) => station)).toEqual(
      stations.slice(0, MAX_STATION_MATCH_COUNT),
    );
  });

  test('the farthest station is found', () => {
    expect(searchCatalog('11999').map(({ station }) => station.name)).toEqual(['Station 11999']);
  });
});
