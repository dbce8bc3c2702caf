import { listOrderIdsWrittenSince, type Order } from '@phusa/core';
import type { Firestore } from 'firebase-admin/firestore';
import { decodeStoredAccount, type StoredAccount } from '../../accounts/storedAccount';
import { getOrCreate } from '../../common/getOrCreate';
import { decodeOrders, getOrderRef, queryOpenOrders } from '../../orders/orderStore';
import { getAccounts } from '../../store/collections';

/**
 * Orders are always read after their account, so they are never older than it. If they are
 * newer, the account has changed too, and a commit that rests on them fails its precondition.
 */
export type LoadedAccount = { stored: StoredAccount | null; orders: Order[] };

/** Reads every account that uses margin and every open order. `stored` is null for an account with orders only. */
export async function readActiveAccounts(db: Firestore): Promise<Map<string, LoadedAccount>> {
  const accounts = await getAccounts(db).where('usedMarginVnd', '>', 0).get();
  const openOrders = await queryOpenOrders(db).get();
  const accountsByUserId = new Map<string, LoadedAccount>(
    accounts.docs.map(snapshot => [
      snapshot.id,
      { stored: decodeStoredAccount(snapshot), orders: [] },
    ]),
  );
  for (const order of decodeOrders(openOrders.docs)) {
    getOrCreate(accountsByUserId, order.userId, () => ({ stored: null, orders: [] })).orders.push(
      order,
    );
  }
  return accountsByUserId;
}

export async function readStoredAccount(
  db: Firestore,
  userId: string,
): Promise<StoredAccount | null> {
  return decodeStoredAccount(await getAccounts(db).doc(userId).get());
}

/** Reads at least the orders that have changed between `cached` and `latest`, ended ones included. */
export async function readChangedOrders(
  db: Firestore,
  cached: LoadedAccount,
  { account: latest }: StoredAccount,
): Promise<Order[]> {
  async function readOrders(orderIds: string[]): Promise<Order[]> {
    const orderRefs = orderIds.map(orderId => getOrderRef(db, latest.userId, orderId));
    return orderRefs.length === 0 ? [] : decodeOrders(await db.getAll(...orderRefs));
  }

  const changedIds = listOrderIdsWrittenSince(latest, cached.stored?.account.orderWriteCount ?? 0);
  if (changedIds) {
    return readOrders(changedIds);
  }
  const { docs } = await queryOpenOrders(db).where('userId', '==', latest.userId).get();
  const openOrders = decodeOrders(docs);
  const openIds = new Set(openOrders.map(order => order.id));
  const endedIds = cached.orders.map(order => order.id).filter(orderId => !openIds.has(orderId));
  return [...openOrders, ...(await readOrders(endedIds))];
}
