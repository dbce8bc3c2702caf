import type { EpochMs } from '../units';
import { type Candle, type CandleChunk, type Timeframe, TIMEFRAME_MS } from './types';

export type CandleChunkKey = Omit<CandleChunk, 'rows'>;

export const CHUNK_PERIOD_COUNT = 240;

/** Returns the key of the chunk that holds the candle starting at `candleStart`. */
export function getChunkKey(symbol: string, tf: Timeframe, candleStart: EpochMs): CandleChunkKey {
  const chunkMs = TIMEFRAME_MS[tf] * CHUNK_PERIOD_COUNT;
  return { symbol, tf, startsAt: Math.floor(candleStart / chunkMs) * chunkMs };
}

export function getChunkId({ symbol, tf, startsAt }: CandleChunkKey): string {
  return `${symbol}_${tf}_${startsAt}`;
}

export function encodeChunk(key: CandleChunkKey, candles: Candle[]): CandleChunk {
  const rows = candles.map(({ t, o, h, l, c, v }) => {
    const periodIndex = (t - key.startsAt) / TIMEFRAME_MS[key.tf];
    return `${periodIndex},${o},${h},${l},${c},${v}`;
  });
  return { ...key, rows: rows.join('\n') };
}

export function decodeChunk({ tf, startsAt, rows }: CandleChunk): Candle[] {
  return (rows === '' ? [] : rows.split('\n')).map(row => {
    const [periodIndex, o, h, l, c, v] = row.split(',').map(Number);
    return { t: startsAt + periodIndex * TIMEFRAME_MS[tf], o, h, l, c, v };
  });
}
