import type { EpochMs, Lots, Vnd } from '../units';

/** `positions/{userId}_{symbol}`. Deleted when flat. */
export type Position = {
  userId: string;
  symbol: string;
  /** Positive when long, negative when short. */
  netQty: Lots;
  /** In ticks, never rounded to a whole tick. */
  avgPrice: number;
  /** As of `updatedAt`. The live figure comes from `getUnrealisedPnl`. */
  unrealisedPnlVnd: Vnd;
  updatedAt: EpochMs;
};
