import { describe, expect, test } from 'vitest';
import { DAY_MS, MARKET_ORDER_TIMEOUT_MS } from '../src';
import { createTradingModel, START_TIME } from './tradingModel';

const RESTING_BUY = { id: 'a', side: 'Buy', type: 'Limit', qty: 3, price: 186 };
const ONE_LOT_AT_186 = { bid: 185.95, ask: 186, last: 186, size: 1 };

/** Answers the one waiting message with a report of `kind`, in place of the exchange. */
function answerMessage(model, kind) {
  const [{ request }] = model.wire.messages.splice(0);
  model.runReview({ reports: [{ ...request, kind, reason: 'test' }] });
}

describe('reports out of order', () => {
  test('a cancel report that overtakes a fill frees no margin', () => {
    const model = createTradingModel();
    model.placeAndSettle(RESTING_BUY);
    model.cancel('a');
    model.printMarket(ONE_LOT_AT_186);
    const [fill, cancelled] = model.takeReports();

    model.runReview({ reports: [cancelled] });
    expect(model.state.account.usedMarginVnd).toBe(12_000_000);

    model.runReview({ reports: [fill] });
    expect(model.state.orders.a).toMatchObject({ status: 'Cancelled', filledQty: 1 });
  });

  test('a cancel report that overtakes a fill does not let an exit be sent twice', () => {
    const model = createTradingModel();
    model.placeAndSettle({ id: 'a', side: 'Buy', qty: 2 });
    model.placeAndSettle({
      id: 'x',
      side: 'Sell',
      type: 'Limit',
      qty: 2,
      price: 188,
      reduceOnly: true,
    });
    model.place({ id: 'close', side: 'Sell', qty: 2, reduceOnly: true });
    model.printMarket({ bid: 188, ask: 188.05, last: 188, size: 1 });
    model.printMarket({ bid: 187, ask: 187.05, last: 187 });

    model.drainReports(reports => reports.toReversed());

    expect(model.getNetQty()).toBe(0);
    expect(model.state.orders.close).toMatchObject({ status: 'Filled', filledQty: 1 });
  });

  test('a fill that overtakes Replaced applies the amendment', () => {
    const model = createTradingModel();
    model.placeAndSettle(RESTING_BUY);
    model.amend({ id: 'a', price: 187, qty: 5 });

    model.drainReports(reports => reports.toReversed());

    expect(model.state.orders.a).toMatchObject({ status: 'Filled', qty: 5, price: 3740 });
  });

  test("legs cover an entry's fill that beats its cancel after the position was closed", () => {
    const model = createTradingModel();
    model.placeAndSettle({ ...RESTING_BUY, stopLoss: 185 });
    model.printMarket(ONE_LOT_AT_186);
    model.drainReports();
    model.place({ id: 'close', side: 'Sell', qty: 1, reduceOnly: true });
    model.runReview();
    model.runReview({ reports: model.takeReports() });

    model.printMarket(ONE_LOT_AT_186);
    model.drainReports();

    expect(model.listOpenOrders()).toMatchObject([{ id: 'a.stopLoss', isArmed: true, qty: 1 }]);
  });

  test('a fill of an ended order is returned as unmatched and not booked', () => {
    const model = createTradingModel();
    model.placeAndSettle({ id: 'a', side: 'Buy', qty: 1 });

    expect(model.runReview({ reports: model.reportHistory })).toMatchObject([{ kind: 'Fill' }]);
    expect(model.getNetQty()).toBe(1);
  });

  test('an execution id that recurs on another trade date is another fill', () => {
    const model = createTradingModel();
    model.placeAndSettle(RESTING_BUY);
    model.printMarket(ONE_LOT_AT_186);
    model.clock.advance(DAY_MS);
    model.printMarket(ONE_LOT_AT_186);

    model.drainReports(fills =>
      fills.map(fill => ({ ...fill, execution: { ...fill.execution, executionId: '1' } })),
    );

    expect(model.getNetQty()).toBe(2);
  });
});

