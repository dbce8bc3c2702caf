import { type EpochMs, getVietnamDateTime, type StatementPeriod } from '@phusa/core';
import type { Formatters } from '../../i18n/useFormatters';

export function formatPeriod({ from, to }: StatementPeriod, { formatDate }: Formatters): string {
  return from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
}

/** A statement is in Vietnam time wherever the phone is, so that each line falls on its period's days. */
export function formatVietnamTime(time: EpochMs, { formatDate }: Formatters): string {
  const [date, hours, minutes] = getVietnamDateTime(time).split(/[ :]/);
  return `${formatDate(date)} ${hours}:${minutes}`;
}
