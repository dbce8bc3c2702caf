import type { Clock } from '@phusa/backend/context';
import type { DepthLevel, IsoDate } from '@phusa/core';
import type { MarketData } from './marketData';
import type { MatchingEngine } from './matchingEngine';
import type { Book, DayStatistics } from './types';

export type MarketUpdate = Book & { trade: DepthLevel | null };

/** What the rest of the world can do to a market. */
export type MarketControls = {
  /** Replaces the book, fills the resting orders that it crosses, then prints the trade. */
  updateMarket: (symbol: string, update: MarketUpdate) => void;
  /** A scenario's `market` step: `updateMarket`, with the session open and the feed restored. */
  setMarket: (symbol: string, update: MarketUpdate) => void;
  setStatistics: (symbol: string, statistics: DayStatistics) => void;
  setHalted: (symbol: string, isHalted: boolean) => void;
  /** Orders still trade while the feed is cut. */
  setFeedCut: (symbol: string, isCut: boolean) => void;
  setSessionOpen: (symbol: string, isOpen: boolean) => void;
  /** A change of day expires Day orders and settles at the last trade. */
  setTradingDay: (symbol: string, tradingDay: IsoDate) => void;
};

export function createMarketControls(
  { getMarket, publishBook, publishEvent, publishSnapshot, publishStatistics }: MarketData,
  engine: MatchingEngine,
  clock: Clock,
): MarketControls {
  function updateMarket(symbol: string, { bids, asks, trade }: MarketUpdate): void {
    const market = Object.assign(getMarket(symbol), structuredClone({ bids, asks }));
    publishBook(market);
    engine.matchRestingOrders(symbol);
    if (trade) {
      market.last = trade.price;
      market.high = Math.max(market.high ?? trade.price, trade.price);
      market.low = Math.min(market.low ?? trade.price, trade.price);
      publishEvent({ kind: 'Trade', symbol, ...trade, time: clock.now() });
    }
  }

  function setStatistics(symbol: string, statistics: Partial<DayStatistics>): void {
    publishStatistics(Object.assign(getMarket(symbol), statistics));
  }

  function setFeedCut(symbol: string, isCut: boolean): void {
    const market = getMarket(symbol);
    if (isCut) {
      publishEvent({ kind: 'FeedLost', symbol });
      market.isFeedCut = true;
    } else if (market.isFeedCut) {
      market.isFeedCut = false;
      publishSnapshot(market);
    }
  }

  return {
    updateMarket,
    setMarket(symbol, update) {
      const market = getMarket(symbol);
      market.isSessionOpen = true;
      setFeedCut(symbol, false);
      if (market.previousSettlement === null && update.trade) {
        setStatistics(symbol, { previousSettlement: update.trade.price });
      }
      updateMarket(symbol, update);
    },
    setStatistics,
    setHalted(symbol, isHalted) {
      getMarket(symbol).isHalted = isHalted;
      publishEvent({ kind: 'TradingStatus', symbol, isHalted });
      engine.matchRestingOrders(symbol);
    },
    setFeedCut,
    setSessionOpen(symbol, isOpen) {
      getMarket(symbol).isSessionOpen = isOpen;
    },
    setTradingDay(symbol, tradingDay) {
      const market = getMarket(symbol);
      if (market.tradingDay !== null && market.tradingDay !== tradingDay) {
        engine.expireDayOrders(symbol);
        setStatistics(symbol, { high: null, low: null, previousSettlement: market.last });
      }
      market.tradingDay = tradingDay;
    },
  };
}
