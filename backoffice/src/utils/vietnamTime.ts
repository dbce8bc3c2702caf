// The exchange publishes its deadlines in Vietnam time, so the console uses it on every computer.
import { type EpochMs, getVietnamDateTime, type IsoDate, MISSING_VALUE } from '@phusa/core';

export function parseVietnamTime(date: IsoDate, timeOfDay: string): EpochMs {
  return Date.parse(`${date}T${timeOfDay}+07:00`);
}

/** Formats `time` for a `datetime-local` field or a spreadsheet cell. */
export function formatTimeInput(time: EpochMs): string {
  return getVietnamDateTime(time).slice(0, 'yyyy-MM-dd HH:mm'.length);
}

export function formatDateTime(time: EpochMs | null): string {
  if (time === null) {
    return MISSING_VALUE;
  }
  const [date, timeOfDay] = formatTimeInput(time).split(' ');
  return `${formatDate(date)}\u00a0${timeOfDay}`;
}

export function formatDate(date: IsoDate): string {
  return date.split('-').reverse().join('/');
}
