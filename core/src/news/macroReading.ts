import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import type { IsoDate } from '../units';
import type { MacroPoint, MacroSeries } from './types';

type Series = Pick<MacroSeries, 'points' | 'frequency' | 'transform'>;

/** `change` is against the previous reading. Either figure is null when a point that it needs is missing. */
export type MacroReading = { date: IsoDate; value: number | null; change: number | null };

/** A daily series has no point on weekends and holidays. */
const MAX_DAILY_GAP_DAYS = 7;

export function getLatestMacroReading(series: Series): MacroReading | null {
  const lastIndex = series.points.length - 1;
  if (lastIndex < 0) {
    return null;
  }
  const value = getShownValue(series, lastIndex);
  const previousValue = lastIndex > 0 ? getShownValue(series, lastIndex - 1) : null;
  const change = value === null || previousValue === null ? null : value - previousValue;
  return { date: series.points[lastIndex].date, value, change };
}

function getShownValue(series: Series, index: number): number | null {
  const { date, value } = series.points[index];
  switch (series.transform) {
    case 'Level':
      return value;
    case 'Change': {
      const base =
        series.frequency === 'Daily' ? series.points[index - 1] : findEarlierPoint(series, date, 1);
      return base ? value - base.value : null;
    }
    case 'YearOnYear': {
      const base = findEarlierPoint(series, date, 12);
      return base?.value ? ((value - base.value) / Math.abs(base.value)) * 100 : null;
    }
  }
}

function findEarlierPoint(
  { points, frequency }: Series,
  date: IsoDate,
  monthCount: number,
): MacroPoint | undefined {
  const targetDate = subMonths(parseISO(date), monthCount);
  function matchesTarget(point: MacroPoint): boolean {
    const pointDate = parseISO(point.date);
    const gapDays = differenceInCalendarDays(targetDate, pointDate);
    return frequency === 'Monthly'
      ? isSameMonth(pointDate, targetDate)
      : gapDays >= 0 && gapDays <= MAX_DAILY_GAP_DAYS;
  }
  return points.filter(matchesTarget).at(-1);
}
