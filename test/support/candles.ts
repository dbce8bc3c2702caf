import { getCandleChunks } from '@phusa/backend/candles/candleStore';
import { decodeChunk } from '@phusa/core';

export async function readStoredCandles({ db }, symbol, timeframe) {
  const { docs } = await getCandleChunks(db)
    .where('symbol', '==', symbol)
    .where('tf', '==', timeframe)
    .orderBy('startsAt', 'desc')
    .get();
  return docs.reverse().flatMap(snapshot => decodeChunk(snapshot.data()));
}
