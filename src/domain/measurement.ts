import type { MeasurementTemplate } from '@/shared/api/types';

export type ReadingError =
  'measurement_required' | 'measurement_not_a_number' | 'measurement_out_of_range';

export type NormState = 'within' | 'outside';

/** Parses a decimal with a dot or a comma. Returns null for blank or malformed text. */
export function parseDecimal(text: string): number | null {
  const normalized = text.trim().replace(',', '.').replace(/^[−–]/, '-');
  if (!/^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalized)) return null;
  // Adding 0 turns -0 into 0.
  return Number(normalized) + 0;
}

export function validateReading(
  template: Pick<MeasurementTemplate, 'min' | 'max'>,
  text: string,
  isRequired: boolean,
): ReadingError | null {
  if (text.trim() === '') return isRequired ? 'measurement_required' : null;
  const value = parseDecimal(text);
  if (value === null) return 'measurement_not_a_number';
  return value < template.min || value > template.max ? 'measurement_out_of_range' : null;
}

/** Null when the template has no operating limit. A value equal to a limit is within the norm. */
export function getNormState(template: MeasurementTemplate, value: number): NormState | null {
  const { operatingLimitMin: min, operatingLimitMax: max } = template;
  if (min === null && max === null) return null;
  return value < (min ?? -Infinity) || value > (max ?? Infinity) ? 'outside' : 'within';
}
