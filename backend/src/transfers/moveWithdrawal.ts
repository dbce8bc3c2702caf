import { type Account, isRefundedStatus, type Transfer } from '@phusa/core';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import type { AccountDecision } from '../accounts/updateAccount';
import type { BackendContext } from '../context';
import { readRequiredDocument } from '../store/readRequiredDocument';
import { getTransfers } from './collections';
import { postTransfer } from './postTransfer';

export function readTransfer(db: Firestore, id: string): Promise<Transfer> {
  return readRequiredDocument(getTransfers(db).doc(id));
}

/**
 * Stores `withdrawal` in its new status inside `updateAccount`, with the refund if one is due.
 * The account's version guards the move, so of two concurrent moves one is decided again.
 */
export function moveWithdrawal(
  { db, clock }: BackendContext,
  batch: WriteBatch,
  account: Account,
  withdrawal: Transfer,
): AccountDecision<Transfer> {
  const transfer = { ...withdrawal, updatedAt: clock.now() };
  batch.set(getTransfers(db).doc(transfer.id), transfer);
  return isRefundedStatus(transfer.status)
    ? postTransfer(account, transfer)
    : { account, result: transfer };
}
