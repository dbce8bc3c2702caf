import { getContracts } from '@phusa/backend/store/collections';
import { DAY_MS } from '@phusa/core';
import { expect, test } from 'vitest';
import { buildContract } from '../../core/test/builders';
import { startTestGateway } from '../support/testGateway';

const { symbol, longCloseBy, shortCloseBy } = buildContract();

async function startWithPosition(side) {
  const gateway = await startTestGateway({ startTime: longCloseBy - 6 * DAY_MS });
  const trader = await gateway.createTrader();
  await trader.placeOrder({ id: 'a', side, qty: 2 });
  function moveClock(time) {
    gateway.clock.setTime(time);
    return gateway.drain();
  }
  return { gateway, trader, moveClock };
}

test('a holder is warned 5, 2 and 1 days ahead, once each', async () => {
  const { gateway, trader, moveClock } = await startWithPosition('Buy');

  for (const daysLeft of [5, 4, 2, 1, 0.5]) {
    await moveClock(longCloseBy - daysLeft * DAY_MS);
  }
  await gateway.restart();

  const warnings = await trader.listInbox('ExpiryWarning');
  expect(warnings.map(warning => warning.daysLeft).sort()).toEqual([1, 2, 5]);
});

test('on the last day the orders that would add to a long are cancelled or refused', async () => {
  const { trader, moveClock } = await startWithPosition('Buy');
  await trader.placeOrder({ id: 'entry', type: 'Limit', price: 186 });
  await trader.placeOrder({ id: 'exit', side: 'Sell', type: 'Limit', price: 188 });

  await moveClock(longCloseBy - DAY_MS);

  await expect(trader.placeOrder({ id: 'b' })).rejects.toMatchObject({ code: 'CloseOnly' });
  expect(await trader.readOrder('entry')).toMatchObject({
    status: 'Cancelled',
    rejectReason: 'Expiry',
  });
  expect(await trader.readOrder('exit')).toMatchObject({ status: 'Working' });
});

test("at the longs' close-by time the server closes longs and leaves shorts", async () => {
  const { gateway, trader, moveClock } = await startWithPosition('Buy');
  const shortTrader = await gateway.createTrader();
  await shortTrader.placeOrder({ id: 'a', side: 'Sell' });

  await moveClock(longCloseBy);

  expect(await trader.readPosition(symbol)).toBeUndefined();
  expect(await trader.listInbox('ForcedClose')).toMatchObject([{ qty: 2, origin: 'Expiry' }]);
  expect(gateway.smsTexts).toEqual([expect.stringContaining(symbol)]);
  expect(await shortTrader.readPosition(symbol)).toMatchObject({ netQty: -1 });
});

test('an expired contract becomes Closed only once its last position is closed', async () => {
  const { gateway, trader, moveClock } = await startWithPosition('Sell');
  const readStatus = async () =>
    (await getContracts(gateway.context.db).doc(symbol).get()).get('status');
  gateway.exchange.setSessionOpen(symbol, false);

  await moveClock(shortCloseBy);
  expect(await readStatus()).toBe('Open');

  await gateway.setPrice(187);
  expect(await trader.readPosition(symbol)).toBeUndefined();
  expect(await readStatus()).toBe('Closed');
});

test('Day orders end with the trading day, sent or queued, and other orders stay', async () => {
  const { gateway, trader, moveClock } = await startWithPosition('Sell');
  const limitOrder = { type: 'Limit', price: 186 };
  await trader.placeOrder({ ...limitOrder, id: 'b' });
  await trader.placeOrder({ ...limitOrder, id: 'c', timeInForce: 'Day' });
  gateway.exchange.setSessionOpen(symbol, false);
  await gateway.drain();
  await trader.placeOrder({ ...limitOrder, id: 'd', timeInForce: 'Day' });

  await moveClock(gateway.clock.now() + DAY_MS);

  expect(await Promise.all(['b', 'c', 'd'].map(trader.readOrder))).toMatchObject([
    { status: 'Working' },
    { status: 'Cancelled', rejectReason: 'DayEnded' },
    { status: 'Cancelled', rejectReason: 'DayEnded' },
  ]);
});
