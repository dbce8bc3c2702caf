import type { BackendContext } from '../context';
import type { ExchangeClient, Instrument } from '../exchange/types';
import { type MarketDataSession, openMarketDataSession } from './marketDataSession';
import { openOrderSession, type OrderSession, type UnreadableReport } from './orderSession';
import type { FixSessionSettings } from './sessionConfig';

export type FixSettings = {
  orderSession: FixSessionSettings;
  marketDataSession: FixSessionSettings;
  /** The broker's clearing member id. */
  memberId: string;
  /** The file that keeps the order session's sequence numbers. Its directory must exist. */
  sequencePath: string;
};

export type FixClientOptions = FixSettings &
  Pick<BackendContext, 'clock' | 'logger'> & {
    /** Stores an ExecutionReport that cannot be booked. Until it resolves, a restart delivers it again. */
    onUnreadableReport: (report: UnreadableReport) => Promise<void>;
  };

/** Returns the FIX 4.4 exchange client: one session for orders and one for market data. */
export function createFixClient(options: FixClientOptions): ExchangeClient {
  /** Outlives a subscription, because a report may follow the delisting of its contract. */
  const tickSizes = new Map<string, number>();
  let instruments: Instrument[] = [];
  let sessions: { orders: OrderSession; marketData: MarketDataSession } | null = null;

  function getTickSize(symbol: string): number {
    const tickSize = tickSizes.get(symbol);
    if (tickSize === undefined) {
      throw new RangeError(`symbol ${symbol} was never subscribed, so its tick size is unknown`);
    }
    return tickSize;
  }

  function getOrderSession(): OrderSession {
    if (!sessions) {
      throw new Error('The FIX client is not connected');
    }
    return sessions.orders;
  }

  return {
    subscribe(newInstruments) {
      instruments = newInstruments;
      instruments.forEach(({ symbol, tickSize }) => tickSizes.set(symbol, tickSize));
      sessions?.marketData.subscribe(instruments);
    },
    connect(listener) {
      const marketData = openMarketDataSession({
        ...options,
        settings: options.marketDataSession,
        onEvent: listener.onMarketEvent,
      });
      marketData.subscribe(instruments);
      function onConnectionChange(isConnected: boolean): void {
        listener.onConnectionChange(isConnected);
        if (isConnected) {
          marketData.republishBooks();
        }
      }
      const orders = openOrderSession({
        ...options,
        settings: options.orderSession,
        getTickSize,
        listener: { onConnectionChange, onReport: listener.onReport },
      });
      sessions = { orders, marketData };
    },
    async disconnect() {
      const openSessions = sessions ? Object.values(sessions) : [];
      sessions = null;
      await Promise.all(openSessions.map(session => session.disconnect()));
    },
    sendOrder: request => getOrderSession().sendOrder(request),
    replaceOrder: request => getOrderSession().replaceOrder(request),
    cancelOrder: request => getOrderSession().cancelOrder(request),
    requestOrderStatus: request => getOrderSession().requestOrderStatus(request),
    requestPositions: async () => getOrderSession().requestPositions(),
  };
}
