import {
  getAccounts,
  getContracts,
  getIncidents,
  getPositions,
} from '@phusa/backend/store/collections';
import { readMarket } from '@phusa/backend/market/readMarket';
import { getListingTerms, getUserScopedId } from '@phusa/core';
import { expect, test } from 'vitest';
import { DEFAULT_MARKET, drainGateway, listTestContract, setMarket } from '../support/market';
import { getContext } from '../support/stack';
import { startTestGateway } from '../support/testGateway';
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

async function openPosition(balanceVnd) {
  const staff = await createTestUser({ roles: ['operations'] });
  const client = await createTestUser({ balanceVnd });
  const terms = getListingTerms(await listTestContract());
  await client.call('placeOrder', {
    id: 'a',
    symbol: terms.symbol,
    side: 'Buy',
    type: 'Market',
    qty: 1,
  });
  await drainGateway();
  return { staff, client, terms };
}

test('a contract in which an order has filled cannot be Closed', async () => {
  const { staff, terms } = await openPosition(5_000_000);
  const { symbol } = terms;
  await staff.call('setContractStatus', { symbol, expectedStatus: 'Open', status: 'Halted' });
  const request = { symbol, expectedStatus: 'Halted', status: 'Closed' };

  await expect(staff.call('setContractStatus', request)).rejects.toMatchObject({
    code: 'ContractInUse',
  });
});

test('a contract that was Closed under an order in flight is Halted again, with an incident', async () => {
  const gateway = await startTestGateway();
  const { db } = gateway.context;
  const trader = await gateway.createTrader();
  const { symbol } = await trader.placeOrder({ id: 'a', type: 'Limit', price: 186 });
  const contractRef = getContracts(db).doc(symbol);

  await contractRef.update({ status: 'Closed' });
  await gateway.restart();

  expect((await contractRef.get()).get('status')).toBe('Halted');
  expect((await getIncidents(db).get()).docs.map(incident => incident.data())).toMatchObject([
    { kind: 'ExposureInClosedContract', userId: trader.id, symbol },
  ]);
});

test('a margin rise that starts a margin call stores the ratio by which accounts are listed', async () => {
  const { staff, client, terms } = await openPosition(4_500_000);
  const raisedTerms = { ...terms, initialMargin: 240, maintenanceMargin: 240 };

  await staff.call('saveContracts', { changes: [{ expected: terms, terms: raisedTerms }] });

  const accountRef = getAccounts(getContext().db).doc(client.id);
  await expect.poll(async () => (await accountRef.get()).get('marginRatio')).toBeLessThan(1);
});
