import { getContracts } from '@phusa/backend/store/collections';
import { getRiskSettingsRef } from '@phusa/backend/store/settings';
import { expect, test } from 'vitest';
import { buildContract } from '../../core/test/builders';
import { creditSampleDeposit } from '../../dev/bank/creditSampleDeposit';
import { startTestGateway } from '../support/testGateway';

const { symbol } = buildContract();

/** The margin ratio is 133% at 187.00, 100% at 186.50 and 50% at 185.75. */
async function startWithLongOfTen(profile = {}) {
  const gateway = await startTestGateway();
  const trader = await gateway.createTrader(profile);
  await trader.placeOrder({ id: 'a', qty: 10 });
  return { gateway, trader };
}

test('a margin call sends one SMS, across further prices and a restart', async () => {
  const { gateway, trader } = await startWithLongOfTen();

  await gateway.setPrice(186.2);
  await gateway.setPrice(186.1);
  await gateway.restart();
  await gateway.setPrice(186);

  expect(gateway.smsTexts).toEqual([expect.stringContaining('is 80%. Deposit 6,000,000')]);
  expect(await trader.listInbox('MarginCall')).toMatchObject([{ shortfallVnd: 6_000_000 }]);
});

test("an SMS that failed is sent after a restart, in the user's language", async () => {
  const { gateway } = await startWithLongOfTen({ locale: 'vi' });
  gateway.sms.isDown = true;
  await gateway.setPrice(186.2);
  await gateway.stop();

  gateway.sms.isDown = false;
  await gateway.start();

  expect(gateway.smsTexts).toEqual([expect.stringContaining('nop them 6.000.000')]);
});

test('a deposit ends the margin call', async () => {
  const { gateway, trader } = await startWithLongOfTen();
  await gateway.setPrice(186.2);

  await creditSampleDeposit(gateway.context, trader, 20_000_000);
  await gateway.drain();

  expect(await trader.readAccount()).toMatchObject({ marginCallSince: null });
});

test('liquidation closes the open market and leaves the closed one', async () => {
  const large = buildContract({
    symbol: 'LARGE',
    initialMarginVnd: 8_000_000,
    maintenanceMarginVnd: 6_000_000,
  });
  const gateway = await startTestGateway({ contracts: [buildContract(), large] });
  const trader = await gateway.createTrader();
  await trader.placeOrder({ id: 'a', qty: 8 });
  await trader.placeOrder({ id: 'b', symbol: 'LARGE' });
  gateway.exchange.setSessionOpen('LARGE', false);

  await gateway.setPrice(185.3);

  expect(await trader.readPosition(symbol)).toMatchObject({ netQty: 2 });
  expect(await trader.readPosition('LARGE')).toMatchObject({ netQty: 1 });
  expect(await trader.listInbox('ForcedClose')).toMatchObject([
    { symbol, qty: 6, origin: 'Liquidation' },
  ]);
  expect(gateway.smsTexts.filter(text => text.includes('closing positions'))).toHaveLength(1);
});

test('new thresholds apply without a restart', async () => {
  const { gateway, trader } = await startWithLongOfTen();

  await getRiskSettingsRef(gateway.context.db).set({ warningRatio: 2, liquidationRatio: 1.5 });
  await gateway.drain();

  expect(await trader.readPosition(symbol)).toMatchObject({ netQty: 6 });
});

test("a contract's new margin applies without a restart", async () => {
  const { gateway, trader } = await startWithLongOfTen();

  await getContracts(gateway.context.db).doc(symbol).update({ maintenanceMarginVnd: 10_000_000 });

  await expect.poll(() => trader.readPosition(symbol)).toMatchObject({ netQty: 3 });
});
