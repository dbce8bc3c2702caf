import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ContractTriggers } from '../src/gateway/triggers/contractTriggers';
import { buildConditionalOrder } from './conditionalOrder';

const orderId = fc.nat(25).map(String);
const stepArbitrary = fc.oneof(
  fc.record({
    kind: fc.constant('place'),
    id: orderId,
    side: fc.constantFrom('Buy', 'Sell'),
    type: fc.constantFrom('StopLoss', 'TakeProfit', 'TrailingStop'),
    distance: fc.integer({ min: 1, max: 15 }),
  }),
  fc.record({ kind: fc.constant('cancel'), id: orderId }),
  fc.record({
    kind: fc.constant('trade'),
    move: fc.integer({ min: -9, max: 9 }),
    canFire: fc.constantFrom(true, true, false),
  }),
);

/** Moves and tests every order, and returns those that fire. */
function scanOrders(orders, price) {
  return [...orders.values()].filter(order => {
    if (order.type === 'TrailingStop') {
      order.trigger =
        order.side === 'Sell'
          ? Math.max(order.trigger, price - order.trailDistance)
          : Math.min(order.trigger, price + order.trailDistance);
    }
    const firesOnFall = (order.side === 'Sell') !== (order.type === 'TakeProfit');
    return firesOnFall ? price <= order.trigger : price >= order.trigger;
  });
}

test('the index fires the same orders at the same triggers as a scan of all of them', () => {
  const describeOrders = orders => orders.map(({ id, trigger }) => `${id} at ${trigger}`).sort();
  const property = fc.property(fc.array(stepArbitrary, { maxLength: 300, size: 'max' }), steps => {
    const triggers = new ContractTriggers();
    const orders = new Map();
    let price = 0;
    for (const step of steps) {
      if (step.kind === 'trade') {
        price += step.move;
        const expectedOrders = scanOrders(orders, price).filter(() => step.canFire);
        expect(describeOrders(triggers.applyTrade(price, step.canFire))).toEqual(
          describeOrders(expectedOrders),
        );
        expectedOrders.forEach(({ id }) => orders.delete(id));
      } else if (orders.has(step.id)) {
        triggers.syncOrder({ ...orders.get(step.id), status: 'Cancelled' }, price);
        orders.delete(step.id);
      }
      if (step.kind === 'place') {
        orders.set(step.id, buildConditionalOrder(step, price));
        triggers.syncOrder(buildConditionalOrder(step, price), price);
      }
    }
  });
  fc.assert(property, { numRuns: 200 });
});

function createMovedTrail() {
  const order = buildConditionalOrder(
    { id: 'a', side: 'Sell', type: 'TrailingStop', distance: 10 },
    100,
  );
  const triggers = new ContractTriggers();
  triggers.syncOrder(order, 100);
  triggers.applyTrade(120, true);
  return { order, triggers };
}

async function listSavedTriggers(triggers) {
  let savedTriggers;
  await triggers.saveMovedTrails(async orders => {
    savedTriggers = orders.map(order => order.trigger);
  });
  return savedTriggers;
}

test('syncing an older copy of an order does not loosen its trail', () => {
  const { order, triggers } = createMovedTrail();

  triggers.syncOrder(order, 115);

  expect(triggers.applyTrade(110, true)).toMatchObject([{ trigger: 110, trailPeak: 120 }]);
});

test('a moved trail is saved once', async () => {
  const { triggers } = createMovedTrail();

  expect(await listSavedTriggers(triggers)).toEqual([110]);
  expect(await listSavedTriggers(triggers)).toEqual([]);
});

test('a trail whose save failed is saved by the next call', async () => {
  const { triggers } = createMovedTrail();

  await expect(
    triggers.saveMovedTrails(() => Promise.reject(new Error('unavailable'))),
  ).rejects.toThrow();

  expect(await listSavedTriggers(triggers)).toEqual([110]);
});
