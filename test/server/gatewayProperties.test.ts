import { isOpenOrder, Refusal } from '@phusa/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildContract } from '../../core/test/builders';
import {
  assertAccountInvariants,
  buildAmendRequest,
  buildMarketStep,
  buildPlaceRequest,
  createStepArbitrary,
} from '../../core/test/tradingSteps';
import { startTestGateway } from '../support/testGateway';
import '../support/seedProperties';

const SYMBOLS = ['AAA', 'BBB'];
const STEP_COUNT = 80;

test('the stored books balance after each of many random orders, gaps, cancels and restarts', async () => {
  const contracts = SYMBOLS.map(symbol => buildContract({ symbol, feePerLotVnd: 35_000 }));
  const gateway = await startTestGateway({ contracts });
  const trader = await gateway.createTrader({ balanceVnd: 100_000_000 });
  let orders = [];

  for (const [index, step] of fc.sample(createStepArbitrary(SYMBOLS), STEP_COUNT).entries()) {
    const openOrders = orders.filter(isOpenOrder);
    const order = openOrders[step.orderIndex % openOrders.length];
    const lastTicks = step.symbol && gateway.exchange.getMarket(step.symbol).last;
    const actions = {
      place: () => trader.placeOrder(buildPlaceRequest(step, `order-${index}`, lastTicks)),
      amend: async () => order && trader.call('amendOrder', buildAmendRequest(step, order)),
      cancel: async () => order && trader.call('cancelOrder', { id: order.id }),
      market: () => gateway.setMarket(buildMarketStep(step, lastTicks), step.symbol),
      restart: gateway.restart,
      closeSession() {
        gateway.exchange.setSessionOpen(step.symbol, false);
        return gateway.drain();
      },
    };
    await actions[step.kind]().catch(error => expect(error).toBeInstanceOf(Refusal));

    const [account, fills, ledger] = await Promise.all([
      trader.readAccount(),
      trader.listFills(),
      trader.listLedger(),
    ]);
    orders = await trader.listOrders();
    assertAccountInvariants({
      account,
      orders,
      fills,
      ledger,
      exchangeOrders: gateway.exchange.listOrders(),
    });
    expect(gateway.getStatistics().failedTaskCount).toBe(0);
  }
  expect(orders.filter(order => order.reduceOnly && order.filledQty > 0)).not.toEqual([]);
});
