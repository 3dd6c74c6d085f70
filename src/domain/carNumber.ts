export const CAR_NUMBER_LENGTH = 8;

export type CarNumberError = 'wrong_length' | 'wrong_check_digit';

/** The Luhn check digit of the first seven digits. */
export function calculateCheckDigit(digits: string): number {
  let sum = 0;
  for (let index = 0; index < CAR_NUMBER_LENGTH - 1; index++) {
    const product = Number(digits[index]) * (index % 2 === 0 ? 2 : 1);
    sum += product > 9 ? product - 9 : product;
  }
  return (10 - (sum % 10)) % 10;
}

export function validateCarNumber(text: string): CarNumberError | null {
  if (!/^\d{8}$/.test(text)) return 'wrong_length';
  return calculateCheckDigit(text) === Number(text.at(-1)) ? null : 'wrong_check_digit';
}

export function isValidCarNumber(text: string): boolean {
  return validateCarNumber(text) === null;
}

const SEPARATORS = /[\s\u2010-\u2015-]/g;
const DIGIT_RUN = /\d(?:[\s\u2010-\u2015-]*\d)*/g;
// The lookahead lets matches overlap, as in "2041 6243 8718".
const USUAL_SPELLING = /(?=\b(\d{4}[\s\u2010-\u2015-]?\d{4})\b)/g;

/**
 * Finds the car number in typed or pasted text, such as "Car no. 6243-8718, fault 102".
 * Without a valid number it returns the longest digit run, for `validateCarNumber` to report.
 */
export function extractCarNumber(text: string): string {
  const spellings = Array.from(text.matchAll(USUAL_SPELLING), ([, spelling = '']) => spelling);
  const candidates = [...(text.match(DIGIT_RUN) ?? []), ...spellings].map((candidate) =>
    candidate.replace(SEPARATORS, ''),
  );
  return (
    candidates.find(isValidCarNumber) ??
    candidates.find((candidate) => candidate.length === CAR_NUMBER_LENGTH) ??
    candidates.sort((left, right) => right.length - left.length)[0] ??
    ''
  );
}
