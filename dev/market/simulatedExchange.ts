import { EventEmitter, once } from 'node:events';
import { type Clock, systemClock } from '@phusa/backend/context';
import type {
  ExchangeClient,
  ExchangeListener,
  ExchangeReport,
} from '@phusa/backend/exchange/types';
import type { TradingCalendar } from '@phusa/backend/market/types';
import { getUtcDate } from '@phusa/core';
import { createSimulatedCalendar } from './calendar';
import { createMarketControls, type MarketControls } from './marketControls';
import { createMarketData } from './marketData';
import { createMatchingEngine, type MatchingEngine } from './matchingEngine';
import type { SavedExchange, SimulatedMarket } from './types';

export type SimulatedExchange = MarketControls &
  Pick<MatchingEngine, 'listOrders' | 'listPositions'> & {
    /** Each `connect` takes over the single logon and receives every report again. */
    createClient: () => ExchangeClient;
    calendar: TradingCalendar;
    getMarket: (symbol: string) => Readonly<SimulatedMarket>;
    /** Resolves once the connected client has subscribed to `symbol`. */
    waitForSubscription: (symbol: string) => Promise<void>;
    exportState: () => SavedExchange;
  };

export type SimulatedExchangeOptions = {
  clock?: Clock;
  /** The hours of the sessions. By default every market is always open. */
  hours?: TradingCalendar;
  savedState?: SavedExchange;
};

const SUBSCRIPTION_TIMEOUT_MS = 30_000;

type Connection = { listener: ExchangeListener; symbols: Set<string> };

export function createSimulatedExchange({
  clock = systemClock,
  hours,
  savedState = { markets: [], orders: [], unbookedReports: [] },
}: SimulatedExchangeOptions = {}): SimulatedExchange {
  const reports = [...savedState.unbookedReports];
  const unbookedReports = new Set(reports);
  const subscriptions = new EventEmitter().setMaxListeners(0);
  let activeConnection: Connection | null = null;

  const marketData = createMarketData(savedState.markets, event => {
    if (activeConnection?.symbols.has(event.symbol)) {
      activeConnection.listener.onMarketEvent(event);
    }
  });
  const engine = createMatchingEngine({
    savedOrders: savedState.orders,
    getMarket: marketData.getMarket,
    getTradeDate: () => getUtcDate(clock.now()),
    onBookChange: marketData.publishBook,
    onReport(report) {
      reports.push(report);
      unbookedReports.add(report);
      deliverReport(report);
    },
  });

  function deliverReport(report: ExchangeReport): void {
    activeConnection?.listener.onReport(report).then(
      () => unbookedReports.delete(report),
      () => unbookedReports.add(report),
    );
  }

  function createClient(): ExchangeClient {
    const symbols = new Set<string>();
    const isConnected = (): boolean => activeConnection?.symbols === symbols;

    function getConnectedEngine(): MatchingEngine {
      if (!isConnected()) {
        throw new Error('The simulated exchange is not connected');
      }
      return engine;
    }

    function publishSnapshots(newSymbols: Iterable<string>): void {
      for (const symbol of newSymbols) {
        marketData.publishSnapshot(marketData.getMarket(symbol));
      }
      subscriptions.emit('change');
    }

    return {
      subscribe(instruments) {
        const requestedSymbols = instruments.map(instrument => instrument.symbol);
        const newSymbols = requestedSymbols.filter(symbol => !symbols.has(symbol));
        symbols.clear();
        requestedSymbols.forEach(symbol => symbols.add(symbol));
        if (isConnected()) {
          publishSnapshots(newSymbols);
        }
      },
      connect(listener) {
        activeConnection?.listener.onConnectionChange(false);
        activeConnection = { listener, symbols };
        reports.forEach(deliverReport);
        listener.onConnectionChange(true);
        publishSnapshots(symbols);
      },
      async disconnect() {
        if (isConnected()) {
          activeConnection = null;
        }
      },
      sendOrder: request => getConnectedEngine().sendOrder(request),
      replaceOrder: request => getConnectedEngine().replaceOrder(request),
      cancelOrder: request => getConnectedEngine().cancelOrder(request),
      requestOrderStatus: request => getConnectedEngine().requestOrderStatus(request),
      requestPositions: async () => getConnectedEngine().listPositions(),
    };
  }

  return {
    ...createMarketControls(marketData, engine, clock),
    createClient,
    calendar: createSimulatedCalendar(symbol => marketData.getMarket(symbol).isSessionOpen, hours),
    getMarket: marketData.getMarket,
    listOrders: engine.listOrders,
    listPositions: engine.listPositions,
    async waitForSubscription(symbol) {
      const signal = AbortSignal.timeout(SUBSCRIPTION_TIMEOUT_MS);
      while (!activeConnection?.symbols.has(symbol)) {
        await once(subscriptions, 'change', { signal }).catch(() => {
          throw new Error(
            `The gateway did not subscribe to symbol ${symbol}, which may have expired`,
          );
        });
      }
    },
    exportState: () =>
      structuredClone({
        markets: marketData.listMarkets(),
        orders: engine.listOrders(),
        unbookedReports: [...unbookedReports],
      }),
  };
}
