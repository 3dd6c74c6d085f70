import type { MeasurementTemplate } from '@/shared/api/types';

import { parseDecimal, validateReading } from './measurement';

const LEADING_SIGN = /^[+\-−–]/;

/** A lone minus results from blank text, so that the sign can be entered first. */
export function toggleSign(text: string): string {
  const trimmed = text.trim();
  const unsigned = trimmed.replace(LEADING_SIGN, '');
  const isNegative = unsigned !== trimmed && !trimmed.startsWith('+');
  return isNegative ? unsigned : `-${unsigned}`;
}

/** Null unless `text` is a number within the template's `min` and `max`. */
export function parsePlausibleReading(template: MeasurementTemplate, text: string): number | null {
  return validateReading(template, text, true) === null ? parseDecimal(text) : null;
}
