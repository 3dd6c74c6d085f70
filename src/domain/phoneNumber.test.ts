import { formatPhoneInput, parsePhoneNumber } from './phoneNumber';

test.each([
  '8 (900) 555-01-23',
  '+7 900 5550123',
  '9005550123',
  '79005550123',
  ' tel: +7\u00A0(900) 555\u201101\u201123\n',
  '\u202A+7 900 555-01-23\u202C',
])('%j in the field is +79005550123', (text) => {
  expect(parsePhoneNumber(formatPhoneInput(text, '', 'RU'), 'RU')).toBe('+79005550123');
});

test('a country code overrides the region', () => {
  expect(parsePhoneNumber('+375 29 123-45-67', 'RU')).toBe('+375291234567');
});

test.each(['', '+', '8900555', '890055501234', 'phone'])('%j is not a number', (text) => {
  expect(parsePhoneNumber(text, 'RU')).toBeNull();
});

test('digits are formatted as they are typed', () => {
  const text = [...'89005550123'].reduce(
    (previousText, digit) => formatPhoneInput(previousText + digit, previousText, 'RU'),
    '',
  );

  expect(text).toBe('8 (900) 555-01-23');
});

test('backspace gets past every bracket and space', () => {
  const text = [...'8 (900) 555-01-23'].reduce(
    (previousText) => formatPhoneInput(previousText.slice(0, -1), previousText, 'RU'),
    '8 (900) 555-01-23',
  );

  expect(text).toBe('');
});
