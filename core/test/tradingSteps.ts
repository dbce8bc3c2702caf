import fc from 'fast-check';
import { expect } from 'vitest';
import {
  getClosableQty,
  getExposure,
  getOpenQty,
  getSideSign,
  isOpenOrder,
  ORDER_TYPES,
  SIDES,
} from '../src';

const TICK_SIZE = 0.05;

const offset = fc.integer({ min: -3, max: 12 });
const optionalOffset = fc.option(offset, { freq: 2 });
const qty = fc.integer({ min: 1, max: 4 });

/** Returns random things that a client, the market or the gateway does. Prices are offsets in ticks from the last trade. */
export function createStepArbitrary(symbols: string[], orderOverrides = {}) {
  const symbol = fc.constantFrom(...symbols);
  const defineStep = (weight, kind, fields) => ({
    weight,
    arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
  });
  return fc.oneof(
    defineStep(12, 'place', {
      symbol,
      qty,
      offset,
      side: fc.constantFrom(...SIDES),
      type: fc.constantFrom('Market', 'Limit', ...ORDER_TYPES),
      reduceOnly: fc.boolean(),
      stopLossOffset: optionalOffset,
      takeProfitOffset: optionalOffset,
      ...orderOverrides,
    }),
    defineStep(7, 'market', {
      symbol,
      moveTicks: fc.oneof(fc.integer({ min: -6, max: 6 }), fc.integer({ min: -40, max: 40 })),
      size: fc.constantFrom(1, 2, 3, 1000),
    }),
    defineStep(3, 'amend', {
      orderIndex: fc.nat(),
      qty,
      moveTicks: fc.integer({ min: -6, max: 6 }),
    }),
    defineStep(2, 'cancel', { orderIndex: fc.nat() }),
    defineStep(1, 'closeSession', { symbol }),
    defineStep(1, 'restart', {}),
  );
}

export function buildPlaceRequest(step, id: string, lastTicks: number) {
  const { symbol, side, type, reduceOnly } = step;
  const sign = getSideSign(side);
  const entryOffsets = { Market: 0, Limit: -1, TakeProfit: -1, StopLoss: 1, TrailingStop: 1 };
  const entryTicks = lastTicks + sign * entryOffsets[type] * step.offset;
  const getLegPrice = (legOffset, direction) =>
    legOffset === null || reduceOnly ? null : (entryTicks + direction * legOffset) * TICK_SIZE;
  return {
    id,
    symbol,
    side,
    type,
    reduceOnly,
    qty: step.qty,
    price: type === 'Limit' ? entryTicks * TICK_SIZE : null,
    trigger: type === 'StopLoss' || type === 'TakeProfit' ? entryTicks * TICK_SIZE : null,
    trailDistance: type === 'TrailingStop' ? step.offset * TICK_SIZE : null,
    stopLoss: getLegPrice(step.stopLossOffset, -sign),
    takeProfit: getLegPrice(step.takeProfitOffset, sign),
  };
}

export function buildAmendRequest(step, order) {
  const movePrice = ticks => (ticks === null ? null : (ticks + step.moveTicks) * TICK_SIZE);
  const trigger = order.type === 'TrailingStop' ? null : movePrice(order.trigger);
  return { id: order.id, qty: step.qty, price: movePrice(order.price), trigger };
}

export function buildMarketStep({ moveTicks, size }, lastTicks: number) {
  const last = (lastTicks + moveTicks) * TICK_SIZE;
  return { bid: last - TICK_SIZE, ask: last, last, size };
}

/** Asserts what must hold of an account whenever the gateway has nothing left to do. */
export function assertAccountInvariants({ account, orders, fills, ledger, exchangeOrders }) {
  const sumBy = (items, getValue) => items.reduce((total, item) => total + getValue(item), 0);
  const openOrders = orders.filter(isOpenOrder);

  expect(account.balanceVnd).toBe(sumBy(ledger, entry => entry.amountVnd));
  expect(account.openOrderCount).toBe(openOrders.length);
  expect(
    exchangeOrders
      .filter(order => order.status === 'Working')
      .map(order => order.clientOrderId)
      .sort(),
  ).toEqual(openOrders.flatMap(order => order.exchangeOrder?.clientOrderId ?? []).sort());

  for (const symbol of new Set(orders.map(order => order.symbol))) {
    const inSymbol = items => items.filter(item => item.symbol === symbol);
    const sumPlainQty = side =>
      sumBy(
        inSymbol(openOrders).filter(order => order.side === side && !order.reduceOnly),
        getOpenQty,
      );
    const exposure = getExposure(account, symbol);
    expect(exposure).toMatchObject({
      netQty: sumBy(inSymbol(fills), fill => getSideSign(fill.side) * fill.qty),
      openBuyQty: sumPlainQty('Buy'),
      openSellQty: sumPlainQty('Sell'),
    });
    expect(exposure.netQty).toBe(
      sumBy(inSymbol(exchangeOrders), order => getSideSign(order.side) * order.filledQty),
    );
  }

  for (const order of openOrders) {
    expect(order).toMatchObject({ pendingRequest: null, isDue: false });
    if (!order.isArmed) {
      expect(openOrders.map(({ id }) => id)).toContain(order.parentId);
    } else if (order.reduceOnly) {
      expect(getOpenQty(order)).toBeGreaterThan(0);
      expect(getOpenQty(order)).toBeLessThanOrEqual(
        getClosableQty(getExposure(account, order.symbol), order.side),
      );
    }
  }
}

/** Asserts that no fill of a reduce-only order opened a lot. `reports` are in the exchange's order. */
export function assertReduceOnlyNeverOpened({ orders, fills, reports }) {
  const netQtys = {};
  for (const { symbol, side, execution } of reports.filter(report => report.kind === 'Fill')) {
    const { orderId } = fills.find(fill => fill.executionId === execution.executionId);
    const netQty = netQtys[symbol] ?? 0;
    if (orders.find(order => order.id === orderId).reduceOnly) {
      expect(execution.qty, `fill of ${orderId}`).toBeLessThanOrEqual(
        getClosableQty({ netQty }, side),
      );
    }
    netQtys[symbol] = netQty + getSideSign(side) * execution.qty;
  }
}
