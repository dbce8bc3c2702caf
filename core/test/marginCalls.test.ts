import { describe, expect, test } from 'vitest';
import {
  getBoundedMarkPrice,
  getMarginCallPrice,
  MINUTE_MS,
  planLiquidation,
  SECOND_MS,
} from '../src';
import { buildContract, buildQuote } from './builders';
import { createTradingModel } from './tradingModel';

const { symbol } = buildContract();

function buildMarket(contracts, quoteOverrides = {}) {
  return {
    contracts: new Map(contracts.map(contract => [contract.symbol, contract])),
    quotes: new Map(
      contracts.map(contract => [contract.symbol, buildQuote(quoteOverrides[contract.symbol])]),
    ),
  };
}

function buildExposure(netQty) {
  return { netQty, avgPrice: 3740, openBuyQty: 0, openSellQty: 0, restingExitQty: 0 };
}

test.each([
  [{ last: 3700 }, 3739],
  [{ last: 3800 }, 3740],
  [{ last: 3700, bid: null }, 3700],
  [{ last: null, previousSettlement: null }, null],
])('the bounded mark of %j is %s', (quote, expectedPrice) => {
  expect(getBoundedMarkPrice(buildQuote(quote))).toBe(expectedPrice);
});

test.each([
  [2, 10_000_000, 3719],
  [-2, 10_000_000, 3761],
  [3, 10_000_000, 3736],
  [1, 1_000_000_000, null],
  [0, 10_000_000, null],
])('with %d lots and %d đồng the margin call comes at %s', (netQty, balanceVnd, expectedPrice) => {
  const account = { balanceVnd, exposures: { [symbol]: buildExposure(netQty) } };

  expect(getMarginCallPrice(account, symbol, buildMarket([buildContract()]), 1)).toBe(
    expectedPrice,
  );
});

describe('planLiquidation', () => {
  const contracts = [
    buildContract({ symbol: 'SMALL' }),
    buildContract({ symbol: 'LARGE', maintenanceMarginVnd: 9_000_000 }),
  ];
  const exposures = { SMALL: buildExposure(-4), LARGE: buildExposure(-2) };

  test.each([
    ['takes the largest margin first', 12_000_000, {}, { LARGE: 2 }],
    ['goes on to the next contract', 8_000_000, {}, { LARGE: 2, SMALL: 2 }],
    ['closes everything for a debt', -1, {}, { LARGE: 2, SMALL: 4 }],
    ['skips a closed market', 12_000_000, { LARGE: { isSessionOpen: false } }, { SMALL: 4 }],
    ['skips a halted market', 12_000_000, { LARGE: { isHalted: true } }, { SMALL: 4 }],
    ['skips an empty book', 12_000_000, { LARGE: { ask: null } }, { SMALL: 4 }],
  ])('%s', (_title, balanceVnd, quotes, expectedQtys) => {
    const closes = planLiquidation({ balanceVnd, exposures }, buildMarket(contracts, quotes), 1);

    expect(closes.map(close => [close.symbol, close.qty])).toEqual(Object.entries(expectedQtys));
  });
});

describe('an account long 10 lots, at 100% at 186.50 and 50% at 185.75', () => {
  function openLong() {
    const model = createTradingModel({ balanceVnd: 40_000_000 });
    model.placeAndSettle({ id: 'a', side: 'Buy', qty: 10 });
    return model;
  }

  function printPrice(model, last) {
    model.printMarket({ bid: last, ask: last + 0.05, last });
  }

  function tradeThrough(model, prices) {
    for (const price of prices) {
      printPrice(model, price);
      model.drainReports();
    }
  }

  test.each([
    ['at the warning level', [186.5], 0],
    ['falling further', [186.45, 186.2, 186], 1],
    ['hovering at the warning level', [186.45, 186.55, 186.45], 1],
    ['recovering and falling again', [186.45, 187, 186.45], 2],
  ])('margin calls when %s', (_title, prices, expectedCount) => {
    const model = openLong();

    tradeThrough(model, prices);

    expect(model.listNotices('MarginCall')).toHaveLength(expectedCount);
  });

  test('a margin call ends at the warning level once it is 15 minutes old', () => {
    const model = openLong();
    tradeThrough(model, [186.45, 186.5]);

    model.clock.advance(15 * MINUTE_MS);
    model.drainReports();

    expect(model.state.account.marginCallSince).toBeNull();
  });

  test('only the first liquidation of a margin call goes by SMS', () => {
    const model = openLong();

    tradeThrough(model, [185.6, 184.7]);

    expect(model.listNotices('ForcedClose')).toMatchObject([
      { isSmsPending: true },
      { isSmsPending: false },
    ]);
  });

  test.each([
    ['a stale feed', exchange => exchange.setFeedCut(symbol, true)],
    ['a halt', exchange => exchange.setHalted(symbol, true)],
    ['a closed session', exchange => exchange.setSessionOpen(symbol, false)],
  ])('nothing is liquidated during %s', (_title, interruptMarket) => {
    const model = openLong();
    printPrice(model, 185);

    interruptMarket(model.exchange);
    model.drainReports();

    expect(model.listNotices('ForcedClose')).toEqual([]);
  });

  test('the client cannot cancel a liquidation order', () => {
    const model = openLong();
    printPrice(model, 185);
    model.runReview({ isRiskCheckDue: true });

    expect(() => model.cancel(model.listOpenOrders()[0].id)).toThrow('Forbidden');
  });

  test('a rejected liquidation is tried again after ten seconds', () => {
    const model = openLong();
    printPrice(model, 185);
    model.runReview({ isRiskCheckDue: true });
    model.exchange.setHalted(symbol, true);
    model.drainReports();
    model.exchange.setHalted(symbol, false);

    model.drainReports();
    expect(model.getNetQty()).toBe(10);

    model.clock.advance(10 * SECOND_MS);
    model.drainReports();
    expect(model.getNetQty()).toBe(0);
  });
});
