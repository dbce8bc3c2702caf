import {
  type Contract,
  DAY_MS,
  type EpochMs,
  listSessionWindows,
  type Quote,
  type QuoteDetail,
} from '@phusa/core';
import type { CandleRecorder } from '../candles/candleRecorder';
import {
  applyMarketEvent,
  type ContractMarket,
  createContractMarket,
  createQuote,
  type SavedMarket,
} from './contractMarket';
import type { MarketFeed, MarketFeedOptions } from './types';

export type MarketState = Omit<MarketFeed, 'publish' | 'stop'> & {
  updateContracts: (changedContracts: Contract[]) => void;
  /** Evaluates the calendar, and subscribes to exactly the contracts that are still quoted. */
  refreshMarkets: () => void;
  listDetails: () => QuoteDetail[];
};

/** A contract leaves the board this long after its expiry, so the board does not grow for ever. */
const QUOTED_AFTER_EXPIRY_MS = 7 * DAY_MS;

/** Holds the feed's view of every contract in memory. It reads and writes no document. */
export function createMarketState(
  { context: { clock }, exchange, calendar }: MarketFeedOptions,
  candles: CandleRecorder,
  getSavedMarket: (symbol: string) => SavedMarket,
): MarketState {
  const contracts = new Map<string, Contract>();
  const quotes = new Map<string, Quote>();
  const markets = new Map<string, ContractMarket>();
  let isConnected = false;

  function updateQuote(market: ContractMarket): void {
    quotes.set(market.symbol, createQuote(market, isConnected));
  }

  function addMarket(contract: Contract, now: EpochMs): ContractMarket {
    const { symbol } = contract;
    const saved = getSavedMarket(symbol);
    const liveCandles = saved.detail?.liveCandles ?? {};
    const lastTradeTime = liveCandles['1m']?.t;
    const rangeDay = lastTradeTime ? calendar(contract, lastTradeTime).tradingDay : null;
    const session = calendar(contract, now);
    const market = createContractMarket({ symbol, session, rangeDay }, saved);
    candles.restoreLiveCandles(symbol, liveCandles);
    markets.set(symbol, market);
    return market;
  }

  function refreshMarket(contract: Contract, now: EpochMs): void {
    const market = markets.get(contract.symbol) ?? addMarket(contract, now);
    market.session = calendar(contract, now);
    if (market.sessionWindows.length === 0 || market.sessionWindows[0].closesAt <= now) {
      market.sessionWindows = listSessionWindows(contract, now);
    }
    updateQuote(market);
  }

  function refreshMarkets(): void {
    const now = clock.now();
    const quotedContracts: Contract[] = [];
    let hasListingChanged = false;
    for (const [symbol, contract] of contracts) {
      const isQuoted = now < Date.parse(contract.expiry) + QUOTED_AFTER_EXPIRY_MS;
      hasListingChanged ||= isQuoted !== markets.has(symbol);
      if (isQuoted) {
        quotedContracts.push(contract);
        refreshMarket(contract, now);
      } else {
        markets.delete(symbol);
        quotes.delete(symbol);
      }
    }
    if (hasListingChanged) {
      exchange.subscribe(quotedContracts);
    }
  }

  return {
    contracts,
    quotes,
    refreshMarkets,

    updateContracts(changedContracts) {
      for (const contract of changedContracts) {
        contracts.set(contract.symbol, contract);
        const market = markets.get(contract.symbol);
        if (market) {
          market.sessionWindows = [];
        }
      }
      refreshMarkets();
    },

    applyEvent(event) {
      const contract = contracts.get(event.symbol);
      const market = markets.get(event.symbol);
      if (!contract || !market) {
        return;
      }
      // The first trade of a session arrives before the next publish, and must reach the triggers.
      market.session = calendar(contract, clock.now());
      const session = event.kind === 'Trade' ? calendar(contract, event.time) : market.session;
      applyMarketEvent(market, event, session);
      if (event.kind === 'Trade') {
        candles.recordTrade(event.symbol, event, session.tradingDay);
      }
      updateQuote(market);
    },

    setConnected(isNowConnected) {
      const isConnectionLost = isConnected && !isNowConnected;
      isConnected = isNowConnected;
      for (const market of markets.values()) {
        market.isStreaming &&= !isConnectionLost;
        updateQuote(market);
      }
    },

    getSessionState: symbol => markets.get(symbol)?.session,

    listDetails: () =>
      Array.from(
        markets.values(),
        ({ symbol, bids, asks, high, low, session, sessionWindows }) => ({
          symbol,
          bids,
          asks,
          high,
          low,
          liveCandles: candles.getLiveCandles(symbol),
          sessionWindows,
          sessionChangesAt: session.changesAt,
          ts: clock.now(),
        }),
      ),
  };
}
