import * as fc from 'fast-check';

import {
  calculateCheckDigit,
  extractCarNumber,
  isValidCarNumber,
  validateCarNumber,
} from './carNumber';

test.each([
  '62438718',
  '6243 8718',
  '6243-8718',
  '624-38718',
  ' 62438718\r\n',
  '6243\u00a08718',
  '6 2 4 3 8 7 1 8',
  'Вагон №62438718, код 102',
  'train 2041 6243 8718',
  '20270111 car 62438718',
])('extracts the car number from %j', (text) => {
  expect(extractCarNumber(text)).toBe('62438718');
});

test.each([
  ['6243871', 'wrong_length'],
  ['624387180', 'wrong_length'],
  ['no digits', 'wrong_length'],
  ['car 6243 8719', 'wrong_check_digit'],
])('reports %j as %s', (text, expectedError) => {
  expect(validateCarNumber(extractCarNumber(text))).toBe(expectedError);
});

test('detects every single mistyped digit', async () => {
  await fc.assert(
    fc.property(
      fc.stringMatching(/^\d{7}$/),
      fc.nat(7),
      fc.integer({ min: 1, max: 9 }),
      (stem, index, offset) => {
        const digits = [...stem, calculateCheckDigit(stem)].map(Number);
        digits[index] = (digits[index] + offset) % 10;
        return !isValidCarNumber(digits.join(''));
      },
    ),
    { seed: 1 },
  );
});