describe('requests', () => {
  test('an amendment holds the larger margin until it is answered, even if a cancel follows it', () => {
    const model = createTradingModel();
    model.placeAndSettle(RESTING_BUY);
    model.amend({ id: 'a', qty: 5 });
    model.runReview();
    model.cancel('a');

    expect(model.state.account.usedMarginVnd).toBe(20_000_000);
  });

  test('a second amendment is refused until the first is answered', () => {
    const model = createTradingModel();
    model.placeAndSettle(RESTING_BUY);
    model.amend({ id: 'a', qty: 1 });

    expect(() => model.amend({ id: 'a', qty: 2 })).toThrow('AmendPending');
  });

  test.each([
    ['AmendRejected', model => model.amend({ id: 'a', qty: 5, price: 185 })],
    ['CancelRejected', model => model.cancel('a')],
  ])('%s leaves the order as it was', (kind, sendRequest) => {
    const model = createTradingModel();
    model.placeAndSettle(RESTING_BUY);
    sendRequest(model);
    model.runReview();

    answerMessage(model, 'RequestRejected');

    expect(model.state.orders.a).toMatchObject({
      status: 'Working',
      price: 3720,
      pendingRequest: null,
    });
    expect(model.state.account.usedMarginVnd).toBe(12_000_000);
    expect(model.state.notices).toMatchObject([{ kind }]);
  });

  test("the server's own rejected cancel is repeated only after a status request", () => {
    const model = createTradingModel();
    model.placeAndSettle({ ...RESTING_BUY, timeInForce: 'Day' });
    model.clock.advance(DAY_MS);
    model.runReview();
    answerMessage(model, 'RequestRejected');
    expect(model.wire.messages).toEqual([]);

    model.requestStatuses();
    model.drainReports();

    expect(model.state.orders.a).toMatchObject({ status: 'Cancelled', rejectReason: 'DayEnded' });
  });

  test('a rejected entry frees its margin and cancels its legs', () => {
    const model = createTradingModel();
    model.place({ ...RESTING_BUY, stopLoss: 185 });
    model.runReview();

    answerMessage(model, 'Rejected');

    expect(model.state.notices).toMatchObject([
      {
        kind: 'OrderCancelled',
        orderId: 'a.stopLoss',
        orderType: 'StopLoss',
        reason: 'EntryEnded',
      },
      { kind: 'OrderRejected', orderId: 'a' },
    ]);
    expect(model.state.account.usedMarginVnd).toBe(0);
  });

  test('a stop is given up only after its third rejection', () => {
    const model = createTradingModel();
    model.placeAndSettle({ id: 'a', side: 'Buy', qty: 1, stopLoss: 186 });

    const statuses = [1, 2, 3].map(() => {
      model.printMarket(ONE_LOT_AT_186);
      answerMessage(model, 'Rejected');
      return model.state.orders['a.stopLoss'].status;
    });

    expect(statuses).toEqual(['Working', 'Working', 'Rejected']);
  });
});

describe('a claimed message that never reached the exchange', () => {
  function recoverFromLoss(model) {
    model.runReview();
    model.wire.messages.length = 0;
    model.runReview();
    expect(model.wire.messages, 'messages resent before a status request').toEqual([]);
    model.requestStatuses();
    model.drainReports(reports => [...reports, ...reports]);
  }

  test('a Limit order is sent again, once', () => {
    const model = createTradingModel();
    model.place(RESTING_BUY);

    recoverFromLoss(model);

    expect(model.exchange.listOrders()).toMatchObject([{ status: 'Working' }]);
  });

  test('a Market order is rejected', () => {
    const model = createTradingModel();
    model.place({ id: 'a', side: 'Buy', qty: 1 });

    recoverFromLoss(model);

    expect(model.state.orders.a).toMatchObject({
      status: 'Rejected',
      rejectReason: 'ExchangeUnavailable',
    });
  });

  test('a fired stop is sent again', () => {
    const model = createTradingModel();
    model.placeAndSettle({ id: 'a', side: 'Buy', qty: 1, stopLoss: 186 });
    model.printMarket(ONE_LOT_AT_186);

    recoverFromLoss(model);

    expect(model.getNetQty()).toBe(0);
  });

  test.each([
    ['a cancel', model => model.cancel('a'), { status: 'Cancelled' }],
    ['an amendment', model => model.amend({ id: 'a', price: 185 }), { price: 3700 }],
  ])('%s is sent again', (_title, sendRequest, expectedOrder) => {
    const model = createTradingModel();
    model.placeAndSettle(RESTING_BUY);
    sendRequest(model);

    recoverFromLoss(model);

    expect(model.state.orders.a).toMatchObject(expectedOrder);
  });
});

test.each([
  ['while disconnected', 0, null],
  ['after a reconnection', 1000, START_TIME + 1000],
  ['after the timeout', MARKET_ORDER_TIMEOUT_MS + 1, START_TIME],
])('an unsent Market order is rejected %s', (_title, elapsedMs, connectedSince) => {
  const model = createTradingModel();
  model.place({ id: 'a', side: 'Buy', qty: 1 });
  model.clock.advance(elapsedMs);

  model.runReview({ connectedSince });

  expect(model.state.orders.a.status).toBe('Rejected');
  expect(model.wire.messages).toEqual([]);
});
