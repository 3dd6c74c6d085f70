// With the `u` flag, the surrogate range matches only a half that has no partner.
const INVALID_CHARACTERS = /[\0-\x08\x0E-\x1F\x7F-\x9F\uD800-\uDFFF]/gu;

/**
 * Trims typed or pasted text, and removes control characters other than whitespace and the lone
 * surrogate of an emoji that a length limit cut. The server refuses a NUL, which the user cannot see.
 */
export function normalizeEnteredText(text: string): string {
  return text.replace(INVALID_CHARACTERS, '').trim();
}
