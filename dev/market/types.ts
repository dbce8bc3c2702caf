import type {
  ExchangeOrderState,
  ExchangeReport,
  NewOrderRequest,
} from '@phusa/backend/exchange/types';
import type { DepthLevel, IsoDate, Ticks } from '@phusa/core';

/** The other participants' liquidity, best level first. Our own resting orders are not in it. */
export type Book = { bids: DepthLevel[]; asks: DepthLevel[] };

export type DayStatistics = Record<'last' | 'high' | 'low' | 'previousSettlement', Ticks | null>;

export type SimulatedMarket = Book &
  DayStatistics & {
    symbol: string;
    /** Null until `setTradingDay` is first called. */
    tradingDay: IsoDate | null;
    isSessionOpen: boolean;
    isHalted: boolean;
    isFeedCut: boolean;
  };

export type SimulatedOrder = NewOrderRequest &
  ExchangeOrderState & {
    /** The id of the new order and of each accepted replace or cancel. */
    knownIds: string[];
  };

/** Everything that survives a restart of the simulated exchange, as JSON. */
export type SavedExchange = {
  markets: SimulatedMarket[];
  orders: SimulatedOrder[];
  unbookedReports: ExchangeReport[];
};
