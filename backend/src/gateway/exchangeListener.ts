import { type ExchangeReport, isAwaitingExchange, isClaimedAs, SECOND_MS } from '@phusa/core';
import pRetry from 'p-retry';
import type { ExchangeListener } from '../exchange/types';
import type { MarketFeed } from '../market/types';
import type { WorkerDependencies } from './accounts/accountWorker';
import type { AccountWorkers } from './accounts/accountWorkers';
import { bookReport } from './bookReport';
import type { PriceAlerts } from './triggers/priceAlerts';

type ListenerDependencies = Pick<
  WorkerDependencies,
  'context' | 'link' | 'triggers' | 'tasks' | 'signal'
> & {
  feed: MarketFeed;
  workers: AccountWorkers;
  alerts: PriceAlerts;
  onReportBooked: () => void;
};

/** Passes what the exchange says to the parts of the gateway that act on it. */
export function createExchangeListener(dependencies: ListenerDependencies): ExchangeListener {
  const { context, link, triggers, tasks, signal, feed, workers, alerts } = dependencies;

  async function attemptBooking(report: ExchangeReport): Promise<void> {
    const booking = bookReport(context, workers, report, signal);
    tasks.track('bookReport', booking);
    await booking;
    signal.throwIfAborted();
  }

  /** The exchange may have ended or lost the order. The store sweep asks about one that awaits an answer. */
  function requestStatusAfterRejection(report: ExchangeReport): void {
    link.requestStatuses(
      workers
        .listOpenOrders()
        .filter(order => isClaimedAs(order, report) && !isAwaitingExchange(order)),
    );
  }

  return {
    onConnectionChange(isConnected) {
      link.setConnected(isConnected);
      feed.setConnected(isConnected);
      link.requestStatuses(workers.listOpenOrders());
      for (const worker of workers.list()) {
        if (worker.cache.listOpenOrders().length > 0) {
          worker.requestReview();
        }
      }
    },

    async onReport(report) {
      await pRetry(() => attemptBooking(report), {
        retries: Infinity,
        maxTimeout: 5 * SECOND_MS,
        signal,
      });
      dependencies.onReportBooked();
      if (report.kind === 'RequestRejected') {
        requestStatusAfterRejection(report);
      }
    },

    onMarketEvent(event) {
      feed.applyEvent(event);
      if (event.kind === 'Trade') {
        const { symbol, price } = event;
        for (const { userId, id, trailPeak } of triggers.applyTrade(symbol, price)) {
          workers.get(userId).addTriggerHit({ orderId: id, price, trailPeak });
        }
        alerts.applyTrade(symbol, price);
      } else if (event.kind === 'Statistics' && event.last !== null) {
        triggers.applyMissedTrade(event.symbol, event.last);
        alerts.applyTrade(event.symbol, event.last);
      }
    },
  };
}
