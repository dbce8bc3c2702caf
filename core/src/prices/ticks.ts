import type { Ticks } from '../units';

const MAX_PRICE_DECIMALS = 10;

/** Returns the number of decimals needed to print any multiple of `tickSize`. */
export function getPriceDecimals(tickSize: number): number {
  let decimals = 0;
  while (decimals < MAX_PRICE_DECIMALS && Number(tickSize.toFixed(decimals)) !== tickSize) {
    decimals += 1;
  }
  return decimals;
}

/** Converts whole `ticks` to the nearest double of the exact decimal price. */
export function convertTicksToPrice(ticks: Ticks, tickSize: number): number {
  return Number((ticks * tickSize).toFixed(getPriceDecimals(tickSize)));
}

/** Returns null when `price` is not a multiple of `tickSize`, allowing for floating-point error. */
export function convertPriceToTicks(price: number, tickSize: number): Ticks | null {
  const exactTicks = price / tickSize;
  // Adding zero turns -0 into 0.
  const ticks = Math.round(exactTicks) + 0;
  return Number.isSafeInteger(ticks) && Math.abs(exactTicks - ticks) < 1e-6 ? ticks : null;
}
