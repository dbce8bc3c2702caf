import { EMPTY_APPLICATION, listClosureBlockers, Refusal, type User } from '@phusa/core';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import { updateAccount } from '../accounts/updateAccount';
import { deleteBankLinks } from '../bankLinks/bankAccounts';
import type { FunctionsContext } from '../context';
import type { Handler } from '../functions/types';
import { deleteKycDocuments, releaseIdNumber } from '../kyc/documents';
import { getStaff, getUsers } from '../store/collections';
import { getTransfers } from '../transfers/collections';

/** Collections, keyed by a `userId` field, that no record-keeping duty covers. */
const ERASED_COLLECTIONS = ['watchlist', 'alerts', 'inbox', 'bankLinks', 'staff'];

/** Closes a flat and empty account. Identity and trading records are kept only for an approved client. */
export const closeAccount: Handler<'closeAccount'> = async (context, { id: userId }) => {
  const { db } = context;
  if ((await getStaff(db).doc(userId).get()).data()?.roles.length) {
    throw new Refusal('Forbidden');
  }
  await updateAccount(db, userId, async (account, batch) => {
    const [blocker] = listClosureBlockers(account);
    if (blocker) {
      throw new Refusal(blocker);
    }
    // A withdrawal that fails returns its money to the account.
    if (await hasPendingWithdrawal(db, userId)) {
      throw new Refusal('HasPendingWithdrawal');
    }
    await closeUser(context, batch, userId);
    return { account: { ...account, isClosed: true }, result: undefined };
  });
  await eraseClosedUser(context, userId);
};

/** Deletes the Auth record last. While it exists, the next sign-in finds it and repeats the erasure. */
export async function eraseClosedUser(
  { db, auth }: FunctionsContext,
  userId: string,
): Promise<void> {
  const snapshots = await Promise.all(
    ERASED_COLLECTIONS.map(name =>
      db.collection(name).where('userId', '==', userId).select().get(),
    ),
  );
  const writer = db.bulkWriter();
  const deletions = snapshots.flatMap(({ docs }) => docs.map(({ ref }) => writer.delete(ref)));
  await Promise.all([...deletions, writer.close()]);
  await auth.deleteUser(userId);
}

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
): Promise<void> {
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
    await deleteBankLinks(context.db, batch, userId);
  }
}
