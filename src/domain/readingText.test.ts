import { getSampleCar } from '@dev/testing/sampleData';

import { parsePlausibleReading, toggleSign } from './readingText';

test.each([
  ['', '-'],
  ['-', ''],
  ['4,5', '-4,5'],
  ['-4,5', '4,5'],
  ['−4', '4'],
  [' +4', '-4'],
])('the sign key turns %j into %j', (text, expected) => {
  expect(toggleSign(text)).toBe(expected);
});

test.each([
  ['24,5', 24.5],
  ['2', null],
  ['', null],
  ['24abc', null],
])('the plausible flange thickness in %j is %j', (text, expected) => {
  expect(parsePlausibleReading(getSampleCar().measurementTemplates[0]!, text)).toBe(expected);
});
