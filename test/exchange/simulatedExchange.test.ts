import { describe, expect, test, vi } from 'vitest';
import { testExchangeClientContract } from './exchangeClientContract';
import {
  buildMarketUpdate,
  buildOrder,
  connectRecordingListener,
  CONTRACT,
} from './recordingListener';
import { listSampleContracts } from '../../dev/catalogue/sampleContracts';
import { convertMarketStep } from '../../dev/market/marketUpdates';
import { openMarket } from '../../dev/market/openMarket';
import { startPriceWalk } from '../../dev/market/priceWalk';
import { createSimulatedExchange } from '../../dev/market/simulatedExchange';

const { symbol } = CONTRACT;

function connectToExchange(exchange = createSimulatedExchange(), bookReport = undefined) {
  const client = exchange.createClient();
  return { exchange, client, listener: connectRecordingListener(client, bookReport) };
}

function restartExchange(exchange) {
  return createSimulatedExchange({
    savedState: JSON.parse(JSON.stringify(exchange.exportState())),
  });
}

describe('as an ExchangeClient', () => {
  testExchangeClientContract(() => {
    const exchange = createSimulatedExchange();
    return { exchange, client: exchange.createClient() };
  });
});

test('a contract has no quote until a price is set', () => {
  const { listener } = connectToExchange();

  expect(listener.events.map(event => event.kind)).toEqual(['TradingStatus']);
});

test('a new connection receives every report again', () => {
  const { exchange, client, listener } = connectToExchange();
  exchange.setMarket(symbol, buildMarketUpdate(3700));
  client.sendOrder(buildOrder());

  expect(listener.reports).toHaveLength(2);
  expect(connectToExchange(exchange).listener.reports).toEqual(listener.reports);
});

test('the best-priced resting order fills first', () => {
  const { exchange, client, listener } = connectToExchange();
  client.sendOrder(buildOrder());
  client.sendOrder(buildOrder({ clientOrderId: 'better', price: 3701 }));

  exchange.setMarket(symbol, buildMarketUpdate(3690, 1));

  expect(listener.reports.slice(2)).toMatchObject([{ kind: 'Fill', clientOrderId: 'better' }]);
});

test('a market step reopens the session and restores the feed', () => {
  const { exchange, listener } = connectToExchange();
  exchange.setSessionOpen(symbol, false);
  exchange.setFeedCut(symbol, true);

  exchange.setMarket(symbol, buildMarketUpdate(3740));

  expect(exchange.calendar(CONTRACT, Date.now()).isOpen).toBe(true);
  expect(listener.events.at(-1)).toMatchObject({ kind: 'Trade', price: 3740 });
});

test('a market step refuses a price that is off tick', () => {
  expect(() => convertMarketStep(CONTRACT, { last: 187.33 })).toThrow('not a multiple');
});

test('a resting order survives a restart of the exchange', () => {
  const { exchange, client } = connectToExchange();
  client.sendOrder(buildOrder());

  const restarted = restartExchange(exchange);
  restarted.setMarket(symbol, buildMarketUpdate(3700));

  expect(restarted.listPositions()).toEqual([{ accountId: 'user1', symbol, netQty: 1 }]);
});

test('only unbooked reports survive a restart of the exchange', async () => {
  const { exchange, client, listener } = connectToExchange(undefined, async ({ kind }) => {
    if (kind === 'Fill') {
      throw new Error('Database unavailable');
    }
  });
  exchange.setMarket(symbol, buildMarketUpdate(3700));
  client.sendOrder(buildOrder());
  await listener.waitForReport('Fill');

  const { reports } = connectToExchange(restartExchange(exchange)).listener;

  expect(reports).toMatchObject([{ kind: 'Fill' }]);
});

describe('a sample contract', () => {
  const [contract] = listSampleContracts(Date.now());

  test('opens with five levels a side and a day range around its prices', () => {
    const exchange = createSimulatedExchange();

    openMarket(exchange, contract);

    const { bids, asks, last, high, low, previousSettlement } = exchange.getMarket(contract.symbol);
    expect([bids.length, asks.length]).toEqual([5, 5]);
    expect(high).toBeGreaterThan(Math.max(last, previousSettlement));
    expect(low).toBeLessThan(Math.min(last, previousSettlement));
  });

  test("continues the chart's daily candle", () => {
    const exchange = createSimulatedExchange();

    openMarket(exchange, contract, { o: 100, h: 120, l: 90, c: 110 });

    expect(exchange.getMarket(contract.symbol)).toMatchObject({
      previousSettlement: 100,
      high: 120,
      low: 90,
      last: 110,
    });
  });

  test('keeps its price when it is opened again', () => {
    const exchange = createSimulatedExchange();
    exchange.setMarket(contract.symbol, buildMarketUpdate(123));

    openMarket(exchange, contract);

    expect(exchange.getMarket(contract.symbol).last).toBe(123);
  });
});

test.each([
  { isHalted: false, hasTraded: true },
  { isHalted: true, hasTraded: false },
])('the price walk trades only while not halted: %o', ({ isHalted, hasTraded }) => {
  const exchange = createSimulatedExchange();
  exchange.setMarket(symbol, buildMarketUpdate(3740));
  exchange.setHalted(symbol, isHalted);
  const { listener } = connectToExchange(exchange);
  vi.useFakeTimers();

  const stopWalk = startPriceWalk(exchange, new Map([[symbol, CONTRACT]]), Date);
  vi.advanceTimersByTime(300_000);
  stopWalk();
  vi.useRealTimers();

  expect(listener.events.some(event => event.kind === 'Trade')).toBe(hasTraded);
});
