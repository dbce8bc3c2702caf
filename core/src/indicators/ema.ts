import { assertPeriod } from './assertPeriod';
import type { TrackedIndicator } from './types';

/** Returns the exponential moving average, seeded at index `period - 1` with the simple average. */
export function ema(closes: ArrayLike<number>, period: number): Float64Array {
  return trackEma(closes, period).history;
}

/** Values before `startIndex` are ignored, so `values` may be another indicator's history. */
export function trackEma(
  values: ArrayLike<number>,
  period: number,
  startIndex: number = 0,
): TrackedIndicator<Float64Array, number> {
  assertPeriod('period', period);
  const count = values.length;
  const seedIndex = startIndex + period - 1;
  const history = new Float64Array(count).fill(NaN, 0, seedIndex);
  let seedSum = 0;
  for (let index = startIndex; index <= seedIndex && index < count; index++) {
    seedSum += values[index];
  }
  if (count <= seedIndex) {
    const partialSum = count === seedIndex ? seedSum : NaN;
    return { history, getLiveValue: value => (partialSum + value) / period };
  }

  const weight = 2 / (period + 1);
  let average = seedSum / period;
  history[seedIndex] = average;
  for (let index = seedIndex + 1; index < count; index++) {
    average += weight * (values[index] - average);
    history[index] = average;
  }
  const lastAverage = average;
  return { history, getLiveValue: value => lastAverage + weight * (value - lastAverage) };
}
