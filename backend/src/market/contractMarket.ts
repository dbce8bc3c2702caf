import {
  DEPTH_LEVEL_COUNT,
  type DepthLevel,
  getChangePct,
  type IsoDate,
  type Quote,
  type QuoteDetail,
  type SessionState,
  type SessionWindow,
  type Ticks,
} from '@phusa/core';
import type { MarketEvent } from '../exchange/types';

/** What the feed knows about one contract. */
export type ContractMarket = {
  symbol: string;
  bids: DepthLevel[];
  asks: DepthLevel[];
  last: Ticks | null;
  previousSettlement: Ticks | null;
  high: Ticks | null;
  low: Ticks | null;
  /** The trading day of `high` and `low`. The first trade of another day restarts them. */
  rangeDay: IsoDate | null;
  isHalted: boolean;
  /** True from a book until the feed or the connection is lost. */
  isStreaming: boolean;
  session: SessionState;
  sessionWindows: SessionWindow[];
};

/** What was last published about a contract, if anything. */
export type SavedMarket = { quote?: Quote; detail?: QuoteDetail };

/** Starts from the saved prices, which count as stale until the exchange sends a book. */
export function createContractMarket(
  { symbol, session, rangeDay }: Pick<ContractMarket, 'symbol' | 'session' | 'rangeDay'>,
  { quote, detail }: SavedMarket,
): ContractMarket {
  return {
    symbol,
    bids: detail?.bids ?? [],
    asks: detail?.asks ?? [],
    last: quote?.last ?? null,
    previousSettlement: quote?.previousSettlement ?? null,
    high: detail?.high ?? null,
    low: detail?.low ?? null,
    rangeDay,
    isHalted: false,
    isStreaming: false,
    session,
    sessionWindows: [],
  };
}

/** Updates `market` in place. `session` is the state of the session at the time of `event`. */
export function applyMarketEvent(
  market: ContractMarket,
  event: MarketEvent,
  session: SessionState,
): void {
  switch (event.kind) {
    case 'Book':
      market.bids = event.bids.slice(0, DEPTH_LEVEL_COUNT);
      market.asks = event.asks.slice(0, DEPTH_LEVEL_COUNT);
      market.isStreaming = true;
      break;
    case 'Trade':
      if (market.rangeDay !== session.tradingDay) {
        market.rangeDay = session.tradingDay;
        market.high = null;
        market.low = null;
      }
      market.last = event.price;
      market.high = Math.max(market.high ?? event.price, event.price);
      market.low = Math.min(market.low ?? event.price, event.price);
      break;
    case 'Statistics':
      market.last = event.last ?? market.last;
      market.previousSettlement = event.previousSettlement ?? market.previousSettlement;
      market.high = event.high;
      market.low = event.low;
      // Out of session the range is that of the last session, not of `session.tradingDay`.
      market.rangeDay = session.isOpen ? session.tradingDay : market.rangeDay;
      break;
    case 'TradingStatus':
      market.isHalted = event.isHalted;
      break;
    case 'FeedLost':
      market.isStreaming = false;
      break;
  }
}

export function createQuote(market: ContractMarket, isConnected: boolean): Quote {
  return {
    symbol: market.symbol,
    bid: market.bids[0]?.price ?? null,
    ask: market.asks[0]?.price ?? null,
    last: market.last,
    previousSettlement: market.previousSettlement,
    changePct: getChangePct(market.last, market.previousSettlement),
    isSessionOpen: market.session.isOpen,
    isFeedFresh: isConnected && market.isStreaming,
    isHalted: market.isHalted,
  };
}
