import { getBoardRef, getQuoteDetails, readMarket } from '@phusa/backend/market/readMarket';
import { startMarketFeed } from '@phusa/backend/market/startMarketFeed';
import { getContracts } from '@phusa/backend/store/collections';
import { DAY_MS, getSessionState, HOUR_MS } from '@phusa/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { buildContract } from '../../core/test/builders';
import { createIsolatedContext } from '../support/stack';

const MONDAY_OPEN = Date.parse('2027-01-11T09:15Z');
const MONDAY_CLOSE = Date.parse('2027-01-11T18:30Z');

const contract = buildContract({ expiry: '2027-03-15' });
const { symbol } = contract;
const book = {
  kind: 'Book',
  symbol,
  bids: [{ price: 3739, qty: 4 }],
  asks: [{ price: 3740, qty: 7 }],
};

async function setUpMarket(time = MONDAY_OPEN) {
  const clock = { time, now: () => clock.time };
  const context = { ...createIsolatedContext(), clock };
  const { db } = context;
  const exchange = { subscribe: vi.fn() };
  await getContracts(db).doc(symbol).set(contract);

  async function startFeed() {
    const feed = await startMarketFeed({ context, exchange, calendar: getSessionState });
    onTestFinished(feed.stop);
    feed.setConnected(true);
    const printTrade = price =>
      feed.applyEvent({ kind: 'Trade', symbol, price, qty: 1, time: clock.time });
    return { ...feed, printTrade };
  }

  return {
    db,
    clock,
    exchange,
    startFeed,
    feed: await startFeed(),
    readQuote: async () => (await readMarket(db, [symbol])).quotes.get(symbol),
    readDetail: async () => (await getQuoteDetails(db).doc(symbol).get()).data(),
    readCounter: async () => (await getBoardRef(db).get()).data().counter,
  };
}

test('publishes the quote on the board, and depth, range and sessions in the detail', async () => {
  const { feed, readQuote, readDetail } = await setUpMarket();
  feed.applyEvent(book);
  [3750, 3730, 3740].forEach(feed.printTrade);
  await feed.publish();

  expect(await readQuote()).toMatchObject({ bid: 3739, ask: 3740, last: 3740, isFeedFresh: true });
  expect(await readDetail()).toMatchObject({
    bids: book.bids,
    asks: book.asks,
    high: 3750,
    low: 3730,
    sessionChangesAt: MONDAY_CLOSE,
    sessionWindows: expect.arrayContaining([{ opensAt: MONDAY_OPEN, closesAt: MONDAY_CLOSE }]),
  });
});

test('an unchanged market advances the board and rewrites no detail', async () => {
  const { feed, clock, readCounter, readDetail } = await setUpMarket();
  feed.applyEvent(book);
  await feed.publish();
  clock.time += 1000;
  feed.applyEvent(structuredClone(book));
  await feed.publish();

  expect(await readCounter()).toBe(2);
  expect((await readDetail()).ts).toBe(MONDAY_OPEN);
});

test.each([
  ['a lost feed', feed => feed.applyEvent({ kind: 'FeedLost', symbol })],
  ['a reconnection', feed => [false, true].forEach(feed.setConnected)],
])('after %s the last prices stay, stale until the next book', async (_, interruptFeed) => {
  const { feed } = await setUpMarket();
  feed.applyEvent(book);
  feed.printTrade(3740);

  interruptFeed(feed);
  expect(feed.quotes.get(symbol)).toMatchObject({ bid: 3739, last: 3740, isFeedFresh: false });

  feed.applyEvent(book);
  expect(feed.quotes.get(symbol).isFeedFresh).toBe(true);
});

test('a restart publishes the last prices as stale, and continues the counter', async () => {
  const { feed, startFeed, readQuote, readCounter } = await setUpMarket();
  feed.applyEvent(book);
  feed.printTrade(3740);
  await feed.publish();

  await (await startFeed()).publish();
  expect(await readQuote()).toMatchObject({ bid: 3739, last: 3740, isFeedFresh: false });
  expect(await readCounter()).toBe(2);
});

test('a restart continues the live candles and the day range', async () => {
  const { feed, startFeed, readDetail } = await setUpMarket();
  feed.printTrade(3750);
  await feed.publish();

  const restartedFeed = await startFeed();
  restartedFeed.printTrade(3740);
  await restartedFeed.publish();
  expect(await readDetail()).toMatchObject({
    high: 3750,
    low: 3740,
    liveCandles: { '1m': { o: 3750, c: 3740, v: 2 } },
  });
});

test('the first trade of a trading day restarts the day range', async () => {
  const { feed, clock, readDetail } = await setUpMarket(MONDAY_CLOSE + HOUR_MS);
  const statistics = { last: 3740, high: 3800, low: 3700, previousSettlement: 3740 };
  feed.applyEvent({ kind: 'Statistics', symbol, ...statistics });
  clock.time = MONDAY_OPEN + DAY_MS;
  feed.printTrade(3745);
  await feed.publish();

  expect(await readDetail()).toMatchObject({ high: 3745, low: 3745 });
});

test('the opening trade finds the session open before the next publish', async () => {
  const { feed, clock } = await setUpMarket(MONDAY_OPEN - 1);
  clock.time = MONDAY_OPEN;
  feed.printTrade(3740);
  expect(feed.quotes.get(symbol).isSessionOpen).toBe(true);
});

test('a publish closes the session on time with no event from the exchange', async () => {
  const { feed, clock, readQuote } = await setUpMarket();
  clock.time = MONDAY_CLOSE;
  await feed.publish();
  expect((await readQuote()).isSessionOpen).toBe(false);
});

test('subscribes to a newly listed contract', async () => {
  const { db, exchange } = await setUpMarket();
  const newContract = buildContract({ symbol: 'NEWZ99' });
  await getContracts(db).doc(newContract.symbol).set(newContract);
  await expect.poll(() => exchange.subscribe.mock.lastCall[0]).toEqual([contract, newContract]);
});

test('an expired contract leaves the board after a week, and stays known', async () => {
  const { feed, clock, exchange, readQuote } = await setUpMarket();
  clock.time = Date.parse(contract.expiry) + 7 * DAY_MS;
  await feed.publish();

  expect(await readQuote()).toBeUndefined();
  expect(exchange.subscribe).toHaveBeenLastCalledWith([]);
  expect(feed.contracts.get(symbol)).toEqual(contract);
});
