import { readMarket } from '@phusa/backend/market/readMarket';
import { getOpenQty, valueAccount } from '@phusa/core';
import { getContext } from '../support/stack';
import { createAccountReader } from '../support/accountReader';

const PRICE_KEYS = ['avgPrice', 'price', 'trigger'];
const PRICE_TOLERANCE = 1e-6;

/** Compares the keys of an `expect` step with the documents that the app would read. */
export async function assertExpectedState(
  { orders = {}, ...expected },
  { user, contract, getOrderId },
) {
  const { db } = getContext();
  const reader = createAccountReader(db, user.id);
  const convertToPrice = ticks => (ticks === null ? null : ticks * contract.tickSize);
  const [account, position, market] = await Promise.all([
    reader.readAccount(),
    reader.readPosition(contract.symbol),
    readMarket(db, [contract.symbol]),
  ]);
  const differences = listDifferences(expected, {
    ...valueAccount(account, market),
    balanceVnd: account.balanceVnd,
    netQty: position?.netQty ?? 0,
    avgPrice: convertToPrice(position?.avgPrice ?? null),
  });

  for (const [storyId, expectedOrder] of Object.entries(orders)) {
    const order = await reader.readOrder(getOrderId(storyId));
    const orderDifferences = order
      ? listDifferences(expectedOrder, {
          ...order,
          openQty: getOpenQty(order),
          price: convertToPrice(order.price),
          trigger: convertToPrice(order.trigger),
        })
      : ['does not exist'];
    differences.push(...orderDifferences.map(difference => `order ${storyId} ${difference}`));
  }
  if (differences.length > 0) {
    throw new Error(differences.join('; '));
  }
}

function listDifferences(expected, actual) {
  return Object.keys(expected)
    .filter(key => !isEqualValue(key, expected[key], actual[key]))
    .map(key => `${key}: expected ${expected[key]}, got ${actual[key]}`);
}

function isEqualValue(key, expected, actual) {
  if (key === 'avgPrice' && actual === null) {
    // A flat account has no average, which a story may write as null or 0.
    return !expected;
  }
  return PRICE_KEYS.includes(key) && expected !== null && actual !== null
    ? Math.abs(expected - actual) <= PRICE_TOLERANCE
    : expected === actual;
}
