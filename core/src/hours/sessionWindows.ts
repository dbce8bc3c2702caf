import { TZDateMini } from '@date-fns/tz';
import { type TradingSession, WEEKDAYS } from '../contracts';
import { getUtcDate } from '../dates';
import { DAY_MS, type EpochMs, type IsoDate } from '../units';
import type { SessionWindow, TradingHours } from './types';

type DatedWindow = SessionWindow & { tradingDay: IsoDate };

/** A session that opens at or after this exchange time belongs to the next business day. */
const EVENING_SESSION_START = '16:00';

/** Covers an overnight session in a time zone whose date is behind UTC. */
const LOOKBACK_DAYS = 2;

/** Longer than any run of exchange holidays. */
const LOOKAHEAD_DAYS = 45;

/** Lists one week of sessions, starting with the current one or, while closed, the next. */
export function listSessionWindows(hours: TradingHours, now: EpochMs): SessionWindow[] {
  const windows: SessionWindow[] = [];
  for (const { opensAt, closesAt } of generateWindows(hours, now)) {
    if (windows.length > 0 && opensAt >= windows[0].opensAt + 7 * DAY_MS) {
      break;
    }
    windows.push({ opensAt, closesAt });
  }
  return windows;
}

/** Yields the sessions that close after `now`, in order, leaving out those of holidays. */
export function* generateWindows(hours: TradingHours, now: EpochMs): Generator<DatedWindow, void> {
  for (let dayOffset = -LOOKBACK_DAYS; dayOffset <= LOOKAHEAD_DAYS; dayOffset += 1) {
    const openDate = new Date(now + dayOffset * DAY_MS);
    yield* hours.sessions
      .filter(session => session.opensOn.includes(WEEKDAYS[openDate.getUTCDay()]))
      .map(session => resolveWindow(session, openDate))
      .filter(window => window.closesAt > now && !hours.holidays.includes(window.tradingDay))
      .sort((first, second) => first.opensAt - second.opensAt);
  }
}

/** Here and below, the UTC fields of a `Date` hold a calendar date at the exchange. */
function resolveWindow({ open, close, tz }: TradingSession, openDate: Date): DatedWindow {
  const closeDate = close <= open ? getNextDay(openDate) : openDate;
  const tradingDate = open >= EVENING_SESSION_START ? getNextBusinessDay(openDate) : openDate;
  return {
    opensAt: resolveInstant(openDate, open, tz),
    closesAt: resolveInstant(closeDate, close, tz),
    tradingDay: getUtcDate(tradingDate.getTime()),
  };
}

function resolveInstant(date: Date, time: string, timeZone: string): EpochMs {
  const [hours, minutes] = time.split(':').map(Number);
  const [year, month, day] = [date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()];
  return new TZDateMini(year, month, day, hours, minutes, timeZone).getTime();
}

function getNextDay(date: Date): Date {
  return new Date(date.getTime() + DAY_MS);
}

function getNextBusinessDay(date: Date): Date {
  const nextDay = getNextDay(date);
  const weekday = WEEKDAYS[nextDay.getUTCDay()];
  return weekday === 'Sat' || weekday === 'Sun' ? getNextBusinessDay(nextDay) : nextDay;
}
