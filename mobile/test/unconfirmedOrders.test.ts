import { Refusal } from '@phusa/core';
import { isOutcomeUnknown, reduceUnconfirmedOrders } from '../src/store/unconfirmedOrders';

const SENT = {
  type: 'sent',
  id: 'a',
  order: { command: 'placeOrder', symbol: 'KCEH27', side: 'Buy', qty: 1 },
};
const PLACED = { type: 'placed', id: 'a', order: { id: 'a', qty: 1 } };
const REFUSED = { type: 'refused', id: 'a', refusal: new Refusal('StalePrices') };
const DISMISSED = { type: 'dismissed', id: 'a' };

function applyActions(...actions) {
  return actions.reduce(reduceUnconfirmedOrders, []);
}

test('a refusal of the only request settles the order', () => {
  const [entry] = applyActions(SENT, REFUSED);

  expect(entry.refusal).toBe(REFUSED.refusal);
});

test('a refused retry leaves the outcome of the first request unknown', () => {
  const [entry] = applyActions(SENT, SENT, REFUSED);

  expect(isOutcomeUnknown(entry)).toBe(true);
});

test('an edited retry reports the order that the server holds', () => {
  const editedRetry = { ...SENT, order: { ...SENT.order, qty: 5 } };

  expect(applyActions(SENT, editedRetry, PLACED)).toMatchObject([{ placedOrder: { qty: 1 } }]);
});

test('a late reply does not restore a dismissed entry', () => {
  expect(applyActions(SENT, PLACED, DISMISSED, PLACED)).toEqual([]);
});
