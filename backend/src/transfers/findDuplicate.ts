import { type BankTransaction, DAY_MS } from '@phusa/core';
import type { Firestore } from 'firebase-admin/firestore';
import { getBankTransactions } from './collections';

/** How long after staff confirm a deposit the bank may still book it. */
const LATE_BOOKING_MS = 7 * DAY_MS;

/** Covers staff who work from a monthly bank statement. */
export const DUPLICATE_WINDOW_MS = 45 * DAY_MS;

/** Finds a deposit that staff may have confirmed as the feed's `transaction`, under a mistyped reference. */
export async function findManualDepositId(
  db: Firestore,
  transaction: BankTransaction,
): Promise<string | null> {
  const minCreatedAt = (transaction.postedAt ?? transaction.createdAt) - LATE_BOOKING_MS;
  const candidates = await listEqualTransactions(db, transaction, minCreatedAt);
  return candidates.find(({ postedAt }) => postedAt === null)?.id ?? null;
}

/** Finds the newest deposit that staff may be confirming again as `transaction`. */
export async function findRecentDepositId(
  db: Firestore,
  transaction: BankTransaction,
): Promise<string | null> {
  const minCreatedAt = transaction.createdAt - DUPLICATE_WINDOW_MS;
  const candidates = await listEqualTransactions(db, transaction, minCreatedAt);
  return candidates.find(({ status }) => status !== 'Dismissed')?.id ?? null;
}

/** Lists the transactions with the same `userId` and `amountVnd`, newest first. */
async function listEqualTransactions(
  db: Firestore,
  { userId, amountVnd }: BankTransaction,
  minCreatedAt: number,
): Promise<BankTransaction[]> {
  const { docs } = await getBankTransactions(db)
    .where('userId', '==', userId)
    .where('amountVnd', '==', amountVnd)
    .get();
  return docs
    .map(doc => doc.data())
    .filter(({ createdAt }) => createdAt >= minCreatedAt)
    .sort((first, second) => second.createdAt - first.createdAt);
}
