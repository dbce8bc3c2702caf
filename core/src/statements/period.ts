import { DAY_MS, type EpochMs, HOUR_MS, type IsoDate } from '../units';
import type { StatementPeriod } from './types';

export const PERIOD_PRESETS = ['today', 'last30Days', 'thisMonth', 'lastMonth', 'thisYear'] as const;

export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** Vietnam has no daylight saving time. */
const VIETNAM_UTC_OFFSET_MS = 7 * HOUR_MS;

/** Formats `time` as `yyyy-MM-dd HH:mm:ss` in Vietnam time. */
export function getVietnamDateTime(time: EpochMs): string {
  return new Date(time + VIETNAM_UTC_OFFSET_MS).toISOString().slice(0, 19).replace('T', ' ');
}

export function getVietnamDate(time: EpochMs): IsoDate {
  return getVietnamDateTime(time).slice(0, 10);
}

/** Returns the `yyyy-MM` of `date`. */
export function getIsoMonth(date: IsoDate): string {
  return date.slice(0, 7);
}

/** Returns the instants that bound `period`. `startsAt` is inclusive and `endsAt` exclusive. */
export function getPeriodBounds(period: StatementPeriod): { startsAt: EpochMs; endsAt: EpochMs } {
  return { startsAt: getDayStart(period.from), endsAt: getDayStart(period.to) + DAY_MS };
}

export function getPresetPeriod(preset: PeriodPreset, now: EpochMs): StatementPeriod {
  const today = getVietnamDate(now);
  switch (preset) {
    case 'today':
      return { from: today, to: today };
    case 'last30Days':
      return { from: getVietnamDate(now - 29 * DAY_MS), to: today };
    case 'thisMonth':
      return { from: getFirstDateOfMonth(today), to: today };
    case 'lastMonth': {
      const to = getVietnamDate(getDayStart(getFirstDateOfMonth(today)) - DAY_MS);
      return { from: getFirstDateOfMonth(to), to };
    }
    case 'thisYear':
      return { from: `${today.slice(0, 4)}-01-01`, to: today };
  }
}

function getDayStart(date: IsoDate): EpochMs {
  return Date.parse(`${date}T00:00:00Z`) - VIETNAM_UTC_OFFSET_MS;
}

function getFirstDateOfMonth(date: IsoDate): IsoDate {
  return `${getIsoMonth(date)}-01`;
}
