import { describe, expect, test } from 'vitest';
import {
  createAccount,
  DAY_MS,
  getMaxOrderQty,
  getNextStatus,
  MAX_OPEN_ORDERS,
  previewOrder,
} from '../src';
import { buildContract, buildQuote } from './builders';

const { symbol } = buildContract();
const NOW = Date.UTC(2027, 0, 4);
const LONG_TWO = { netQty: 2, avgPrice: 3740 };

function buildContext({
  contract = {},
  quote = {},
  account = {},
  exposure = {},
  kycState = 'Active',
} = {}) {
  const flat = { netQty: 0, avgPrice: 0, openBuyQty: 0, openSellQty: 0, restingExitQty: 0 };
  return {
    user: { kycState },
    account: {
      ...createAccount('user'),
      balanceVnd: 10_000_000,
      exposures: { [symbol]: { ...flat, ...exposure } },
      ...account,
    },
    market: {
      contracts: new Map([[symbol, buildContract(contract)]]),
      quotes: new Map(quote ? [[symbol, buildQuote(quote)]] : []),
    },
    now: NOW,
  };
}

function previewTestOrder(input, situation) {
  return previewOrder(
    { symbol, side: 'Buy', type: 'Market', qty: 1, ...input },
    buildContext(situation),
  );
}

test.each([
  [{ qty: 0 }, 'InvalidOrder', 'qty'],
  [{ qty: 1.5 }, 'InvalidOrder', 'qty'],
  [{ qty: 101 }, 'InvalidOrder', 'qty'],
  [{ price: 187 }, 'InvalidOrder', 'price'],
  [{ type: 'Limit' }, 'InvalidOrder', 'price'],
  [{ type: 'Limit', price: 0 }, 'InvalidOrder', 'price'],
  [{ type: 'Limit', price: -1 }, 'InvalidOrder', 'price'],
  [{ type: 'Limit', price: 1e21 }, 'InvalidOrder', 'price'],
  [{ type: 'Limit', price: NaN }, 'InvalidOrder', 'price'],
  [{ type: 'Limit', price: 186.01 }, 'OffTick', 'price'],
  [{ type: 'StopLoss' }, 'InvalidOrder', 'trigger'],
  [{ type: 'TrailingStop', trailDistance: 0 }, 'InvalidOrder', 'trailDistance'],
  [{ type: 'TrailingStop', trailDistance: 0.07 }, 'OffTick', 'trailDistance'],
  [{ stopLoss: 186.01 }, 'OffTick', 'stopLoss'],
  [{ type: 'StopLoss', trigger: 187 }, 'WrongSide', 'trigger'],
  [{ type: 'TakeProfit', trigger: 187 }, 'WrongSide', 'trigger'],
  [{ side: 'Sell', type: 'TakeProfit', trigger: 186 }, 'WrongSide', 'trigger'],
  [{ stopLoss: 187 }, 'WrongSide', 'stopLoss'],
  [{ side: 'Sell', takeProfit: 187.05 }, 'WrongSide', 'takeProfit'],
  [{ type: 'TrailingStop', trailDistance: 1, takeProfit: 188 }, 'WrongSide', 'takeProfit'],
])('%j is refused with %s on %s', (input, code, field) => {
  expect(previewTestOrder(input).refusal).toMatchObject({ code, details: { field } });
});

const LIMIT = { type: 'Limit', price: 186 };
const CLOSED = { quote: { isSessionOpen: false } };
const STALE = { quote: { isFeedFresh: false } };
const LAST_DAY = { contract: { longCloseBy: NOW + DAY_MS } };
const FULL = { account: { openOrderCount: MAX_OPEN_ORDERS }, exposure: LONG_TWO };

