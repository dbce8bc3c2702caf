import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  convertPriceToTicks,
  estimateMargin,
  MAX_ORDER_QTY,
  SIDES,
  sizeByRisk,
  valueAccount,
} from '../src';
import { buildContract, buildQuote } from './builders';

const contract = buildContract({ feePerLotVnd: 150_000 });

describe('estimateMargin', () => {
  function estimatePosition(overrides, warningRatio = 1) {
    const position = { contract, side: 'Buy', qty: 2, price: 3740, leverage: 'Max', ...overrides };
    return estimateMargin(position, warningRatio);
  }

  test('margins and fees are per lot', () => {
    expect(estimatePosition({ qty: 3 })).toMatchObject({
      initialMarginVnd: 12_000_000,
      maintenanceMarginVnd: 9_000_000,
      roundTripFeeVnd: 900_000,
    });
  });

  test.each([
    ['corn in cents', 5000, 0.25, 0.01, 26_100, 477.75, 47_775, 1_246_927_500],
    ['rubber in yen', 5000, 0.1, 1, 187, 320, 3_200_000, 598_400_000],
    ['palm oil in ringgit', 25, 1, 1, 6231, 3900, 195_000, 1_215_045_000],
    ['crude below zero', 1000, 0.01, 1, 26_100, -37.63, 75_260, 1_964_286_000],
  ])(
    'the notional of two lots of %s',
    (_, contractSize, tickSize, quoteScale, vndPerUnit, price, notional, notionalVnd) => {
      const exchangeRate = { vndPerUnit, date: '2027-01-04' };
      const estimate = estimatePosition({
        contract: buildContract({ contractSize, tickSize, quoteScale, exchangeRate }),
        price: convertPriceToTicks(price, tickSize),
      });
      expect(estimate).toMatchObject({ notional: expect.closeTo(notional), notionalVnd });
    },
  );

  test.each([
    ['Max', 8_000_000],
    [2, 374_000_000],
    [1000, 8_000_000],
  ])('at leverage %s the capital is %d', (leverage, capitalVnd) => {
    expect(estimatePosition({ leverage }).capitalVnd).toBe(capitalVnd);
  });

  test.each([
    ['Buy', 1, -11],
    ['Sell', 1, 11],
    ['Buy', 1.2, -5],
    ['Buy', 2, 0],
  ])('a %s at warning ratio %d is called after a move of %d ticks', (side, warningRatio, move) => {
    expect(estimatePosition({ side }, warningRatio).marginCall).toMatchObject({
      move,
      price: 3740 + move,
    });
  });

  test('there is no margin call where the price would have to be negative', () => {
    expect(estimatePosition({ price: 5 }).marginCall).toBeNull();
  });

  test('the margin call is at the first tick where the margin ratio is below 100%', () => {
    const positions = fc.record({
      side: fc.constantFrom(...SIDES),
      qty: fc.integer({ min: 1, max: MAX_ORDER_QTY }),
      price: fc.integer({ min: 100, max: 50_000 }),
      leverage: fc.constantFrom('Max', 2, 5),
    });
    fc.assert(
      fc.property(positions, position => {
        const { capitalVnd, marginCall } = estimatePosition(position);
        const direction = position.side === 'Buy' ? 1 : -1;
        const netQty = direction * position.qty;
        const exposure = { netQty, avgPrice: position.price, openBuyQty: 0, openSellQty: 0 };
        const getMarginRatio = last =>
          valueAccount(
            { balanceVnd: capitalVnd, exposures: { [contract.symbol]: exposure } },
            {
              contracts: new Map([[contract.symbol, contract]]),
              quotes: new Map([[contract.symbol, buildQuote({ last })]]),
            },
          ).marginRatio;
        expect(getMarginRatio(marginCall.price)).toBeLessThan(1);
        expect(getMarginRatio(marginCall.price + direction)).toBeGreaterThanOrEqual(1);
      }),
    );
  });
});

describe('sizeByRisk', () => {
  const plan = { contract, side: 'Buy', price: 3740, stopLoss: 3730, maxLossVnd: 5_000_000 };

  test('the loss per lot includes the fees of opening and closing', () => {
    expect(sizeByRisk(plan).lossPerLotVnd).toBe(1_300_000);
  });

  test.each([
    [1_299_999, 0],
    [5_199_999, 3],
    [5_200_000, 4],
    [100_000_000_000, MAX_ORDER_QTY],
  ])('a loss of at most %d allows %d lots', (maxLossVnd, qty) => {
    expect(sizeByRisk({ ...plan, maxLossVnd }).qty).toBe(qty);
  });

  test('a short position mirrors a long one', () => {
    expect(sizeByRisk({ ...plan, side: 'Sell', stopLoss: 3750 })).toEqual(sizeByRisk(plan));
  });

  test.each([
    ['Buy', 3740],
    ['Buy', 3741],
    ['Sell', 3739],
  ])('a %s at 3740 cannot have its stop at %d', (side, stopLoss) => {
    expect(sizeByRisk({ ...plan, side, stopLoss })).toBeNull();
  });
});
