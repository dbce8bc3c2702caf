import { type Account, getUserScopedId, type LedgerEntry, Refusal } from '@phusa/core';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import { writeDailyResults } from '../statements/dailyResults';
import { getAccounts, getLedger } from '../store/collections';
import { retryOnConflict } from '../store/retryOnConflict';
import { createKeyedQueue } from './keyedQueue';

export type AccountDecision<Result> = {
  /** The account to store, or null to commit nothing, the batch included. */
  account: Account | null;
  /** The entries from `postToLedger` that explain the change of balance. */
  ledgerEntries?: LedgerEntry[];
  result: Result;
};

const enqueue = createKeyedQueue();

/**
 * The only way to change a user's orders, positions or money.
 *
 * `decide` reads what else it needs and adds its writes to `batch`. The batch
 * commits only if the account is unchanged since it was read; otherwise `decide`
 * runs again, so it must have no side effects. A throw commits nothing.
 */
export function updateAccount<Result>(
  db: Firestore,
  userId: string,
  decide: (account: Account, batch: WriteBatch) => Promise<AccountDecision<Result>>,
): Promise<Result> {
  const accountRef = getAccounts(db).doc(userId);

  async function attemptUpdate(): Promise<Result> {
    const snapshot = await accountRef.get();
    const storedAccount = snapshot.data();
    if (!storedAccount) {
      throw new Refusal('NotFound');
    }
    const batch = db.batch();
    const { account, ledgerEntries = [], result } = await decide(storedAccount, batch);
    if (account) {
      for (const entry of ledgerEntries) {
        batch.create(getLedger(db).doc(getUserScopedId(userId, String(entry.sequence))), entry);
      }
      writeDailyResults(db, batch, ledgerEntries);
      batch.update(
        accountRef,
        { ...account, version: storedAccount.version + 1 },
        { lastUpdateTime: snapshot.updateTime },
      );
      await batch.commit();
    }
    return result;
  }

  return enqueue(userId, () => retryOnConflict(attemptUpdate));
}
