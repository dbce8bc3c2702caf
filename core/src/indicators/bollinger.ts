import { assertPeriod } from './assertPeriod';
import type { TrackedIndicator } from './types';

export type BollingerBands<Value> = { upper: Value; middle: Value; lower: Value };

/** Sums of `close - origin` and of its square. A nearby origin avoids catastrophic cancellation. */
type WindowSums = { origin: number; sum: number; squareSum: number };

/** The rolling sums restart after this many bars, which bounds their rounding error. */
const BLOCK_LENGTH = 256;

/** Returns the simple average ± `deviations` population standard deviations, from index `period - 1`. */
export function bollinger(
  closes: ArrayLike<number>,
  period: number,
  deviations: number,
): BollingerBands<Float64Array> {
  return trackBollinger(closes, period, deviations).history;
}

export function trackBollinger(
  closes: ArrayLike<number>,
  period: number,
  deviations: number,
): TrackedIndicator<BollingerBands<Float64Array>, BollingerBands<number>> {
  assertPeriod('period', period);
  if (!Number.isFinite(deviations) || deviations < 0) {
    throw new RangeError(`deviations must be a non-negative number, got ${deviations}`);
  }
  const count = closes.length;
  const createBand = (): Float64Array => new Float64Array(count).fill(NaN, 0, period - 1);
  const history = { upper: createBand(), middle: createBand(), lower: createBand() };
  for (let startIndex = period - 1; startIndex < count; startIndex += BLOCK_LENGTH) {
    fillBlock(history, closes, startIndex, period, deviations);
  }

  const { origin, sum, squareSum } = sumClosesBefore(closes, count, period);
  function getLiveValue(close: number): BollingerBands<number> {
    const entering = close - origin;
    const mean = (sum + entering) / period;
    const width = deviations * getDeviation(mean, (squareSum + entering * entering) / period);
    const middle = origin + mean;
    return { upper: middle + width, middle, lower: middle - width };
  }
  return { history, getLiveValue };
}

function fillBlock(
  { upper, middle, lower }: BollingerBands<Float64Array>,
  closes: ArrayLike<number>,
  startIndex: number,
  period: number,
  deviations: number,
): void {
  const endIndex = Math.min(startIndex + BLOCK_LENGTH, closes.length);
  const sums = sumClosesBefore(closes, startIndex, period);
  const { origin } = sums;
  let { sum, squareSum } = sums;
  for (let index = startIndex; index < endIndex; index++) {
    const entering = closes[index] - origin;
    sum += entering;
    squareSum += entering * entering;
    const mean = sum / period;
    const width = deviations * getDeviation(mean, squareSum / period);
    const average = origin + mean;
    upper[index] = average + width;
    middle[index] = average;
    lower[index] = average - width;
    const leaving = closes[index - period + 1] - origin;
    sum -= leaving;
    squareSum -= leaving * leaving;
  }
}

/** Sums the `period - 1` closes before `endIndex`. The sums are NaN when there are fewer. */
function sumClosesBefore(closes: ArrayLike<number>, endIndex: number, period: number): WindowSums {
  if (endIndex < period - 1) {
    return { origin: 0, sum: NaN, squareSum: NaN };
  }
  const origin = endIndex > 0 ? closes[endIndex - 1] : 0;
  let sum = 0;
  let squareSum = 0;
  for (let index = endIndex - period + 1; index < endIndex; index++) {
    const offset = closes[index] - origin;
    sum += offset;
    squareSum += offset * offset;
  }
  return { origin, sum, squareSum };
}

/** Rounding can make the variance of a flat window slightly negative. */
function getDeviation(mean: number, meanSquare: number): number {
  const variance = meanSquare - mean * mean;
  return variance > 0 ? Math.sqrt(variance) : 0;
}
