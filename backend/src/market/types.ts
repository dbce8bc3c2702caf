import type { Contract, EpochMs, MarketSnapshot, SessionState } from '@phusa/core';
import type { BackendContext } from '../context';
import type { ExchangeClient, MarketEvent } from '../exchange/types';

/** Says whether a contract's session is open. Production hands in the contract's real hours. */
export type TradingCalendar = (contract: Contract, now: EpochMs) => SessionState;

export type MarketFeedOptions = {
  context: BackendContext;
  exchange: Pick<ExchangeClient, 'subscribe'>;
  calendar: TradingCalendar;
};

/**
 * The gateway's live view of the market, which it also publishes. `contracts`
 * and `quotes` are updated in place. It has no timer: the gateway drives it.
 */
export type MarketFeed = MarketSnapshot & {
  applyEvent: (event: MarketEvent) => void;
  /** While disconnected every quote is stale. */
  setConnected: (isConnected: boolean) => void;
  getSessionState: (symbol: string) => SessionState | undefined;
  /** Evaluates the calendar, then writes the board, changed details and closed candles. */
  publish: () => Promise<void>;
  stop: () => Promise<void>;
};
