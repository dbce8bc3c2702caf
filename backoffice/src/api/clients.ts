import type { Account, LedgerEntry, Order, User } from '@phusa/core';
import { limit, orderBy, where } from 'firebase/firestore';
import { useList } from './listeners';
import { type Loadable, mapLoadable } from './loadable';
import { type PagedList, usePagedList } from './paging';

export const MONITORED_ACCOUNT_COUNT = 200;

/** `phone` is in E.164 format. */
export function useClientByPhone(phone: string): Loadable<User | null> {
  const source = useList<User>('users', where('phone', '==', phone), limit(1));
  return mapLoadable(source, users => users[0] ?? null);
}

export function useClientOrders(userId: string): PagedList<Order> {
  return usePagedList('orders', where('userId', '==', userId), orderBy('createdAt', 'desc'));
}

export function useClientLedger(userId: string): PagedList<LedgerEntry> {
  return usePagedList('ledger', where('userId', '==', userId), orderBy('sequence', 'desc'));
}

/**
 * Listens to the accounts with the lowest stored margin ratio. The gateway stores a new
 * ratio when a margin call begins, which brings that account into the list.
 */
export function useMonitoredAccounts(): Loadable<Account[]> {
  return useList(
    'accounts',
    where('marginRatio', '!=', null),
    orderBy('marginRatio'),
    limit(MONITORED_ACCOUNT_COUNT),
  );
}
