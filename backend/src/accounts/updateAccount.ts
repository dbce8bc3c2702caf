import { type Account, type LedgerEntry, Refusal } from '@phusa/core';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  WriteBatch,
} from 'firebase-admin/firestore';
import { createKeyedQueue } from '../common/keyedQueue';
import { getAccounts } from '../store/collections';
import { retryOnConflict } from '../store/retryOnConflict';
import { commitAccount, decodeStoredAccount } from './storedAccount';

export type AccountDecision<Result> = {
  /** The account to store, or null to commit nothing, the batch included. */
  account: Account | null;
  /** The entries from `postToLedger` that explain the change of balance. */
  ledgerEntries?: LedgerEntry[];
  result: Result;
};

const enqueue = createKeyedQueue();

/**
 * The only way for a function to change a user's orders, positions or money.
 *
 * `decide` reads what else it needs and adds its writes to `batch`. The batch
 * commits only if the account is unchanged since it was read; otherwise `decide`
 * runs again, so it must have no side effects. A throw commits nothing.
 * `relatedRefs` are read with the account, in the same round trip and at the same instant.
 */
export function updateAccount<Result>(
  db: Firestore,
  userId: string,
  decide: (
    account: Account,
    batch: WriteBatch,
    relatedSnapshots: DocumentSnapshot[],
  ) => Promise<AccountDecision<Result>>,
  relatedRefs: DocumentReference[] = [],
): Promise<Result> {
  async function attemptUpdate(): Promise<Result> {
    const [snapshot, ...relatedSnapshots] = await db.getAll(
      getAccounts(db).doc(userId),
      ...relatedRefs,
    );
    const stored = decodeStoredAccount(snapshot);
    if (!stored) {
      throw new Refusal('NotFound');
    }
    const batch = db.batch();
    const {
      account,
      ledgerEntries = [],
      result,
    } = await decide(stored.account, batch, relatedSnapshots);
    if (account) {
      // The gateway follows only the accounts that have traded.
      const pendingWork = account.orderWriteCount > 0 ? 'Review' : null;
      await commitAccount(db, batch, stored, {
        account: { ...account, pendingWork },
        ledgerEntries,
      });
    }
    return result;
  }

  return enqueue(userId, () => retryOnConflict(attemptUpdate));
}
