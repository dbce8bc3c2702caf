import type { EpochMs, Lots, Ticks } from '../units';

export const TIMEFRAMES = ['1m', '5m', '15m', '1h', '1D'] as const;

export type Timeframe = (typeof TIMEFRAMES)[number];

export type Candle = { t: EpochMs; o: Ticks; h: Ticks; l: Ticks; c: Ticks; v: Lots };

export type LiveCandles = Partial<Record<Timeframe, Candle>>;
