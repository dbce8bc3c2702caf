import { runOrderCommand } from '@phusa/backend/orders/runOrderCommand';
import { getIncidents } from '@phusa/backend/store/collections';
import { createPlaceCommand, MAX_OPEN_ORDERS, SECOND_MS } from '@phusa/core';
import { expect, test, vi } from 'vitest';
import { buildContract } from '../../core/test/builders';
import { startTestGateway } from '../support/testGateway';

const { symbol } = buildContract();

async function startWithTrader(profile = {}) {
  const gateway = await startTestGateway();
  return { gateway, trader: await gateway.createTrader(profile) };
}

test('after an outage a waiting Market order is rejected and a Limit order is sent', async () => {
  const { gateway, trader } = await startWithTrader();
  vi.spyOn(gateway.getExchangeClient(), 'sendOrder').mockReturnValue();
  await trader.placeOrder({ id: 'market' });
  await gateway.stop();
  await trader.placeOrder({ id: 'limit', type: 'Limit', price: 186 });

  await gateway.start();

  expect(await trader.listInbox('OrderRejected')).toMatchObject([
    { orderId: 'market', reason: 'ExchangeUnavailable' },
  ]);
  expect(gateway.exchange.listOrders()).toMatchObject([{ price: 3720 }]);
});

test('an order lost on a live connection is sent again once the exchange says that it is unknown', async () => {
  const { gateway, trader } = await startWithTrader();
  vi.spyOn(gateway.getExchangeClient(), 'sendOrder').mockReturnValueOnce();
  await trader.placeOrder({ id: 'a', type: 'Limit', price: 186 });
  expect(gateway.exchange.listOrders()).toEqual([]);

  gateway.clock.advance(5 * SECOND_MS);
  await gateway.drain();

  expect(await trader.readOrder('a')).toMatchObject({ status: 'Working' });
  expect(gateway.exchange.listOrders()).toHaveLength(1);
});

test('a fill and a fall during an outage are booked and stopped out at the next start', async () => {
  const { gateway, trader } = await startWithTrader();
  await trader.placeOrder({ id: 'a', type: 'Limit', price: 186, stopLoss: 185 });
  await gateway.stop();
  await gateway.setPrice(184);

  await gateway.start();

  expect(await trader.readAccount()).toMatchObject({ balanceVnd: 36_000_000, usedMarginVnd: 0 });
});

test('a stop reached during a halt fires when the halt ends', async () => {
  const { gateway, trader } = await startWithTrader();
  await trader.placeOrder({ id: 'a', stopLoss: 186 });
  gateway.exchange.setHalted(symbol, true);

  await gateway.setPrice(185);
  expect(await trader.readOrder('a.stopLoss')).toMatchObject({ firedAt: null });

  gateway.exchange.setHalted(symbol, false);
  await gateway.drain();
  expect(await trader.readOrder('a.stopLoss')).toMatchObject({ status: 'Filled' });
});

test('a fill that matches no order is one incident and changes no account', async () => {
  const { gateway, trader } = await startWithTrader();
  const order = { symbol, side: 'Buy', qty: 1, price: null, timeInForce: 'Day' };
  for (const [index, accountId] of [trader.id, 'nobody', 'not/an/id'].entries()) {
    gateway.getExchangeClient().sendOrder({ ...order, accountId, clientOrderId: `manual${index}` });
  }

  await gateway.drain();
  await gateway.restart();

  const { docs } = await getIncidents(gateway.context.db).orderBy('details.clientOrderId').get();
  expect(docs.map(snapshot => snapshot.data())).toMatchObject([
    { kind: 'UnmatchedFill', userId: trader.id },
    { userId: null },
    { userId: null },
  ]);
  expect(await trader.listFills()).toEqual([]);
});

test('the most open orders can be sent and cancelled in one commit each', async () => {
  const { gateway, trader } = await startWithTrader({ balanceVnd: 1e10 });
  const commands = Array.from({ length: MAX_OPEN_ORDERS }, (_, index) =>
    createPlaceCommand({
      id: `order-${index}`,
      symbol,
      side: 'Buy',
      type: 'Limit',
      qty: 1,
      price: 186,
    }),
  );
  await runOrderCommand(gateway.context, trader, {
    ...commands[0],
    apply: (draft, user) => commands.forEach(command => command.apply(draft, user)),
  });
  await gateway.drain();
  expect(gateway.exchange.listOrders()).toHaveLength(MAX_OPEN_ORDERS);

  await trader.call('cancelAllOrders', {});

  expect(await trader.readAccount()).toMatchObject({ openOrderCount: 0, usedMarginVnd: 0 });
});
