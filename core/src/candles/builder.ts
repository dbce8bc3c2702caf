import type { EpochMs, IsoDate } from '../units';
import {
  type Candle,
  type LiveCandles,
  type MarketTrade,
  type Timeframe,
  TIMEFRAME_MS,
  TIMEFRAMES,
} from './types';

export function getCandleStart(timeframe: Timeframe, time: EpochMs, tradingDay: IsoDate): EpochMs {
  const periodMs = TIMEFRAME_MS[timeframe];
  return timeframe === '1D' ? Date.parse(tradingDay) : Math.floor(time / periodMs) * periodMs;
}

/**
 * Returns `addition` if it starts a later period than `candle`, otherwise `candle` extended by it.
 * A late addition thus counts in the newest candle, and candles never change order.
 */
export function advanceCandle(candle: Candle | undefined, addition: Candle): Candle {
  if (!candle || addition.t > candle.t) {
    return addition;
  }
  return {
    t: candle.t,
    o: candle.o,
    h: Math.max(candle.h, addition.h),
    l: Math.min(candle.l, addition.l),
    c: addition.c,
    v: candle.v + addition.v,
  };
}

/** Returns the newest candle of every timeframe after the trade. */
export function addTradeToCandles(
  liveCandles: LiveCandles,
  { price, qty, time }: MarketTrade,
  tradingDay: IsoDate,
): LiveCandles {
  const nextCandles: LiveCandles = {};
  for (const timeframe of TIMEFRAMES) {
    const t = getCandleStart(timeframe, time, tradingDay);
    const addition = { t, o: price, h: price, l: price, c: price, v: qty };
    nextCandles[timeframe] = advanceCandle(liveCandles[timeframe], addition);
  }
  return nextCandles;
}

/** Volume only grows, so of two versions of a candle the one with less volume is the older. */
export function isCandleOutdated(candle: Candle, other: Candle): boolean {
  return candle.t < other.t || (candle.t === other.t && candle.v < other.v);
}

/** Returns one candle per period, oldest first, keeping the latest version of each. */
export function mergeCandles(candles: Candle[], updates: Candle[]): Candle[] {
  const candlesByStart = new Map(candles.map(candle => [candle.t, candle]));
  for (const update of updates) {
    const existing = candlesByStart.get(update.t);
    if (!existing || !isCandleOutdated(update, existing)) {
      candlesByStart.set(update.t, update);
    }
  }
  return [...candlesByStart.values()].sort((first, second) => first.t - second.t);
}
