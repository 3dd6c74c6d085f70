import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { ru } from 'date-fns/locale/ru';
import { parseISO } from 'date-fns/parseISO';

import type { FormatLocale } from './FormatLocale';

/** Epoch milliseconds, or an ISO 8601 date-time with an offset. */
export type Instant = number | string;

const dateLocales = { en: enUS, ru };

function formatPattern(instant: Instant | Date, pattern: string, locale: FormatLocale): string {
  return format(instant, pattern, { locale: dateLocales[locale.language] });
}

/** Formats a `YYYY-MM-DD` date. It is parsed as local midnight, so no time zone shifts the day. */
export function formatCalendarDate(isoDate: string, locale: FormatLocale): string {
  return formatPattern(parseISO(isoDate), 'd MMM yyyy', locale);
}

/** Formats the local day of `instant`: `9 Jan 2027`. */
export function formatDate(instant: Instant, locale: FormatLocale): string {
  return formatPattern(instant, 'd MMM yyyy', locale);
}

/** Formats as `9 Jan, 22:15`, with the year when it is not the year of `now`. */
export function formatDateTime(instant: Instant, now: number, locale: FormatLocale): string {
  const pattern = isSameYear(instant, now) ? 'd MMM, HH:mm' : 'd MMM yyyy, HH:mm';
  return formatPattern(instant, pattern, locale);
}

/** Formats as `9 Jan 2027, 22:15 UTC+07:00`, for documents read in other time zones. */
export function formatDateTimeWithOffset(instant: Instant, locale: FormatLocale): string {
  return formatPattern(instant, "d MMM yyyy, HH:mm 'UTC'xxx", locale);
}

/** Formats as `Just now`, `4 min ago`, `08:52`, `Yesterday` or a date, by the age of `instant`. */
export function formatRelativeTime(instant: Instant, now: number, locale: FormatLocale): string {
  const minutes = Math.trunc((now - new Date(instant).getTime()) / millisecondsInMinute);
  if (minutes === 0) return locale.t('time.justNow');
  if (minutes > 0 && minutes < 60) return locale.t('time.minutesAgo', { minutes });

  const dayCount = differenceInCalendarDays(now, instant);
  if (dayCount === 0) return formatPattern(instant, 'HH:mm', locale);
  if (dayCount === 1) return locale.t('time.yesterday');
  return formatPattern(instant, isSameYear(instant, now) ? 'd MMM' : 'd MMM yyyy', locale);
}
