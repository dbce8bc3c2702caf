import { DAY_MS, type EpochMs, HOUR_MS, type Lots, MINUTE_MS, type Ticks } from '../units';

export const TIMEFRAMES = ['1m', '5m', '15m', '1h', '1D'] as const;

export type Timeframe = (typeof TIMEFRAMES)[number];

export const TIMEFRAME_MS: Record<Timeframe, number> = {
  '1m': MINUTE_MS,
  '5m': 5 * MINUTE_MS,
  '15m': 15 * MINUTE_MS,
  '1h': HOUR_MS,
  '1D': DAY_MS,
};

/** `t` is the start of the period. For `1D` it is midnight UTC of the exchange's trading day. */
export type Candle = { t: EpochMs; o: Ticks; h: Ticks; l: Ticks; c: Ticks; v: Lots };

/** The newest candle of each timeframe. It stays until a trade opens the next one. */
export type LiveCandles = Partial<Record<Timeframe, Candle>>;

export type MarketTrade = { price: Ticks; qty: Lots; time: EpochMs };

/** `candles/{symbol}_{tf}_{startsAt}`: the candles of `CHUNK_PERIOD_COUNT` consecutive periods. */
export type CandleChunk = {
  symbol: string;
  tf: Timeframe;
  startsAt: EpochMs;
  /** One line per candle, oldest first: `period index,o,h,l,c,v`. A period with no trade has none. */
  rows: string;
};
