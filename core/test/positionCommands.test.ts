import { describe, expect, test } from 'vitest';
import {
  createCancelAllCommand,
  createCloseCommand,
  createProtectCommand,
  listOrderIdsWrittenSince,
} from '../src';
import { buildContract } from './builders';
import { createTradingModel } from './tradingModel';

const { symbol } = buildContract();

function openLongOf130() {
  const model = createTradingModel({ balanceVnd: 2_000_000_000 });
  model.placeAndSettle({ id: 'a', side: 'Buy', qty: 100, stopLoss: 180 });
  model.placeAndSettle({ id: 'b', side: 'Buy', qty: 30 });
  return model;
}

describe('closePosition', () => {
  test('splits more than 100 lots into several orders', () => {
    const model = openLongOf130();

    const orders = model.runCommand(createCloseCommand({ id: 'c', symbol, qty: 130 }));
    model.drainReports();

    expect(orders.map(order => order.qty)).toEqual([100, 30]);
    expect(model.getNetQty()).toBe(0);
  });

  test('closes once when its id is repeated', () => {
    const model = openLongOf130();
    const command = createCloseCommand({ id: 'c', symbol, qty: 10 });
    model.runCommand(command);
    model.drainReports();

    expect(model.runCommand(command)).toMatchObject([{ status: 'Filled' }]);
    model.drainReports();
    expect(model.getNetQty()).toBe(120);
  });

  test('places a Limit order when given a price', () => {
    const orders = openLongOf130().runCommand(
      createCloseCommand({ id: 'c', symbol, qty: 1, price: 188 }),
    );

    expect(orders).toMatchObject([{ type: 'Limit', side: 'Sell', price: 3760, reduceOnly: true }]);
  });

  test.each([
    [131, 'ExceedsPosition'],
    [0, 'InvalidOrder'],
    [1e12, 'InvalidOrder'],
  ])('refuses %d lots with %s', (qty, code) => {
    expect(() => openLongOf130().runCommand(createCloseCommand({ id: 'c', symbol, qty }))).toThrow(
      code,
    );
  });
});

describe('protectPosition', () => {
  const protectPosition = (model, request) =>
    model.runCommand(createProtectCommand({ id: 'p', symbol, ...request }));

  test('replaces the legs with pairs that cover every lot', () => {
    const model = openLongOf130();

    protectPosition(model, { stopLoss: 186, takeProfit: 188 });

    expect(model.listOpenOrders().map(({ type, qty }) => [type, qty])).toEqual([
      ['StopLoss', 100],
      ['TakeProfit', 100],
      ['StopLoss', 30],
      ['TakeProfit', 30],
    ]);
  });

  test('its pairs close the position and leave no order', () => {
    const model = openLongOf130();
    protectPosition(model, { stopLoss: 186, takeProfit: 188 });

    model.printMarket({ bid: 188, ask: 188.05, last: 188 });
    model.drainReports();

    expect(model.state.account).toMatchObject({
      exposures: {},
      openOrderCount: 0,
      balanceVnd: 2_260_000_000,
    });
  });

  test('with no prices removes the legs and leaves a trailing stop', () => {
    const model = openLongOf130();
    model.place({
      id: 'trail',
      side: 'Sell',
      type: 'TrailingStop',
      qty: 1,
      trailDistance: 1,
      reduceOnly: true,
    });

    protectPosition(model, {});

    expect(model.listOpenOrders()).toMatchObject([{ id: 'trail' }]);
  });

  test.each([
    [{ stopLoss: 188 }, 'WrongSide', 'stopLoss'],
    [{ stopLoss: 186, takeProfit: 188.01 }, 'OffTick', 'takeProfit'],
  ])('refuses %j with %s on %s', (request, code, field) => {
    expect(() => protectPosition(openLongOf130(), request)).toThrow(
      expect.objectContaining({ code, details: { field } }),
    );
  });
});

test('cancelAllOrders cancels resting and conditional orders', () => {
  const model = openLongOf130();
  model.placeAndSettle({ id: 'c', side: 'Buy', type: 'Limit', qty: 1, price: 186 });

  expect(model.runCommand(createCancelAllCommand())).toEqual({ orderCount: 2 });
  model.drainReports();
  expect(model.listOpenOrders()).toEqual([]);
});

test.each([
  [10, []],
  [8, ['b', 'a']],
  [7, ['a', 'b']],
  [6, null],
])('the orders written since write %d', (orderWriteCount, expectedIds) => {
  const account = { orderWriteCount: 10, recentOrderIds: ['a', 'b', 'a'] };

  expect(listOrderIdsWrittenSince(account, orderWriteCount)).toEqual(expectedIds);
});
