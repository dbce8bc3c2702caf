import type { LiveCandles } from '../candles';
import type { SessionWindow } from '../hours';
import type { EpochMs, Lots, Ticks } from '../units';

/** A missing price is null, never zero. */
export type Quote = {
  symbol: string;
  bid: Ticks | null;
  ask: Ticks | null;
  last: Ticks | null;
  previousSettlement: Ticks | null;
  changePct: number | null;
  isSessionOpen: boolean;
  /** False when the exchange feed for this contract is down, or the board is old. */
  isFeedFresh: boolean;
  /** A halt by the exchange. A halt by operations is `Contract.status`. */
  isHalted: boolean;
};

export type QuotesBySymbol = ReadonlyMap<string, Quote>;

/** `quotes/board`: every quote. Written each second, so it is also the heartbeat. */
export type Board = {
  counter: number;
  ts: EpochMs;
  /** One line per contract; see `encodeBoardRow`. */
  rows: string;
};

/** Per side of a book. */
export const DEPTH_LEVEL_COUNT = 5;

export type DepthLevel = { price: Ticks; qty: Lots };

/** `quotes/{symbol}`: listened to only while the contract is on screen. */
export type QuoteDetail = {
  symbol: string;
  /** Up to `DEPTH_LEVEL_COUNT` levels a side, best first. */
  bids: DepthLevel[];
  asks: DepthLevel[];
  high: Ticks | null;
  low: Ticks | null;
  liveCandles: LiveCandles;
  /** The current and coming sessions, resolved to instants by the gateway. */
  sessionWindows: SessionWindow[];
  sessionChangesAt: EpochMs | null;
  ts: EpochMs;
};