test.each([
  ['an unverified client', {}, { kycState: 'Pending' }, 'NotActive'],
  ['a closed account', {}, { account: { isClosed: true } }, 'NotActive'],
  ['an unlisted symbol', { symbol: 'NONE' }, {}, 'NotFound'],
  ['a halt by operations', LIMIT, { contract: { status: 'Halted' } }, 'ContractNotOpen'],
  ['a halt by the exchange', LIMIT, { quote: { isHalted: true } }, 'ContractNotOpen'],
  ['a Market order out of session', {}, CLOSED, 'SessionClosed'],
  ['a Limit order out of session', LIMIT, CLOSED, null],
  [
    'a Limit order that cannot queue',
    LIMIT,
    { ...CLOSED, contract: { allowsQueueing: false } },
    'SessionClosed',
  ],
  ['a Market order on a stale feed', {}, STALE, 'StalePrices'],
  ['a Market order with no quote', {}, { quote: null }, 'StalePrices'],
  [
    'a trail with no price to start from',
    { type: 'TrailingStop', trailDistance: 1 },
    { quote: null },
    'StalePrices',
  ],
  ['a Limit order on a stale feed', LIMIT, STALE, null],
  ['opening a long on its last day', {}, LAST_DAY, 'CloseOnly'],
  [
    'opening a long just before its last day',
    {},
    { contract: { longCloseBy: NOW + DAY_MS + 1 } },
    null,
  ],
  ["opening a short on the longs' last day", { side: 'Sell' }, LAST_DAY, null],
  [
    "closing a short on the longs' last day",
    {},
    { ...LAST_DAY, exposure: { netQty: -1, avgPrice: 3740 } },
    null,
  ],
  ['an order beyond the limit on open orders', LIMIT, FULL, 'TooManyOpenOrders'],
  ['closing at the limit on open orders', { side: 'Sell', reduceOnly: true }, FULL, null],
])('%s', (_title, input, situation, expectedCode) => {
  expect(previewTestOrder(input, situation).refusal?.code ?? null).toBe(expectedCode);
});

test.each([
  ['closes a long of 2', 2, 0],
  ['reverses a long of 2', 4, 0],
  ['turns a long of 2 into a short of 3', 5, 4_000_000],
])('the required margin of a Sell that %s', (_title, qty, expectedVnd) => {
  const { margin } = previewTestOrder({ side: 'Sell', qty }, { exposure: LONG_TWO });

  expect(margin.requiredMarginVnd).toBe(expectedVnd);
});

test('a refusal for margin carries the shortfall and keeps the figures', () => {
  const { margin, refusal } = previewTestOrder(
    { qty: 3 },
    { contract: { feePerLotVnd: 50_000 }, quote: { ask: 3742 } },
  );

  expect(refusal).toMatchObject({
    code: 'InsufficientMargin',
    details: { shortfallVnd: 2_750_000 },
  });
  expect(margin).toMatchObject({
    requiredMarginVnd: 12_000_000,
    feeVnd: 150_000,
    spreadLossVnd: 600_000,
    freeMarginAfterVnd: -2_750_000,
  });
});

test.each([
  ['flat', { side: 'Buy' }, {}, 2],
  ['with no money', { side: 'Buy' }, { account: { balanceVnd: 0 } }, 0],
  ['with ample money', { side: 'Buy' }, { account: { balanceVnd: 1e11 } }, 100],
  ['reversing a long', { side: 'Sell' }, { exposure: LONG_TWO }, 4],
  [
    'closing with no money',
    { side: 'Sell' },
    { exposure: LONG_TWO, account: { balanceVnd: 0 } },
    2,
  ],
  ['reduce-only', { side: 'Sell', reduceOnly: true }, { exposure: LONG_TWO }, 2],
])('the most lots when %s', (_title, terms, situation, expectedQty) => {
  const { account, market } = buildContext(situation);

  expect(
    getMaxOrderQty(
      { symbol, type: 'Market', price: null, reduceOnly: false, ...terms },
      account,
      market,
    ),
  ).toBe(expectedQty);
});

describe('status transitions', () => {
  test.each([
    ['Pending', 'Fill', 'Filled'],
    ['PartFilled', 'Accept', 'PartFilled'],
    ['PartFilled', 'Reject', 'Cancelled'],
  ])('%s on %s becomes %s', (status, event, expectedStatus) => {
    expect(getNextStatus(status, event)).toBe(expectedStatus);
  });

  test.each(['Filled', 'Cancelled', 'Rejected'])('%s is final', status => {
    expect(() => getNextStatus(status, 'Accept')).toThrow(`invalid in status ${status}`);
  });
});
