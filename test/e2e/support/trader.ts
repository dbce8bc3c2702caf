import { randomUUID } from 'node:crypto';
import { getOrders } from '@phusa/backend/store/collections';
import { drainGateway, listTestContract } from '../../support/market';
import { getContext } from '../../support/stack';
import { createTestUser } from '../../support/users';

/** Returns a funded user and a contract of their own, quoted 186.95 / 187.00. */
export async function createTrader(profile = {}, contractOverrides = {}) {
  const [user, contract] = await Promise.all([
    createTestUser({ balanceVnd: 100_000_000, ...profile }),
    listTestContract(contractOverrides),
  ]);
  const { symbol } = contract;
  return {
    user,
    contract,
    symbol,
    /** Places a Market Buy of one lot unless `terms` says otherwise, and waits for the gateway. */
    async placeOrder(terms = {}) {
      const request = { id: randomUUID(), symbol, side: 'Buy', type: 'Market', qty: 1, ...terms };
      const order = await user.call('placeOrder', request);
      await drainGateway();
      return order;
    },
    async readOrders() {
      const snapshot = await getOrders(getContext().db).where('userId', '==', user.id).get();
      return snapshot.docs.map(document => document.data());
    },
  };
}
