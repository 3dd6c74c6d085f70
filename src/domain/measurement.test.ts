import { getNormState, parseDecimal, validateReading } from './measurement';

test.each([
  ['24,5', 24.5],
  ['24.5', 24.5],
  [' 24 ', 24],
  ['24,', 24],
  [',5', 0.5],
  ['0', 0],
  ['-0', 0],
  ['-3', -3],
  ['−3,5', -3.5],
  ['+2', 2],
])('parses %j as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each(['1,2,3', '24abc', '1.2,3', '2 4', '1e1', '0x10', '-', ','])(
  'reports %j as not a number',
  (text) => {
    expect(validateReading({ min: 0, max: 100 }, text, false)).toBe('measurement_not_a_number');
  },
);

test('accepts 0 for a required reading', () => {
  expect(validateReading({ min: 0, max: 10 }, '0', true)).toBeNull();
});

test('treats a blank reading as missing, not as 0', () => {
  expect(validateReading({ min: 0, max: 10 }, ' ', true)).toBe('measurement_required');
});

test.each([
  [24, 33, 24, 'within'],
  [24, 33, 33, 'within'],
  [24, 33, 23.9, 'outside'],
  [null, 9, 9.1, 'outside'],
  [null, 9, -1, 'within'],
  [0, null, -1, 'outside'],
  [null, null, 5, null],
])(
  'with limits %s and %s, %d has norm state %s',
  (operatingLimitMin, operatingLimitMax, value, expectedState) => {
    expect(getNormState({ operatingLimitMin, operatingLimitMax }, value)).toBe(expectedState);
  },
);
