import { createIsoDate } from '../dates';
import type { IsoDate } from '../units';
import { inferConvention, type ParsedCell, type Readings, selectReading } from './readings';

export type DateOrder = 'DayFirst' | 'MonthFirst';

const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})$/;
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_NAME_PATTERN = /^(\d\d?)[- ]([a-z]{3})[a-z]*[- ](\d{4})$/i;

/** Windows in Vietnamese writes SA and CH for AM and PM. */
const TIME_PATTERN = /[T\s]+([01]?\d|2[0-3]):([0-5]\d)(?::[0-5]\d(?:\.\d+)?)?\s*(AM|SA)?(PM|CH)?$/i;

/** Returns the order that cells such as `25/03/2027` prove. */
export function inferDateOrder(cells: string[]): DateOrder | null {
  return inferConvention(cells.map(getDateReadings));
}

/**
 * Parses a date with a four-digit year and ignores a time of day after it.
 * `01/02/2027` is ambiguous when `dateOrder` is null.
 */
export function parseDateCell(cell: string, dateOrder: DateOrder | null): ParsedCell<IsoDate> {
  return selectReading(getDateReadings(cell), dateOrder);
}

/** Returns the time that follows the date in `cell` as `HH:mm`, or null when there is none. */
export function parseTimeOfDay(cell: string): string | null {
  const match = TIME_PATTERN.exec(cell.trim());
  if (!match) {
    return null;
  }
  const [, hourText, minute, beforeNoon, afterNoon] = match;
  const hour =
    beforeNoon || afterNoon ? (Number(hourText) % 12) + (afterNoon ? 12 : 0) : Number(hourText);
  return `${String(hour).padStart(2, '0')}:${minute}`;
}

function getDateReadings(cell: string): Readings<DateOrder, IsoDate> {
  const text = cell
    .trim()
    .replace(TIME_PATTERN, '')
    .replace(
      MONTH_NAME_PATTERN,
      (_, day, month, year) => `${year}-${MONTH_NAMES.indexOf(month.toLowerCase()) + 1}-${day}`,
    );
  const yearLast = YEAR_LAST_PATTERN.exec(text);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    return {
      DayFirst: createIsoDate(year, second, first),
      MonthFirst: createIsoDate(year, first, second),
    };
  }
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  const date = yearFirst && createIsoDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  return { DayFirst: date, MonthFirst: date };
}
