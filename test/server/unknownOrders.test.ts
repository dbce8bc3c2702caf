import { getIncidents } from '@phusa/backend/store/collections';
import { SECOND_MS } from '@phusa/core';
import { describe, expect, test, vi } from 'vitest';
import { createSimulatedExchange } from '../../dev/market/simulatedExchange';
import { startTestGateway } from '../support/testGateway';

const RESTING_ORDER = { id: 'a', type: 'Limit', price: 186 };

async function listIncidents({ context }) {
  return (await getIncidents(context.db).get()).docs.map(snapshot => snapshot.data());
}

describe('an accepted order that the exchange calls unknown', () => {
  /** Places a resting order, then restarts the gateway on an exchange that has no record of it. */
  async function startWithUnknownOrder() {
    const gateway = await startTestGateway();
    const trader = await gateway.createTrader();
    await trader.placeOrder(RESTING_ORDER);
    const emptyExchange = createSimulatedExchange({ clock: gateway.clock });
    vi.spyOn(gateway.exchange, 'createClient').mockImplementation(emptyExchange.createClient);
    await gateway.restart();
    return { gateway, trader };
  }

  test('is one incident, however often its status is requested', async () => {
    const { gateway, trader } = await startWithUnknownOrder();

    await gateway.restart();

    const { clientOrderId } = (await trader.readOrder('a')).exchangeOrder;
    expect(await listIncidents(gateway)).toMatchObject([
      { kind: 'UnknownOrder', userId: trader.id, details: { clientOrderId } },
    ]);
  });

  test('stays Working and keeps its margin', async () => {
    const { trader } = await startWithUnknownOrder();

    expect(await trader.readOrder('a')).toMatchObject({ status: 'Working' });
    expect(await trader.readAccount()).toMatchObject({ usedMarginVnd: 4_000_000 });
  });

  test('is found between logons when its cancellation is rejected', async () => {
    const { gateway, trader } = await startWithUnknownOrder();
    const { db } = gateway.context;
    const [logonIncident] = await listIncidents(gateway);
    await getIncidents(db).doc(logonIncident.id).delete();

    await trader.call('cancelOrder', { id: 'a' });

    expect(await listIncidents(gateway)).toMatchObject([{ kind: 'UnknownOrder' }]);
  });
});

test('an order that never reached the exchange is no incident', async () => {
  const gateway = await startTestGateway();
  const trader = await gateway.createTrader();
  vi.spyOn(gateway.getExchangeClient(), 'sendOrder').mockReturnValueOnce();
  await trader.placeOrder(RESTING_ORDER);

  gateway.clock.advance(5 * SECOND_MS);
  await gateway.drain();

  expect(await trader.readOrder('a')).toMatchObject({ status: 'Working' });
  expect(await listIncidents(gateway)).toEqual([]);
});
