import { assertPeriod } from './assertPeriod';
import type { TrackedIndicator } from './types';

/** Returns the simple moving average, defined from index `period - 1`. */
export function sma(closes: ArrayLike<number>, period: number): Float64Array {
  return trackSma(closes, period).history;
}

export function trackSma(
  closes: ArrayLike<number>,
  period: number,
): TrackedIndicator<Float64Array, number> {
  assertPeriod('period', period);
  const count = closes.length;
  const history = new Float64Array(count).fill(NaN, 0, period - 1);
  // Between iterations, the sum of the last `period - 1` closes.
  let sum = 0;
  for (let index = 0; index < Math.min(period - 1, count); index++) {
    sum += closes[index];
  }
  for (let index = period - 1; index < count; index++) {
    sum += closes[index];
    history[index] = sum / period;
    sum -= closes[index - period + 1];
  }
  const partialSum = count < period - 1 ? NaN : sum;
  return { history, getLiveValue: close => (partialSum + close) / period };
}
