import { beforeEach, expect, test } from 'vitest';
import {
  buildMarketUpdate,
  buildOrder,
  connectRecordingListener,
  CONTRACT,
} from './recordingListener';

const { symbol } = CONTRACT;

/** Declares the tests that every `ExchangeClient` passes. `setUp` returns a new `{ exchange, client }`. */
export function testExchangeClientContract(setUp) {
  let exchange, client, listener;

  beforeEach(async () => {
    ({ exchange, client } = await setUp());
    exchange.setMarket(symbol, buildMarketUpdate(3740));
    listener = connectRecordingListener(client);
    await listener.waitForConnectionCount(1);
    await listener.waitForEvent('Book');
  });

  const buildRequest = overrides =>
    buildOrder({ clientOrderId: 'b', originalClientOrderId: 'a', ...overrides });

  test('a limit order below the market is accepted', async () => {
    client.sendOrder(buildOrder({ qty: 2 }));

    expect(await listener.waitForReport('Accepted')).toEqual({
      kind: 'Accepted',
      clientOrderId: 'a',
      originalClientOrderId: null,
      accountId: 'user1',
      symbol,
      side: 'Buy',
      order: { status: 'Working', qty: 2, price: 3700, filledQty: 0 },
    });
  });

  test("an arriving order fills at the book's price", async () => {
    client.sendOrder(buildOrder({ side: 'Sell', qty: 2, price: 3700 }));

    expect(await listener.waitForReport('Fill')).toMatchObject({
      side: 'Sell',
      order: { status: 'Filled', filledQty: 2 },
      execution: { qty: 2, price: 3739, tradeDate: expect.stringMatching(/^\d{4}-\d\d-\d\d$/) },
    });
  });

  test('a resting order fills at its own price, up to the size of the book', async () => {
    client.sendOrder(buildOrder({ qty: 5 }));
    await listener.waitForReport('Accepted');

    exchange.setMarket(symbol, buildMarketUpdate(3690, 2));

    expect(await listener.waitForReport('Fill')).toMatchObject({
      order: { status: 'Working', filledQty: 2 },
      execution: { qty: 2, price: 3700 },
    });
  });

  test('the unfilled lots of a market order are cancelled', async () => {
    exchange.setMarket(symbol, buildMarketUpdate(3740, 2));

    client.sendOrder(buildOrder({ qty: 5, price: null }));

    expect((await listener.waitForReport('Cancelled')).order).toEqual({
      status: 'Cancelled',
      qty: 5,
      price: null,
      filledQty: 2,
    });
  });

  test.each([0, -753])('an order fills at a price of %i ticks', async price => {
    exchange.setMarket(symbol, buildMarketUpdate(price));

    client.sendOrder(buildOrder({ price }));

    expect(await listener.waitForReport('Fill')).toMatchObject({
      order: { price },
      execution: { price },
    });
  });

  test('a replaced order goes by its new id', async () => {
    client.sendOrder(buildOrder());
    client.replaceOrder(buildRequest({ qty: 3, price: 3745 }));

    expect((await listener.waitForReportCount(3)).slice(1)).toMatchObject([
      { kind: 'Replaced', originalClientOrderId: 'a', order: { qty: 3, price: 3745 } },
      { kind: 'Fill', clientOrderId: 'b', execution: { qty: 3, price: 3740 } },
    ]);
  });

  test('a working order is cancelled', async () => {
    client.sendOrder(buildOrder());
    client.cancelOrder(buildRequest());

    expect(await listener.waitForReport('Cancelled')).toMatchObject({
      clientOrderId: 'b',
      originalClientOrderId: 'a',
      order: { status: 'Cancelled' },
    });
  });

  test.each(['cancelOrder', 'replaceOrder'])('%s is rejected for a filled order', async method => {
    client.sendOrder(buildOrder({ price: 3740 }));
    client[method](buildRequest());

    expect(await listener.waitForReport('RequestRejected')).toMatchObject({
      clientOrderId: 'b',
      originalClientOrderId: 'a',
      accountId: 'user1',
      symbol,
      reason: 'Too late',
    });
  });

  test('an order is rejected during a halt', async () => {
    exchange.setHalted(symbol, true);

    client.sendOrder(buildOrder());

    expect((await listener.waitForReport('Rejected')).reason).toBe('Trading is halted');
  });

  test('only a Day order expires with the trading day', async () => {
    exchange.setTradingDay(symbol, '2027-01-04');
    client.sendOrder(buildOrder());
    client.sendOrder(buildOrder({ clientOrderId: 'day', timeInForce: 'Day' }));
    await listener.waitForReportCount(2);

    exchange.setTradingDay(symbol, '2027-01-05');

    expect((await listener.waitForReportCount(3)).slice(2)).toMatchObject([
      { kind: 'Expired', clientOrderId: 'day' },
    ]);
  });

  test("a status request returns the order's state", async () => {
    client.sendOrder(buildOrder({ price: 3740 }));
    client.requestOrderStatus(buildOrder());

    expect((await listener.waitForReport('Status')).order).toMatchObject({
      status: 'Filled',
      filledQty: 1,
    });
  });

  test('a status request for an order that was never sent returns UnknownOrder', async () => {
    client.requestOrderStatus(buildOrder());

    expect(await listener.waitForReport('UnknownOrder')).toMatchObject({
      clientOrderId: 'a',
      accountId: 'user1',
    });
  });

  test('positions are the net fills of each account', async () => {
    client.sendOrder(buildOrder({ qty: 3, price: null }));
    client.sendOrder(buildOrder({ clientOrderId: 'b', side: 'Sell' }));
    client.sendOrder(buildOrder({ clientOrderId: 'c', side: 'Sell', accountId: 'user2' }));

    expect(await client.requestPositions()).toEqual([
      { accountId: 'user1', symbol, netQty: 2 },
      { accountId: 'user2', symbol, netQty: -1 },
    ]);
  });

  test('there are no positions before the first fill', async () => {
    expect(await client.requestPositions()).toEqual([]);
  });

  test('a subscription starts with the day so far and prints no trade', () => {
    const statistics = { last: 3740, high: 3740, low: 3740, previousSettlement: 3740 };

    expect(listener.events).toContainEqual({ kind: 'Statistics', symbol, ...statistics });
    expect(listener.events.map(event => event.kind)).not.toContain('Trade');
  });

  test('a five-level book arrives before the trade that it causes', async () => {
    const createSide = prices => prices.map((price, index) => ({ price, qty: index + 1 }));
    const book = {
      bids: createSide([3741, 3740, 3739, 3738, 3737]),
      asks: createSide([3742, 3743, 3744, 3745, 3746]),
    };

    exchange.setMarket(symbol, { ...book, trade: { price: 3742, qty: 7 } });

    await listener.waitForEvent('Trade');
    expect(listener.events.slice(-2)).toEqual([
      { kind: 'Book', symbol, ...book },
      { kind: 'Trade', symbol, price: 3742, qty: 7, time: expect.any(Number) },
    ]);
  });

  test('a fill that uses up a level republishes the book', async () => {
    client.sendOrder(buildOrder({ qty: 1000, price: null }));

    await expect.poll(() => listener.events.at(-1)).toMatchObject({ kind: 'Book', asks: [] });
  });

  test('a new trading day publishes the settlement', async () => {
    exchange.setTradingDay(symbol, '2027-01-04');
    exchange.setMarket(symbol, buildMarketUpdate(3750));

    exchange.setTradingDay(symbol, '2027-01-05');

    await expect
      .poll(() => listener.waitForEvent('Statistics'))
      .toMatchObject({ previousSettlement: 3750, high: null, low: null });
  });

  test('a halt is published', async () => {
    exchange.setHalted(symbol, true);

    await expect
      .poll(() => listener.waitForEvent('TradingStatus'))
      .toMatchObject({ isHalted: true });
  });

  test('the loss of a feed is published', async () => {
    exchange.setFeedCut(symbol, true);

    expect(await listener.waitForEvent('FeedLost')).toEqual({ kind: 'FeedLost', symbol });
  });

  test('an instrument subscribed while connected gets its book', async () => {
    exchange.setMarket('OTHER', buildMarketUpdate(100));

    client.subscribe([CONTRACT, { ...CONTRACT, symbol: 'OTHER' }]);

    await expect
      .poll(() => listener.events.at(-1))
      .toMatchObject({ kind: 'Book', symbol: 'OTHER' });
  });

  test('sending throws after disconnect', async () => {
    await client.disconnect();

    expect(() => client.sendOrder(buildOrder())).toThrow('not connected');
  });
}
