import { type Candle, type EpochMs, type Timeframe, TIMEFRAME_MS } from '@phusa/core';
import { startOfDay } from 'date-fns/startOfDay';
import type { CandleSeries } from './candleSeries';
import type { IndexRange } from './viewport';

/** Candles at consecutive indexes, so closed hours take no space. The live candle is at `lastIndex`. */
export type Bars = CandleSeries & IndexRange;

/** Fixes the index of one candle, so that loading older candles renumbers none. */
export type IndexAnchor = { time: EpochMs; index: number };

/** Counts from local midnight, so that round indexes, which get the axis labels, fall on round times. */
export function createIndexAnchor(time: EpochMs, timeframe: Timeframe): IndexAnchor {
  const elapsedMs = time - startOfDay(time).getTime();
  return { time, index: Math.floor(elapsedMs / TIMEFRAME_MS[timeframe]) };
}

export function getIndexRange(closedCandles: Candle[], anchor: IndexAnchor): IndexRange {
  let olderCount = closedCandles.length;
  while (olderCount > 0 && closedCandles[olderCount - 1].t >= anchor.time) {
    olderCount -= 1;
  }
  const firstIndex = anchor.index - olderCount;
  return { firstIndex, lastIndex: firstIndex + closedCandles.length };
}

export function getCandle(bars: Bars, index: number): Candle {
  return index === bars.lastIndex ? bars.liveCandle : bars.closedCandles[index - bars.firstIndex];
}
