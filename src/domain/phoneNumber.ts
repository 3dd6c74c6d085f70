import {
  formatIncompletePhoneNumber,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import type { CountryCode } from 'libphonenumber-js/min';

/** Returns the E.164 number in `text`, or null. `region` applies when it has no country code. */
export function parsePhoneNumber(text: string, region: CountryCode): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, region);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** The international form, with no-break spaces so that it wraps as one word. */
export function formatPhoneNumber(e164Number: string): string {
  return formatIncompletePhoneNumber(e164Number).replace(/ /g, '\u00A0');
}

/** Formats the field's `text` after an edit of `previousText`. */
export function formatPhoneInput(text: string, previousText: string, region: CountryCode): string {
  const digits = parseIncompletePhoneNumber(text);
  // Formatting would restore a deleted bracket, and backspace could never get past it.
  const isPunctuationDeleted =
    text.length === previousText.length - 1 && digits === parseIncompletePhoneNumber(previousText);
  return isPunctuationDeleted ? text : formatIncompletePhoneNumber(digits, region);
}
