import { expect, test } from 'vitest';
import {
  applyFillToPosition,
  DAY_MS,
  getExitPnl,
  getExpiryState,
  getProtection,
  getRoundTripPnl,
} from '../src';
import { buildContract } from './builders';
import { createTradingModel } from './tradingModel';

test.each([
  ['opens', [0, 0], ['Sell', 2, 100], [-2, 100], 0],
  ['adds', [1, 100], ['Buy', 3, 101], [4, 100.75], 0],
  ['reduces a long', [4, 100.5], ['Sell', 1, 101], [3, 100.5], 13],
  ['reduces a short', [-4, 100.5], ['Buy', 1, 101], [-3, 100.5], -13],
  ['closes', [-2, 100], ['Buy', 2, 90], [0, 0], 500],
  ['reverses', [1, 100], ['Sell', 3, 98], [-2, 98], -50],
  ['closes below zero', [1, 10], ['Sell', 1, -30], [0, 0], -1000],
])(
  'a fill that %s',
  (_title, [netQty, avgPrice], [side, qty, price], expectedPosition, expectedPnlVnd) => {
    const { position, realisedPnlVnd } = applyFillToPosition(
      { netQty, avgPrice },
      { side, qty, price },
      { tickValueVnd: 25 },
    );

    expect([position.netQty, position.avgPrice]).toEqual(expectedPosition);
    expect(realisedPnlVnd).toBe(expectedPnlVnd);
  },
);

test('an exit is charged one fee and a round trip two', () => {
  const contract = buildContract({ feePerLotVnd: 10_000 });

  expect(getExitPnl({ netQty: -3, avgPrice: 100 }, 2, 95, contract)).toBe(980_000);
  expect(getRoundTripPnl({ side: 'Sell', qty: 2, price: 100 }, 95, contract)).toBe(960_000);
});

test.each([
  [5.01, { daysLeft: 6, noticeDays: null, isCloseOnly: false }],
  [5, { noticeDays: 5 }],
  [2.5, { daysLeft: 3, noticeDays: 5 }],
  [2, { noticeDays: 2, isCloseOnly: false }],
  [1, { noticeDays: 1, isCloseOnly: true, isOverdue: false }],
  [0, { noticeDays: 0, isOverdue: true }],
  [-3, { daysLeft: 0, isCloseOnly: true, isOverdue: true }],
])('%d days before the close-by time', (days, expectedState) => {
  const contract = buildContract();

  expect(getExpiryState(contract, 'Sell', contract.shortCloseBy - days * DAY_MS)).toMatchObject(
    expectedState,
  );
});

test('only armed reduce-only stops protect a position', () => {
  const model = createTradingModel();
  model.placeAndSettle({ id: 'a', side: 'Buy', qty: 4, takeProfit: 190 });
  model.placeAndSettle({
    id: 'trail',
    side: 'Sell',
    type: 'TrailingStop',
    qty: 1,
    trailDistance: 1,
    reduceOnly: true,
  });
  model.placeAndSettle({
    id: 'entry',
    side: 'Buy',
    type: 'Limit',
    qty: 1,
    price: 186,
    stopLoss: 185,
  });

  expect(getProtection(4, model.listOpenOrders())).toMatchObject({
    stops: [{ id: 'trail' }],
    takeProfits: [{ id: 'a.takeProfit' }],
    unprotectedQty: 3,
  });
});
