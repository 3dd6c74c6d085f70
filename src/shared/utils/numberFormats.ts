import type { Coordinates } from '@/domain/geography';

import type { MeasurementTemplate } from '../api/types';
import type { FormatLocale } from './FormatLocale';

export type Position = Coordinates & { accuracyMeters?: number | null };

export type OperatingLimits = Pick<
  MeasurementTemplate,
  'operatingLimitMin' | 'operatingLimitMax' | 'unit'
>;

const decimalSeparators = { en: '.', ru: ',' };

/** Formats without digit grouping or trailing zeros. */
export function formatDecimal(value: number, locale: FormatLocale, maxFractionDigits = 6): string {
  const roundedValue = Number(value.toFixed(maxFractionDigits));
  return String(roundedValue).replace('.', decimalSeparators[locale.language]);
}

export function formatDistance(meters: number, locale: FormatLocale): string {
  if (Math.round(meters) < 1000) return `${Math.round(meters)} ${locale.t('units.meters')}`;
  const kilometers = formatDecimal(meters / 1000, locale, meters < 10_000 ? 1 : 0);
  return `${kilometers} ${locale.t('units.kilometers')}`;
}

/** Degrees keep the decimal point in every language, because a comma separates the pair. */
export function formatCoordinates(coordinates: Position, locale: FormatLocale): string {
  const { lat, lon, accuracyMeters } = coordinates;
  const position = `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
  if (accuracyMeters == null) return position;
  return `${position} · ±${formatDistance(accuracyMeters, locale)}`;
}

/** Uses decimal units, as the phone's storage settings do. */
export function formatBytes(byteCount: number, locale: FormatLocale): string {
  const { t } = locale;
  if (byteCount >= 1e9)
    return `${formatDecimal(byteCount / 1e9, locale, 1)} ${t('units.gigabytes')}`;
  if (byteCount >= 1e6)
    return `${formatDecimal(byteCount / 1e6, locale, 1)} ${t('units.megabytes')}`;
  return `${Math.ceil(byteCount / 1e3)} ${t('units.kilobytes')}`;
}

/** Returns null when `limits` has neither limit. */
export function formatNorm(limits: OperatingLimits, locale: FormatLocale): string | null {
  const [min, max] = [limits.operatingLimitMin, limits.operatingLimitMax].map((limit) =>
    limit == null ? null : formatDecimal(limit, locale),
  );
  const { unit } = limits;
  // A dash beside a minus sign reads as a second sign.
  const rangeKey = (limits.operatingLimitMin ?? 0) < 0 ? 'norm.signedRange' : 'norm.range';
  if (min && max) return locale.t(rangeKey, { min, max, unit });
  if (min) return locale.t('norm.minOnly', { min, unit });
  if (max) return locale.t('norm.maxOnly', { max, unit });
  return null;
}
