import { isExists } from 'date-fns/isExists';
import { type EpochMs, HOUR_MS, type IsoDate } from './units';

/** Vietnam has no daylight saving time. */
const VIETNAM_UTC_OFFSET_MS = 7 * HOUR_MS;

/** `month` counts from 1. Returns null for a date that does not exist. */
export function createIsoDate(year: string, month: string, day: string): IsoDate | null {
  return isExists(Number(year), Number(month) - 1, Number(day))
    ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
    : null;
}

/** Returns the `yyyy-MM` of `date`. */
export function getIsoMonth(date: IsoDate): string {
  return date.slice(0, 7);
}

export function getUtcDate(time: EpochMs): IsoDate {
  return new Date(time).toISOString().slice(0, 10);
}

export function getVietnamDate(time: EpochMs): IsoDate {
  return getUtcDate(time + VIETNAM_UTC_OFFSET_MS);
}

/** Formats `time` as `yyyy-MM-dd HH:mm:ss` in Vietnam time. */
export function getVietnamDateTime(time: EpochMs): string {
  return new Date(time + VIETNAM_UTC_OFFSET_MS).toISOString().slice(0, 19).replace('T', ' ');
}

export function getVietnamDayStart(date: IsoDate): EpochMs {
  return Date.parse(`${date}T00:00:00Z`) - VIETNAM_UTC_OFFSET_MS;
}
