import type { EpochMs, Ticks } from '../units';

/** `alerts/{userId}_{id}`. Deleted when it fires; the inbox keeps the record. */
export type PriceAlert = {
  id: string;
  userId: string;
  symbol: string;
  /** `Above` fires on a trade at or above `price`. */
  direction: 'Above' | 'Below';
  price: Ticks;
  createdAt: EpochMs;
};
