import type { i18n } from 'i18next';

import type { Clock } from '@/device/clock/Clock';

import { isKnownCarType } from './carTypes';
import {
  formatCalendarDate,
  formatDate,
  formatDateTime,
  formatDateTimeWithOffset,
  formatRelativeTime,
  type Instant,
} from './dateFormats';
import type { FormatLocale } from './FormatLocale';
import {
  formatBytes,
  formatCoordinates,
  formatDecimal,
  formatDistance,
  formatNorm,
  type OperatingLimits,
  type Position,
} from './numberFormats';
import { formatCarNumber, formatDuration, formatInitials } from './textFormats';

export interface Formatter {
  formatCarNumber(carNumber: string): string;
  /** Translates a known type, and returns any other as given. */
  formatCarType(type: string): string;
  formatInitials(name: string): string;
  formatDuration(seconds: number): string;
  formatDecimal(value: number, maxFractionDigits?: number): string;
  formatDistance(meters: number): string;
  formatCoordinates(coordinates: Position): string;
  formatBytes(byteCount: number): string;
  formatNorm(limits: OperatingLimits): string | null;
  formatCalendarDate(isoDate: string): string;
  formatDate(instant: Instant): string;
  formatDateTime(instant: Instant): string;
  formatDateTimeWithOffset(instant: Instant): string;
  formatRelativeTime(instant: Instant): string;
}

/** Binds the format functions to `clock` and to the language that `translator` has now. */
export function createFormatter(translator: i18n, clock: Pick<Clock, 'getTime'>): Formatter {
  const language = translator.language === 'ru' ? 'ru' : 'en';
  const locale: FormatLocale = { language, t: translator.getFixedT(language, 'common') };
  return {
    formatCarNumber,
    formatCarType: (type) => (isKnownCarType(type) ? locale.t(`carTypes.${type}`) : type),
    formatInitials,
    formatDuration,
    formatDecimal: (value, maxFractionDigits) => formatDecimal(value, locale, maxFractionDigits),
    formatDistance: (meters) => formatDistance(meters, locale),
    formatCoordinates: (coordinates) => formatCoordinates(coordinates, locale),
    formatBytes: (byteCount) => formatBytes(byteCount, locale),
    formatNorm: (limits) => formatNorm(limits, locale),
    formatCalendarDate: (isoDate) => formatCalendarDate(isoDate, locale),
    formatDate: (instant) => formatDate(instant, locale),
    formatDateTime: (instant) => formatDateTime(instant, clock.getTime(), locale),
    formatDateTimeWithOffset: (instant) => formatDateTimeWithOffset(instant, locale),
    formatRelativeTime: (instant) => formatRelativeTime(instant, clock.getTime(), locale),
  };
}
