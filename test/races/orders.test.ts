import { expect, test } from 'vitest';
import { createAccountReader } from '../support/accountReader';
import { drainGateway, listTestContract } from '../support/market';
import { getContext } from '../support/stack';
import { createTestUser } from '../support/users';

/** Places a one-lot order that fills at once for each of `ids`, with margin for 40 lots. */
async function placeSimultaneously(ids: string[]) {
  const [user, { symbol }] = await Promise.all([
    createTestUser({ balanceVnd: 160_000_000 }),
    listTestContract(),
  ]);
  const order = { symbol, side: 'Buy', type: 'Limit', qty: 1, price: 187 };
  const results = await Promise.allSettled(
    ids.map(id => user.call('placeOrder', { ...order, id })),
  );
  await drainGateway();
  const account = await createAccountReader(getContext().db, user.id).readAccount();
  const failures = results
    .filter(({ status }) => status === 'rejected')
    .map(({ reason }) => reason.message);
  return {
    failures,
    netQty: account.exposures[symbol].netQty,
    freeMarginVnd: account.freeMarginVnd,
  };
}

test('of 50 simultaneous orders on one account, none errors and none overspends', async () => {
  const ids = Array.from({ length: 50 }, (_, index) => `order-${index}`);

  expect(await placeSimultaneously(ids)).toEqual({
    failures: Array(10).fill('InsufficientMargin'),
    netQty: 40,
    freeMarginVnd: 0,
  });
});

test('an order sent eight times at once is placed once', async () => {
  expect(await placeSimultaneously(Array(8).fill('a'))).toMatchObject({ failures: [], netQty: 1 });
});
