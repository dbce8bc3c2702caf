import { tzOffset } from '@date-fns/tz';
import { type TradingSession, type Weekday, WEEKDAYS } from '../contracts';

const TIME = '((?:[01]?\\d|2[0-3]):[0-5]\\d)';
const SESSION_PATTERN = new RegExp(`^([a-z,-]+)${TIME}-${TIME}(\\+1)?$`, 'i');

export function isValidTimeZone(timeZone: string): boolean {
  return timeZone !== '' && !Number.isNaN(tzOffset(timeZone, new Date(0)));
}

/**
 * Parses weekly hours such as `Sun-Thu 19:00-07:45+1; Mon,Wed 08:30-13:20`, where the weekdays
 * are those on which a session opens. Returns null when `text` or `timeZone` is invalid.
 */
export function parseSessions(text: string, timeZone: string): TradingSession[] | null {
  const parts = text.replace(/\s/g, '').replace(/–/g, '-').split(';').filter(Boolean);
  const sessions = parts.flatMap(part => parseSession(part, timeZone) ?? []);
  const isValid = parts.length > 0 && sessions.length === parts.length && isValidTimeZone(timeZone);
  return isValid ? sessions : null;
}

/** The inverse of `parseSessions`. */
export function formatSessions(sessions: TradingSession[]): string {
  return sessions
    .map(
      ({ opensOn, open, close }) =>
        `${formatWeekdays(opensOn)} ${open}-${close}${close <= open ? '+1' : ''}`,
    )
    .join('; ');
}

/** Groups `weekdays` into runs of consecutive days, each given as `[first, last]` or `[only]`. */
export function listWeekdayRanges(weekdays: Weekday[]): Weekday[][] {
  const ranges: Weekday[][] = [];
  WEEKDAYS.forEach((weekday, index) => {
    if (!weekdays.includes(weekday)) {
      return;
    }
    if (weekdays.includes(WEEKDAYS[index - 1])) {
      ranges[ranges.length - 1][1] = weekday;
    } else {
      ranges.push([weekday]);
    }
  });
  return ranges;
}

function formatWeekdays(weekdays: Weekday[]): string {
  return listWeekdayRanges(weekdays)
    .map(range => range.join('-'))
    .join(',');
}

function parseSession(text: string, tz: string): TradingSession | null {
  const match = SESSION_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, weekdayText, openText, closeText, nextDayMark] = match;
  const ranges = weekdayText.split(',').map(parseWeekdayRange);
  const [open, close] = [openText.padStart(5, '0'), closeText.padStart(5, '0')];
  if (ranges.some(range => range.length === 0) || (nextDayMark && close > open)) {
    return null;
  }
  return { opensOn: WEEKDAYS.filter(weekday => ranges.flat().includes(weekday)), open, close, tz };
}

/** Returns an empty list for invalid `text`. A range may wrap, as in `Mon-Sun`. */
function parseWeekdayRange(text: string): Weekday[] {
  const indexes = text
    .split('-')
    .map(name => WEEKDAYS.findIndex(weekday => weekday.toLowerCase() === name.toLowerCase()));
  if (indexes.length > 2 || indexes.includes(-1)) {
    return [];
  }
  const [first, last = first] = indexes;
  return WEEKDAYS.filter((_, index) =>
    first <= last ? first <= index && index <= last : first <= index || index <= last,
  );
}
