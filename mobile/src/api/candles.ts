import type { CandleChunk, Timeframe } from '@phusa/core';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { defineQueryStream, type StreamSpec } from './streams';

/**
 * Streams the newest `chunkCount` chunks, newest first. One listener covers all the loaded
 * history, so the result has no gap, however long the connection was lost.
 */
export function getCandleChunksStream(
  symbol: string,
  timeframe: Timeframe,
  chunkCount: number,
): StreamSpec<CandleChunk[]> {
  return defineQueryStream(`candles/${symbol}/${timeframe}/${chunkCount}`, db =>
    query(
      collection(db, 'candles'),
      where('symbol', '==', symbol),
      where('tf', '==', timeframe),
      orderBy('startsAt', 'desc'),
      limit(chunkCount),
    ),
  );
}
