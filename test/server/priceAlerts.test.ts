import { expect, test } from 'vitest';
import { buildContract } from '../../core/test/builders';
import { startTestGateway } from '../support/testGateway';

const { symbol } = buildContract();

async function startWithAlerts(pricesById) {
  const gateway = await startTestGateway();
  const trader = await gateway.createTrader();
  for (const [id, price] of Object.entries(pricesById)) {
    await trader.call('createAlert', { id, symbol, price });
  }
  return { gateway, trader };
}

test('an alert fires once, on touch, and is deleted', async () => {
  const { gateway, trader } = await startWithAlerts({ above: 188, below: 186 });

  for (const price of [188, 187, 189]) {
    await gateway.setPrice(price);
  }

  expect(await trader.listInbox('PriceAlert')).toMatchObject([{ symbol, price: 3760 }]);
  expect(await trader.listAlerts()).toMatchObject([{ id: 'below', direction: 'Below' }]);
});

test('a deleted alert does not fire', async () => {
  const { gateway, trader } = await startWithAlerts({ a: 186 });

  await trader.call('deleteAlert', { id: 'a' });
  await gateway.setPrice(185);

  expect(await trader.listInbox('PriceAlert')).toEqual([]);
});

test('an alert that was reached while the gateway was down fires at the next start', async () => {
  const { gateway, trader } = await startWithAlerts({ a: 186 });
  await gateway.stop();
  await gateway.setPrice(185);

  await gateway.start();

  expect(await trader.listInbox('PriceAlert')).toHaveLength(1);
  expect(gateway.getStatistics().failedTaskCount).toBe(0);
});

test('repeating an id returns the first alert', async () => {
  const { trader } = await startWithAlerts({ a: 186 });

  expect(await trader.call('createAlert', { id: 'a', symbol, price: 190 })).toMatchObject({
    price: 3720,
  });
});
