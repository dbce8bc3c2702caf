import { type Candle, type CandleChunk, decodeChunk, type Timeframe } from '@phusa/core';
import { useCallback, useState } from 'react';
import { getCandleChunksStream } from '../../api/candles';
import { applyLiveCandle, applyStoredCandles, type CandleSeries } from '../../chart/candleSeries';
import { useQuoteDetail } from '../../store/market';
import { useStream } from '../../store/useStream';

export type CandleSource = {
  /** Undefined while loading, and null when the contract has never traded. */
  series: CandleSeries | null | undefined;
  /** Null while a load is under way, and once the whole history is loaded. */
  loadOlder: (() => void) | null;
  isError: boolean;
  refetch: () => void;
};

/** The series, and the last values of the two streams that went into it. */
type MergedStreams = { series: CandleSeries | null; chunks?: CandleChunk[]; liveCandle?: Candle };

const INITIAL_CHUNK_COUNT = 4;
const decodedChunks = new WeakMap<CandleChunk, Candle[]>();

/** Joins the stored history and the live candle. Remount the caller to change `symbol` or `timeframe`. */
export function useCandleSeries(symbol: string, timeframe: Timeframe): CandleSource {
  const [chunkCount, setChunkCount] = useState(INITIAL_CHUNK_COUNT);
  const history = useStream(getCandleChunksStream(symbol, timeframe, chunkCount));
  const detail = useQuoteDetail(symbol);
  const [previous, setPrevious] = useState<MergedStreams>({ series: null });
  const merged = mergeStreams(previous, history.data, detail.data?.liveCandles[timeframe]);
  if (merged !== previous) {
    setPrevious(merged);
  }

  // Each wider query reads the loaded chunks again. Doubling bounds that to twice the reads.
  const loadOlder = useCallback(() => setChunkCount(chunkCount * 2), [chunkCount]);
  const isLoaded = merged.chunks && (merged.series || detail.data !== undefined);
  return {
    series: isLoaded ? merged.series : undefined,
    loadOlder: history.data?.length === chunkCount ? loadOlder : null,
    isError: history.isError || detail.isError,
    refetch: () => [history, detail].forEach(stream => stream.refetch()),
  };
}

/** A stream without a value, as while it reopens, leaves the series as it is. */
function mergeStreams(
  previous: MergedStreams,
  chunks: CandleChunk[] | undefined,
  liveCandle: Candle | undefined,
): MergedStreams {
  let merged = previous;
  if (chunks && chunks !== merged.chunks) {
    const storedCandles = [...chunks].reverse().flatMap(getDecodedChunk);
    merged = { ...merged, chunks, series: applyStoredCandles(merged.series, storedCandles) };
  }
  if (liveCandle && liveCandle !== merged.liveCandle) {
    merged = { ...merged, liveCandle, series: applyLiveCandle(merged.series, liveCandle) };
  }
  return merged;
}

function getDecodedChunk(chunk: CandleChunk): Candle[] {
  const candles = decodedChunks.get(chunk) ?? decodeChunk(chunk);
  decodedChunks.set(chunk, candles);
  return candles;
}
