import { getGatewayStatusRef, getLeaseRef } from '@phusa/backend/service/documents';
import {
  getAccounts,
  getFills,
  getIncidents,
  getOrders,
  getPositions,
} from '@phusa/backend/store/collections';
import { beforeEach, expect, test } from 'vitest';
import { buildMarketUpdate, buildOrder, CONTRACT } from '../exchange/recordingListener';
import { startDeployment } from './deployment';
import { encodeReport } from './venue/orderMessages';
import { createOneShotFilter } from './venue/quickFixSession';

const { symbol } = CONTRACT;
const BALANCE_VND = 50_000_000;

let deployment, venue, gateway, trader;

beforeEach(async () => {
  deployment = await startDeployment([symbol]);
  venue = deployment.venue;
  movePrice(3740);
  trader = await deployment.createTrader(BALANCE_VND);
  gateway = await deployment.startGateway({ POSITION_CHECK_SECONDS: 1 });
  await expect.poll(deployment.arePricesLive).toBe(true);
  return deployment.stop;
});

function movePrice(ticks) {
  venue.exchange.setMarket(symbol, buildMarketUpdate(ticks));
}

function placeOrder(overrides = {}) {
  return trader.call('placeOrder', {
    id: 'a',
    symbol,
    side: 'Buy',
    type: 'Market',
    qty: 1,
    ...overrides,
  });
}

async function readStatuses() {
  const orders = await deployment.readAll(getOrders);
  return Object.fromEntries(orders.map(order => [order.id, order.status]));
}

async function placeRestingOrder() {
  await placeOrder({ type: 'Limit', price: 185 });
  await expect.poll(readStatuses).toEqual({ a: 'Working' });
}

async function expectOneLotBookedOnce() {
  await expect.poll(readStatuses).toEqual({ a: 'Filled' });
  expect(await deployment.readAll(getFills)).toHaveLength(1);
  expect(await deployment.readAll(getPositions)).toMatchObject([{ netQty: 1 }]);
  expect(venue.exchange.listOrders()).toHaveLength(1);
}

test('a bracket order takes its profit and cancels its stop', async () => {
  await placeOrder({ stopLoss: 186, takeProfit: 188 });
  await expect
    .poll(readStatuses)
    .toEqual({ a: 'Filled', 'a.stopLoss': 'Working', 'a.takeProfit': 'Working' });

  movePrice(3761);

  await expect
    .poll(readStatuses)
    .toEqual({ a: 'Filled', 'a.stopLoss': 'Cancelled', 'a.takeProfit': 'Filled' });
  expect(await deployment.readAll(getAccounts)).toMatchObject([
    { balanceVnd: BALANCE_VND + 2_000_000 },
  ]);
  expect(venue.exchange.listPositions()).toEqual([]);
});

test('an amendment and a cancellation reach the exchange', async () => {
  await placeRestingOrder();

  await trader.call('amendOrder', { id: 'a', price: 185.05 });
  await expect.poll(() => deployment.readAll(getOrders)).toMatchObject([{ price: 3701 }]);
  await trader.call('cancelOrder', { id: 'a' });

  await expect.poll(readStatuses).toEqual({ a: 'Cancelled' });
  expect(venue.exchange.listOrders()).toMatchObject([{ price: 3701, status: 'Cancelled' }]);
});

test('a fill during a dropped connection is booked', async () => {
  await placeRestingOrder();

  venue.orders.dropConnection();
  movePrice(3700);

  await expectOneLotBookedOnce();
});

test('a fill lost in a sequence gap is booked', async () => {
  venue.orders.filterOutgoing = createOneShotFilter({ ExecType: 'F' });

  await placeOrder();

  await expectOneLotBookedOnce();
});

test('a limit order lost in a sequence gap reaches the exchange once', async () => {
  venue.orders.filterIncoming = createOneShotFilter({ MsgType: 'D' });

  await placeOrder({ type: 'Limit', price: 187 });

  await expectOneLotBookedOnce();
});

test('a gateway killed just after a fill books it once when restarted', async () => {
  venue.orders.filterOutgoing = createOneShotFilter({ ExecType: 'F' }, text => {
    setImmediate(gateway.kill);
    return text;
  });
  await placeOrder();
  await gateway.exitCode;

  const restarted = await deployment.startGateway();

  await expect.poll(restarted.readHealthState).toBe('healthy');
  await expectOneLotBookedOnce();
});

test('a market order that waited out an outage is rejected, not sent late', async () => {
  await gateway.kill();
  await placeOrder();

  await deployment.startGateway();

  await expect.poll(readStatuses).toEqual({ a: 'Rejected' });
  expect(venue.exchange.listOrders()).toEqual([]);
});

test('a second gateway waits for the lease, and takes over when the first stops', async () => {
  const second = await deployment.startGateway();
  await expect.poll(second.readHealthState).toBe('standby');
  await placeRestingOrder();
  expect(await second.readHealthState()).toBe('standby');

  gateway.sendSignal('SIGTERM');

  await expect.poll(second.readHealthState).toBe('healthy');
});

test('SIGTERM logs out, releases the lease and exits with code 0', async () => {
  const { db } = deployment.context;
  const receivedTypes = [];
  venue.orders.filterIncoming = (text, { MsgType }) => receivedTypes.push(MsgType) && text;

  gateway.sendSignal('SIGTERM');

  expect(await gateway.exitCode).toBe(0);
  expect(receivedTypes).toContain('5');
  expect((await getLeaseRef(db).get()).exists).toBe(false);
  expect((await getGatewayStatusRef(db).get()).get('isExchangeConnected')).toBe(false);
});

test('a fill that matches no order reaches operations', async () => {
  const order = { status: 'Filled', qty: 1, filledQty: 1, price: null };
  const execution = { executionId: 'e1', tradeDate: '2027-01-04', qty: 1, price: 3740 };

  venue.orders.send(
    encodeReport({ ...buildOrder({ accountId: trader.id }), kind: 'Fill', order, execution }),
  );

  await expect
    .poll(() => deployment.readAll(getIncidents))
    .toMatchObject([{ kind: 'UnmatchedFill', symbol }]);
});

test("a position that disagrees with the exchange's reaches operations", async () => {
  await getPositions(deployment.context.db).add({ userId: trader.id, symbol, netQty: 2 });

  await expect
    .poll(() => deployment.readAll(getIncidents))
    .toMatchObject([
      { kind: 'ExchangePositionMismatch', details: { exchangeNetQty: 0, positionNetQty: 2 } },
    ]);
});

test('missing settings stop the gateway and are named', async () => {
  const misconfigured = await deployment.startGateway({ FIX_PASSWORD: '', FIX_ORDER_HOST: '' });

  expect(await misconfigured.exitCode).toBe(78);
  expect(misconfigured.logEntries).toMatchObject([
    {
      severity: 'CRITICAL',
      message: 'Cannot start: FIX_ORDER_HOST is missing, FIX_PASSWORD is missing',
    },
  ]);
});
