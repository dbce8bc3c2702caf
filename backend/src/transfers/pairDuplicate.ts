import { type BankTransaction, getBankTransactionId, Refusal } from '@phusa/core';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import { getBankTransactions } from './collections';

/**
 * Refuses to dismiss a transaction unless an earlier one accounts for its money. A deposit
 * that staff confirmed accounts for one row of the feed, so `batch` marks it as delivered.
 */
export async function pairDuplicate(
  db: Firestore,
  batch: WriteBatch,
  { duplicateOfId, bankReference, postedAt }: BankTransaction,
): Promise<void> {
  if (duplicateOfId === null) {
    throw new Refusal('NotDuplicate');
  }
  if (duplicateOfId === getBankTransactionId(bankReference)) {
    return;
  }
  const original = await getBankTransactions(db).doc(duplicateOfId).get();
  if (original.get('postedAt') !== null) {
    throw new Refusal('NotDuplicate');
  }
  batch.update(original.ref, { postedAt }, { lastUpdateTime: original.updateTime });
}
