import type { MarketEvent } from '@phusa/backend/exchange/types';
import type { SimulatedMarket } from './types';

export type MarketData = {
  /** An unknown symbol gets an open market with no prices. */
  getMarket: (symbol: string) => SimulatedMarket;
  listMarkets: () => SimulatedMarket[];
  /** Publishes nothing while the feed of the event's symbol is cut. */
  publishEvent: (event: MarketEvent) => void;
  publishBook: (market: SimulatedMarket) => void;
  publishStatistics: (market: SimulatedMarket) => void;
  /** Publishes what a new subscriber needs. */
  publishSnapshot: (market: SimulatedMarket) => void;
};

export function createMarketData(
  savedMarkets: SimulatedMarket[],
  onEvent: (event: MarketEvent) => void,
): MarketData {
  const markets = new Map(savedMarkets.map(market => [market.symbol, market]));

  function getMarket(symbol: string): SimulatedMarket {
    const market = markets.get(symbol) ?? createEmptyMarket(symbol);
    markets.set(symbol, market);
    return market;
  }

  function publishEvent(event: MarketEvent): void {
    if (!getMarket(event.symbol).isFeedCut) {
      onEvent(event);
    }
  }

  function publishBook({ symbol, bids, asks }: SimulatedMarket): void {
    publishEvent({ kind: 'Book', symbol, ...structuredClone({ bids, asks }) });
  }

  function publishStatistics(market: SimulatedMarket): void {
    const { symbol, last, high, low, previousSettlement } = market;
    publishEvent({ kind: 'Statistics', symbol, last, high, low, previousSettlement });
  }

  return {
    getMarket,
    listMarkets: () => [...markets.values()],
    publishEvent,
    publishBook,
    publishStatistics,
    publishSnapshot(market) {
      publishEvent({ kind: 'TradingStatus', symbol: market.symbol, isHalted: market.isHalted });
      if (market.last !== null || market.bids.length > 0 || market.asks.length > 0) {
        publishStatistics(market);
        publishBook(market);
      }
    },
  };
}

function createEmptyMarket(symbol: string): SimulatedMarket {
  return {
    symbol,
    bids: [],
    asks: [],
    last: null,
    high: null,
    low: null,
    previousSettlement: null,
    tradingDay: null,
    isSessionOpen: true,
    isHalted: false,
    isFeedCut: false,
  };
}
