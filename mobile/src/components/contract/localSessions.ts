import {
  type EpochMs,
  type SessionWindow,
  type TradingSession,
  type Weekday,
  WEEKDAYS,
} from '@phusa/core';
import { formatTime } from '../../i18n/dates';

export type WeeklySession = Omit<TradingSession, 'tz'>;

export function getLocalWeekday(time: EpochMs): Weekday {
  return WEEKDAYS[new Date(time).getDay()];
}

/** Groups `windows` that open and close at the same times of day in the device's time zone. */
export function listLocalSessions(windows: SessionWindow[]): WeeklySession[] {
  const sessionsByTimes = new Map<string, WeeklySession>();
  for (const { opensAt, closesAt } of windows) {
    const [open, close] = [formatTime(opensAt), formatTime(closesAt)];
    const session = sessionsByTimes.get(open + close) ?? { opensOn: [], open, close };
    session.opensOn.push(getLocalWeekday(opensAt));
    sessionsByTimes.set(open + close, session);
  }
  return [...sessionsByTimes.values()].sort((first, second) => (first.open < second.open ? -1 : 1));
}
