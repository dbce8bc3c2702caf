import type { Vnd } from '../units';

/**
 * An average price is a fraction held in a double, so an exact half đồng can
 * arrive as 0.49999. This exceeds that error and is far below one đồng.
 */
const HALF_TOLERANCE_VND = 1e-4;

/** Rounds to the nearest đồng, halves away from zero. */
export function roundVnd(amount: number): Vnd {
  // Adding zero turns -0 into 0.
  return Math.sign(amount) * Math.floor(Math.abs(amount) + 0.5 + HALF_TOLERANCE_VND) + 0;
}
