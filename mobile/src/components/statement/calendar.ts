import type { IsoDate } from '@phusa/core';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

const DAYS_PER_WEEK = 7;

/** Enough for any month. A fixed count keeps the month buttons still while paging. */
const WEEK_COUNT = 6;

/** Adds `monthCount` months to `month`, which is formatted as `yyyy-MM`. */
export function shiftMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

/** Lists six weeks, Monday first, starting with the one that holds the first day of `month`. */
export function listCalendarWeeks(month: string): IsoDate[][] {
  const firstMonday = startOfISOWeek(parseISO(month));
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      format(addDays(firstMonday, weekIndex * DAYS_PER_WEEK + dayIndex), 'yyyy-MM-dd'),
    ),
  );
}
