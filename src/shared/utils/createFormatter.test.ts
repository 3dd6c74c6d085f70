import { createI18n } from '../i18n/createI18n';
import { createFormatter } from './createFormatter';

const clock = { getTime: () => new Date('2027-01-11T10:00:00').getTime() };
const english = createFormatter(createI18n('en'), clock);
const russian = createFormatter(createI18n('ru'), clock);

test.each([
  ['62438718', '6243 8718'],
  ['62438', '6243 8'],
  ['624', '624'],
])('car number %s is grouped as %s', (carNumber, expected) => {
  expect(english.formatCarNumber(carNumber)).toBe(expected);
});

test('a known car type is translated', () => {
  expect(russian.formatCarType('gondola')).toBe('Полувагон');
});

test('an unknown car type is shown as given', () => {
  expect(russian.formatCarType('Думпкар')).toBe('Думпкар');
});

test.each([
  ['Irina Sokolova', 'IS'],
  ['  соколова  ирина петровна ', 'СИ'],
  ['Irina', 'I'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(english.formatInitials(name)).toBe(expected);
});

test.each([
  [18, '0:18'],
  [59.9, '0:59'],
  [120, '2:00'],
  [-1, '0:00'],
])('a duration of %d seconds is %s', (seconds, expected) => {
  expect(english.formatDuration(seconds)).toBe(expected);
});

test('a decimal has a point in English and a comma in Russian', () => {
  expect([english.formatDecimal(27.5), russian.formatDecimal(27.5)]).toEqual(['27.5', '27,5']);
});

test('a decimal hides floating-point error', () => {
  expect(english.formatDecimal(0.1 + 0.2)).toBe('0.3');
});

test.each([
  [600.4, '600 м'],
  [999.6, '1 км'],
  [1540, '1,5 км'],
  [42_400, '42 км'],
])('a distance of %d meters is %s', (meters, expected) => {
  expect(russian.formatDistance(meters)).toBe(expected);
});

test.each([
  [0, '0 KB'],
  [340_100, '341 KB'],
  [12_340_000, '12.3 MB'],
  [2_000_000_000, '2 GB'],
])('%d bytes are %s', (byteCount, expected) => {
  expect(english.formatBytes(byteCount)).toBe(expected);
});

test('coordinates keep the decimal point in Russian', () => {
  expect(russian.formatCoordinates({ lat: 56.0624, lon: 85.6253, accuracyMeters: 7.6 })).toBe(
    '56.06240, 85.62530 · ±8 м',
  );
});

test('coordinates without an accuracy show the position only', () => {
  expect(english.formatCoordinates({ lat: -1, lon: 0 })).toBe('-1.00000, 0.00000');
});

test.each([
  [24, 33, 'Norm 24–33 mm'],
  [-12, 2, 'Norm -12 to 2 mm'],
  [0, null, 'Norm at least 0 mm'],
  [null, 1.5, 'Norm at most 1.5 mm'],
  [null, null, null],
])('operating limits %p and %p read as %p', (operatingLimitMin, operatingLimitMax, expected) => {
  expect(english.formatNorm({ operatingLimitMin, operatingLimitMax, unit: 'mm' })).toBe(expected);
});

test('a calendar date has the month name of the language', () => {
  expect(russian.formatCalendarDate('2024-05-14')).toBe('14 мая 2024');
});

test.each([
  ['2027-01-09T22:15:00', '9 Jan, 22:15'],
  ['2026-12-31T22:15:00', '31 Dec 2026, 22:15'],
])('date-time %s has a year only outside the current year', (instant, expected) => {
  expect(english.formatDateTime(instant)).toBe(expected);
});

test.each([
  ['2027-01-11T09:59:30', 'Just now'],
  ['2027-01-11T09:56:00', '4 min ago'],
  ['2027-01-11T08:52:00', '08:52'],
  ['2027-01-10T23:59:00', 'Yesterday'],
  ['2027-01-09T12:00:00', '9 Jan'],
  ['2026-12-31T12:00:00', '31 Dec 2026'],
])('at 10:00 on 11 January the relative time of %s is "%s"', (instant, expected) => {
  expect(english.formatRelativeTime(instant)).toBe(expected);
});

test('a time ahead of the clock is shown as a time, not as a negative age', () => {
  expect(english.formatRelativeTime('2027-01-11T10:20:00')).toBe('10:20');
});
