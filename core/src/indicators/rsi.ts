import { assertPeriod } from './assertPeriod';
import type { TrackedIndicator } from './types';

/** Returns Wilder's relative strength index, defined from index `period`. A flat series gives 50. */
export function rsi(closes: ArrayLike<number>, period: number): Float64Array {
  return trackRsi(closes, period).history;
}

export function trackRsi(
  closes: ArrayLike<number>,
  period: number,
): TrackedIndicator<Float64Array, number> {
  assertPeriod('period', period);
  const count = closes.length;
  const history = new Float64Array(count);
  const decay = (period - 1) / period;
  // Wilder's averages times `period`: plain sums of the first `period` changes, decaying after that.
  let netChange = 0;
  let absoluteChange = 0;
  for (let index = 1; index < count; index++) {
    const change = closes[index] - closes[index - 1];
    const factor = index > period ? decay : 1;
    netChange = netChange * factor + change;
    absoluteChange = absoluteChange * factor + (change < 0 ? -change : change);
    history[index] = getStrengthIndex(netChange, absoluteChange);
  }
  history.fill(NaN, 0, period);

  const nextFactor = count > period ? decay : 1;
  const carriedNetChange = netChange * nextFactor;
  const carriedAbsoluteChange = absoluteChange * nextFactor;
  const lastClose = count < period ? NaN : closes[count - 1];
  function getLiveValue(close: number): number {
    const change = close - lastClose;
    return getStrengthIndex(carriedNetChange + change, carriedAbsoluteChange + Math.abs(change));
  }
  return { history, getLiveValue };
}

/** Equals `100 × gains ÷ (gains + losses)`. */
function getStrengthIndex(netChange: number, absoluteChange: number): number {
  return absoluteChange === 0 ? 50 : 50 + 50 * (netChange / absoluteChange);
}
