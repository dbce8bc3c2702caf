import { EMPTY_APPLICATION, listClosureBlockers, Refusal, type User } from '@phusa/core';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import { updateAccount } from '../accounts/updateAccount';
import type { FunctionsContext } from '../context';
import type { Handler } from '../functions/types';
import { deleteKycDocuments, releaseIdNumber } from '../kyc/documents';
import { getStaff, getUsers } from '../store/collections';
import { getTransfers } from '../transfers/collections';

/** Collections, keyed by a `userId` field, that no record-keeping duty covers. */
const ERASED_COLLECTIONS = ['watchlist', 'alerts', 'inbox', 'bankLinks'];

/** Closes a flat and empty account. Identity and trading records are kept only for an approved client. */
export const closeAccount: Handler<'closeAccount'> = async (context, { id: userId }) => {
  const { db, auth } = context;
  if ((await getStaff(db).doc(userId).get()).data()?.roles.length) {
    throw new Refusal('Forbidden');
  }
  const { keepsRecords } = await updateAccount(db, userId, async (account, batch) => {
    const [blocker] = listClosureBlockers(account);
    if (blocker) {
      throw new Refusal(blocker);
    }
    // A withdrawal that fails returns its money to the account.
    if (await hasPendingWithdrawal(db, userId)) {
      throw new Refusal('HasPendingWithdrawal');
    }
    const result = await closeUser(context, batch, userId);
    return { account: { ...account, isClosed: true }, result };
  });
  await auth.deleteUser(userId);
  const collectionNames = [...ERASED_COLLECTIONS, ...(keepsRecords ? [] : ['bankAccounts'])];
  await eraseUserDocuments(db, userId, collectionNames);
};

async function hasPendingWithdrawal(db: Firestore, userId: string): Promise<boolean> {
  const withdrawals = await getTransfers(db)
    .where('userId', '==', userId)
    .where('kind', '==', 'Withdraw')
    .where('status', 'in', ['Requested', 'Processing'])
    .limit(1)
    .get();
  return !withdrawals.empty;
}

async function closeUser(
  context: FunctionsContext,
  batch: WriteBatch,
  userId: string,
): Promise<{ keepsRecords: boolean }> {
  const snapshot = await getUsers(context.db).doc(userId).get();
  const user = snapshot.data() as User;
  const keepsRecords = user.kycState === 'Active';
  const changes: Partial<User> = {
    kycState: 'None',
    application: EMPTY_APPLICATION,
    sessionVersion: user.sessionVersion + 1,
    closedAt: context.clock.now(),
    email: '',
    ...(keepsRecords ? {} : { fullName: '', phone: '' }),
  };
  batch.update(snapshot.ref, changes, { lastUpdateTime: snapshot.updateTime });
  await releaseIdNumber(context.db, batch, userId);
  if (!keepsRecords) {
    deleteKycDocuments(context.db, batch, userId);
  }
  return { keepsRecords };
}

async function eraseUserDocuments(
  db: Firestore,
  userId: string,
  collectionNames: string[],
): Promise<void> {
  const snapshots = await Promise.all(
    collectionNames.map(name => db.collection(name).where('userId', '==', userId).select().get()),
  );
  const writer = db.bulkWriter();
  const deletions = snapshots.flatMap(({ docs }) => docs.map(({ ref }) => writer.delete(ref)));
  await Promise.all([...deletions, writer.close()]);
}
