import {
  addTradeToCandles,
  type Candle,
  type EpochMs,
  type IsoDate,
  type LiveCandles,
  type MarketTrade,
  type Timeframe,
  TIMEFRAME_MS,
  TIMEFRAMES,
} from '@phusa/core';
import pLimit from 'p-limit';
import type { BackendContext } from '../context';
import { type CandleRecord, storeCandles } from './candleStore';

export type CandleRecorder = {
  /** Continues from the candles published before a restart. Call it before the symbol's first trade. */
  restoreLiveCandles: (symbol: string, liveCandles: LiveCandles) => void;
  recordTrade: (symbol: string, trade: MarketTrade, tradingDay: IsoDate) => void;
  /** Returns the same object until the next trade of `symbol`. */
  getLiveCandles: (symbol: string) => LiveCandles;
  /** Stores every candle whose period has ended. If it rejects, the next call stores them. */
  flush: () => Promise<void>;
};

const NO_CANDLES: LiveCandles = {};

export function createCandleRecorder({
  db,
  clock,
}: Pick<BackendContext, 'db' | 'clock'>): CandleRecorder {
  const liveCandlesBySymbol = new Map<string, LiveCandles>();
  const supersededRecords: CandleRecord[] = [];
  const storedCandles = new WeakSet<Candle>();
  const runExclusively = pLimit(1);

  function getLiveCandles(symbol: string): LiveCandles {
    return liveCandlesBySymbol.get(symbol) ?? NO_CANDLES;
  }

  function restoreLiveCandles(symbol: string, liveCandles: LiveCandles): void {
    liveCandlesBySymbol.set(symbol, liveCandles);
  }

  function recordTrade(symbol: string, trade: MarketTrade, tradingDay: IsoDate): void {
    const previousCandles = getLiveCandles(symbol);
    const liveCandles = addTradeToCandles(previousCandles, trade, tradingDay);
    liveCandlesBySymbol.set(symbol, liveCandles);
    for (const timeframe of TIMEFRAMES) {
      const candle = previousCandles[timeframe];
      if (candle && candle.t !== liveCandles[timeframe]?.t) {
        supersededRecords.push({ symbol, timeframe, candle });
      }
    }
  }

  /** No trade supersedes the last candle before a break, so it is found by the clock. */
  function listEndedLiveRecords(now: EpochMs): CandleRecord[] {
    return [...liveCandlesBySymbol].flatMap(([symbol, liveCandles]) =>
      TIMEFRAMES.flatMap(timeframe => {
        const candle = liveCandles[timeframe];
        return candle && hasPeriodEnded(liveCandles, timeframe, now)
          ? { symbol, timeframe, candle }
          : [];
      }),
    );
  }

  async function storeEndedCandles(): Promise<void> {
    const supersededCount = supersededRecords.length;
    const records = [...supersededRecords, ...listEndedLiveRecords(clock.now())].filter(
      record => !storedCandles.has(record.candle),
    );
    await storeCandles(db, records);
    records.forEach(record => storedCandles.add(record.candle));
    supersededRecords.splice(0, supersededCount);
  }

  return {
    restoreLiveCandles,
    recordTrade,
    getLiveCandles,
    flush: () => runExclusively(storeEndedCandles),
  };
}

/**
 * A trading day has no fixed length, so its candle is stored when the hour of its last
 * trade ends, and again if trading resumes on the same day.
 */
function hasPeriodEnded(liveCandles: LiveCandles, timeframe: Timeframe, now: EpochMs): boolean {
  const intradayTimeframe = timeframe === '1D' ? '1h' : timeframe;
  const candle = liveCandles[intradayTimeframe];
  return candle !== undefined && now >= candle.t + TIMEFRAME_MS[intradayTimeframe];
}
