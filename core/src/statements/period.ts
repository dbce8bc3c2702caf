import { getIsoMonth, getVietnamDate, getVietnamDayStart } from '../dates';
import { DAY_MS, type EpochMs, type IsoDate } from '../units';
import type { StatementPeriod } from './types';

export const PERIOD_PRESETS = [
  'today',
  'last30Days',
  'thisMonth',
  'lastMonth',
  'thisYear',
] as const;

export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** Returns the instants that bound `period`. `startsAt` is inclusive and `endsAt` exclusive. */
export function getPeriodBounds(period: StatementPeriod): { startsAt: EpochMs; endsAt: EpochMs } {
  return {
    startsAt: getVietnamDayStart(period.from),
    endsAt: getVietnamDayStart(period.to) + DAY_MS,
  };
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
      const to = getVietnamDate(getVietnamDayStart(getFirstDateOfMonth(today)) - DAY_MS);
      return { from: getFirstDateOfMonth(to), to };
    }
    case 'thisYear':
      return { from: `${today.slice(0, 4)}-01-01`, to: today };
  }
}

function getFirstDateOfMonth(date: IsoDate): IsoDate {
  return `${getIsoMonth(date)}-01`;
}
