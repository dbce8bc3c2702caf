import { getPositions } from '@phusa/backend/store/collections';
import { readMarket } from '@phusa/backend/market/readMarket';
import { getListingTerms, getUserScopedId } from '@phusa/core';
import { expect, test } from 'vitest';
import { DEFAULT_MARKET, listTestContract, setMarket } from '../support/market';
import { getContext } from '../support/stack';
import { createTestUser } from '../support/users';

test('the running gateway quotes an imported contract and fills an order in it', async () => {
  const { db } = getContext();
  const staff = await createTestUser({ roles: ['operations'] });
  const client = await createTestUser({ balanceVnd: 50_000_000 });
  const otherMonth = await listTestContract();
  const symbol = `${otherMonth.productCode}X99`;
  const terms = { ...getListingTerms(otherMonth), symbol };

  await staff.call('saveContracts', { changes: [{ expected: null, terms }] });

  await expect.poll(async () => (await readMarket(db, [])).quotes.has(symbol)).toBe(true);
  await setMarket(terms, DEFAULT_MARKET);
  await client.call('placeOrder', { id: 'a', symbol, side: 'Buy', type: 'Market', qty: 1 });
  const positionRef = getPositions(db).doc(getUserScopedId(client.id, symbol));
  await expect.poll(async () => (await positionRef.get()).get('netQty')).toBe(1);
});
