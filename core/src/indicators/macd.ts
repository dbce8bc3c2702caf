import { assertPeriod } from './assertPeriod';
import { trackEma } from './ema';
import type { TrackedIndicator } from './types';

export type Macd<Value> = { line: Value; signal: Value; histogram: Value };

/** `line` is defined from index `slow - 1`, and the other two `signal - 1` bars later. */
export function macd(
  closes: ArrayLike<number>,
  fast: number,
  slow: number,
  signal: number,
): Macd<Float64Array> {
  return trackMacd(closes, fast, slow, signal).history;
}

export function trackMacd(
  closes: ArrayLike<number>,
  fast: number,
  slow: number,
  signal: number,
): TrackedIndicator<Macd<Float64Array>, Macd<number>> {
  assertPeriod('fast', fast);
  assertPeriod('slow', slow);
  assertPeriod('signal', signal);
  const fastAverage = trackEma(closes, fast);
  const slowAverage = trackEma(closes, slow);
  const line = subtractArrays(fastAverage.history, slowAverage.history);
  const signalAverage = trackEma(line, signal, Math.max(fast, slow) - 1);
  const histogram = subtractArrays(line, signalAverage.history);

  function getLiveValue(close: number): Macd<number> {
    const liveLine = fastAverage.getLiveValue(close) - slowAverage.getLiveValue(close);
    const liveSignal = signalAverage.getLiveValue(liveLine);
    return { line: liveLine, signal: liveSignal, histogram: liveLine - liveSignal };
  }
  return { history: { line, signal: signalAverage.history, histogram }, getLiveValue };
}

function subtractArrays(minuends: Float64Array, subtrahends: Float64Array): Float64Array {
  const count = minuends.length;
  const differences = new Float64Array(count);
  for (let index = 0; index < count; index++) {
    differences[index] = minuends[index] - subtrahends[index];
  }
  return differences;
}
