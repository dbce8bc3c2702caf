import type { EpochMs, IsoDate, Locale } from '@phusa/core';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { vi } from 'date-fns/locale/vi';
import { parseISO } from 'date-fns/parseISO';

const DATE_LOCALES = { vi, en: enUS };
const DATE_PATTERNS: Record<Locale, string> = { vi: 'dd/MM/yyyy', en: 'd MMM yyyy' };

/** Formats an instant in the device's time zone, or a calendar date as it is, with a date-fns `pattern`. */
export function formatWithPattern(
  time: EpochMs | IsoDate,
  pattern: string,
  locale: Locale,
): string {
  return format(typeof time === 'string' ? parseISO(time) : time, pattern, {
    locale: DATE_LOCALES[locale],
  });
}

export function formatDate(time: EpochMs | IsoDate, locale: Locale): string {
  return formatWithPattern(time, DATE_PATTERNS[locale], locale);
}

export function formatTime(time: EpochMs): string {
  return format(time, 'HH:mm');
}

export function formatDateTime(time: EpochMs, locale: Locale): string {
  return `${formatDate(time, locale)} ${formatTime(time)}`;
}
