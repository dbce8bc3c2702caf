import { type Account, getUserScopedId, type LedgerEntry } from '@phusa/core';
import type { DocumentSnapshot, Firestore, Timestamp, WriteBatch } from 'firebase-admin/firestore';
import { writeDailyResults } from '../statements/dailyResults';
import { getAccounts, getLedger } from '../store/collections';

/** An account as it was read. `updateTime` is the precondition of the next commit. */
export type StoredAccount = { account: Account; updateTime: Timestamp };

export function decodeStoredAccount(snapshot: DocumentSnapshot): StoredAccount | null {
  const { updateTime } = snapshot;
  return updateTime ? { account: snapshot.data() as Account, updateTime } : null;
}

/** Commits `batch` with the next version of the account. Fails with a write conflict if `stored` is out of date. */
export async function commitAccount(
  db: Firestore,
  batch: WriteBatch,
  stored: StoredAccount,
  changes: { account: Account; ledgerEntries: LedgerEntry[] },
): Promise<StoredAccount> {
  const { userId, version } = stored.account;
  for (const entry of changes.ledgerEntries) {
    batch.create(getLedger(db).doc(getUserScopedId(userId, String(entry.sequence))), entry);
  }
  writeDailyResults(db, batch, changes.ledgerEntries);
  const account = { ...changes.account, version: version + 1 };
  batch.update(getAccounts(db).doc(userId), account, { lastUpdateTime: stored.updateTime });
  const writeResults = await batch.commit();
  return { account, updateTime: writeResults[writeResults.length - 1].writeTime };
}
