import { type Candle, isCandleOutdated, mergeCandles } from '@phusa/core';

/** The newest candle counts as live even after its period ends. A tick keeps the identity of `closedCandles`. */
export type CandleSeries = { closedCandles: Candle[]; liveCandle: Candle };

/** Returns `series` itself when `candle` is late or repeats the live candle. */
export function applyLiveCandle(series: CandleSeries | null, candle: Candle): CandleSeries {
  if (!series) {
    return { closedCandles: [], liveCandle: candle };
  }
  const { closedCandles, liveCandle } = series;
  if (!isCandleOutdated(liveCandle, candle)) {
    return series;
  }
  return {
    closedCandles: candle.t === liveCandle.t ? closedCandles : [...closedCandles, liveCandle],
    liveCandle: candle,
  };
}

/** Replaces the history with `storedCandles`, keeping the streamed candles that are not stored yet. */
export function applyStoredCandles(
  series: CandleSeries | null,
  storedCandles: Candle[],
): CandleSeries | null {
  if (storedCandles.length === 0) {
    return series;
  }
  const lastStored = storedCandles[storedCandles.length - 1];
  const knownCandles = series ? [...series.closedCandles, series.liveCandle] : [];
  const recentCandles = knownCandles.filter(candle => candle.t >= lastStored.t);
  const candles = storedCandles.slice(0, -1).concat(mergeCandles([lastStored], recentCandles));
  return { closedCandles: candles.slice(0, -1), liveCandle: candles[candles.length - 1] };
}
