import { type Account, isOpenOrder, type Order } from '@phusa/core';
import type { Firestore } from 'firebase-admin/firestore';
import type { StoredAccount } from '../../accounts/storedAccount';
import { type LoadedAccount, readChangedOrders, readStoredAccount } from './loadAccounts';

/** The gateway's copy of one account and its open orders. */
export type CachedAccount = {
  /** The newest version seen, whose orders may not be loaded yet. */
  getLatestAccount: () => Account | null;
  listOpenOrders: () => Order[];
  /** Notes a version that a listener or a sweep saw. An older one is ignored. */
  observe: (stored: StoredAccount | null) => void;
  /** Makes the next `refresh` read the account. */
  invalidate: () => void;
  /** Brings the orders up to the newest version and returns it, or null if there is no such account. */
  refresh: () => Promise<StoredAccount | null>;
  /** Records a version together with the orders that changed up to it. */
  update: (loaded: LoadedAccount) => void;
};

export function createCachedAccount(
  db: Firestore,
  userId: string,
  onOrderChange: (order: Order) => void,
): CachedAccount {
  const openOrders = new Map<string, Order>();
  let current: StoredAccount | null = null;
  let latest: StoredAccount | null = null;
  let isInvalid = false;

  const listOpenOrders = (): Order[] => [...openOrders.values()];

  function observe(stored: StoredAccount | null): void {
    if (stored && (!latest || stored.updateTime > latest.updateTime)) {
      latest = stored;
    }
  }

  function update({ stored, orders }: LoadedAccount): void {
    current = stored;
    observe(stored);
    for (const order of orders) {
      if (isOpenOrder(order)) {
        openOrders.set(order.id, order);
      } else {
        openOrders.delete(order.id);
      }
      onOrderChange(order);
    }
  }

  return {
    getLatestAccount: () => latest?.account ?? null,
    listOpenOrders,
    observe,
    update,
    invalidate() {
      isInvalid = true;
    },
    async refresh() {
      if (isInvalid || !latest) {
        isInvalid = false;
        observe(await readStoredAccount(db, userId));
      }
      const stored = latest;
      if (stored && stored !== current) {
        const orders = await readChangedOrders(
          db,
          { stored: current, orders: listOpenOrders() },
          stored,
        );
        update({ stored, orders });
      }
      return stored;
    },
  };
}
