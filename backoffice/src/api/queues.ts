import type { BankLink, BankTransaction, Incident, Transfer, User } from '@phusa/core';
import { orderBy, type QueryConstraint, where } from 'firebase/firestore';
import { type PagedList, usePagedList } from './paging';

type QueueItems = {
  kyc: User;
  bankLinks: BankLink;
  deposits: BankTransaction;
  withdrawals: Transfer;
  incidents: Incident;
};

export type QueueName = keyof QueueItems;

const QUERIES: Record<QueueName, [path: string, ...QueryConstraint[]]> = {
  kyc: ['users', where('kycState', '==', 'Pending'), orderBy('application.submittedAt')],
  bankLinks: [
    'bankLinks',
    where('verified', '==', false),
    where('rejectionReason', '==', null),
    orderBy('createdAt'),
  ],
  deposits: ['bankTransactions', where('status', '==', 'Unmatched'), orderBy('createdAt')],
  withdrawals: [
    'transfers',
    where('status', 'in', ['Requested', 'Processing']),
    orderBy('createdAt'),
  ],
  incidents: ['incidents', where('isResolved', '==', false), orderBy('createdAt')],
};

/** Listens to the items that wait for operations, oldest first. */
export function useQueue<Name extends QueueName>(name: Name): PagedList<QueueItems[Name]> {
  const [path, ...constraints]: (typeof QUERIES)[QueueName] = QUERIES[name];
  return usePagedList(path, ...constraints);
}
