import type { ExchangeClient } from '@phusa/backend/exchange/types';
import { vi } from 'vitest';
import { buildContract } from '../../core/test/builders';

export const CONTRACT = buildContract();

const WAIT_OPTIONS = { timeout: 30_000, interval: 5 };

export function buildOrder(overrides = {}) {
  return {
    clientOrderId: 'a',
    accountId: 'user1',
    symbol: CONTRACT.symbol,
    side: 'Buy',
    qty: 1,
    price: 3700,
    timeInForce: 'GoodTillCancelled',
    ...overrides,
  };
}

/** Returns a market update in ticks, with `size` lots at `last` offered and one tick lower bid. */
export function buildMarketUpdate(last, size = 1000) {
  return {
    bids: [{ price: last - 1, qty: size }],
    asks: [{ price: last, qty: size }],
    trade: { price: last, qty: 1 },
  };
}

/** Connects `client` to a listener that records what it receives and books with `bookReport`. */
export function connectRecordingListener(client: ExchangeClient, bookReport = async () => {}) {
  const [reports, events, connectionChanges] = [[], [], []];
  client.subscribe([CONTRACT]);
  client.connect({
    onConnectionChange: isConnected => connectionChanges.push(isConnected),
    onMarketEvent: event => events.push(event),
    onReport(report) {
      reports.push(report);
      return bookReport(report);
    },
  });
  const waitUntil = condition => vi.waitUntil(condition, WAIT_OPTIONS);
  return {
    reports,
    events,
    connectionChanges,
    waitForReport: kind => waitUntil(() => reports.findLast(report => report.kind === kind)),
    waitForEvent: kind => waitUntil(() => events.findLast(event => event.kind === kind)),
    waitForReportCount: count => waitUntil(() => reports.length >= count && reports),
    waitForConnectionCount: count =>
      waitUntil(() => connectionChanges.filter(Boolean).length >= count),
  };
}
