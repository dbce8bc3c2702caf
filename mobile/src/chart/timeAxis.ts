import { type EpochMs, getUtcDate, type Locale, type Timeframe } from '@phusa/core';
import { isSameDay } from 'date-fns/isSameDay';
import { formatDate, formatDateTime, formatTime, formatWithPattern } from '../i18n/dates';
import { getCandle } from './bars';
import { projectValue } from './projection';
import type { Tile } from './tile';

export type TimeLabel = {
  index: number;
  time: EpochMs;
  /** Whether the label is the first of its day or, on the daily timeframe, of its year. */
  isMajor: boolean;
  /** Whether an edge of the plot would cut the text. */
  isAtEdge: boolean;
};

/** Labels are this many bars apart, times a power of two. */
const BASE_STEPS: Record<Timeframe, number> = { '1m': 5, '5m': 3, '15m': 4, '1h': 3, '1D': 5 };
const MIN_LABEL_GAP = 58;
const MAX_LABEL_WIDTH = 38;
const DAY_PATTERNS: Record<Locale, string> = { vi: 'dd/MM', en: 'd MMM' };

/** Labels evenly spaced bars. The choice depends only on the zoom, so a pan never moves a label to another bar. */
export function listTimeLabels(
  { bars, range, x, inputs }: Tile,
  timeframe: Timeframe,
): TimeLabel[] {
  const { fontScale, plotWidth } = inputs.layout;
  let step = BASE_STEPS[timeframe];
  while (step * x.scale < MIN_LABEL_GAP * fontScale) {
    step *= 2;
  }
  const indexes = [];
  for (
    let index = Math.ceil(range.firstIndex / step) * step;
    index <= range.lastIndex;
    index += step
  ) {
    indexes.push(index);
  }
  return indexes.map(index => {
    const time = getCandle(bars, index).t;
    const previousTime = getCandle(bars, Math.max(bars.firstIndex, index - step)).t;
    const isMajor =
      timeframe === '1D'
        ? new Date(time).getUTCFullYear() !== new Date(previousTime).getUTCFullYear()
        : !isSameDay(time, previousTime);
    const isAtEdge = [0, plotWidth].some(
      edge => Math.abs(projectValue(x, index) - edge) < (MAX_LABEL_WIDTH * fontScale) / 2,
    );
    return { index, time, isMajor, isAtEdge };
  });
}

export function formatTimeLabel(
  { time, isMajor }: Omit<TimeLabel, 'index'>,
  timeframe: Timeframe,
  locale: Locale,
): string {
  if (timeframe === '1D') {
    return formatWithPattern(getUtcDate(time), isMajor ? 'yyyy' : DAY_PATTERNS[locale], locale);
  }
  return isMajor ? formatWithPattern(time, DAY_PATTERNS[locale], locale) : formatTime(time);
}

/** A daily candle shows its trading day, whatever the device's time zone. */
export function formatCandleTime(time: EpochMs, timeframe: Timeframe, locale: Locale): string {
  return timeframe === '1D' ? formatDate(getUtcDate(time), locale) : formatDateTime(time, locale);
}
