import type { Account, BankTransaction, Transfer } from '@phusa/core';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { AccountDecision } from '../accounts/updateAccount';
import type { BackendContext } from '../context';
import { getTransfers } from './collections';
import { postTransfer } from './postTransfer';

export type Deposit = Pick<BankTransaction, 'id' | 'bankReference' | 'amountVnd'> & {
  memoCode?: string;
};

/** Credits `deposit` inside `updateAccount`. The transfer's id derives from `deposit.id`, so it exists once. */
export function creditDeposit(
  { db, clock }: BackendContext,
  batch: WriteBatch,
  account: Account,
  deposit: Deposit,
): AccountDecision<Transfer> {
  const now = clock.now();
  const transfer: Transfer = {
    id: `deposit.${deposit.id}`,
    userId: account.userId,
    kind: 'Deposit',
    amountVnd: deposit.amountVnd,
    status: 'Credited',
    memoCode: deposit.memoCode ?? null,
    bankLinkId: null,
    destination: null,
    bankReference: deposit.bankReference,
    failureReason: null,
    processorId: null,
    createdAt: now,
    updatedAt: now,
  };
  batch.create(getTransfers(db).doc(transfer.id), transfer);
  return postTransfer(account, transfer);
}
