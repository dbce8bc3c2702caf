import {
  type BankTransaction,
  createBankTransaction,
  type DepositReviewReason,
  findDepositReviewReason,
  findMemoCodes,
  isSameBankTransaction,
  type User,
} from '@phusa/core';
import type { Firestore } from 'firebase-admin/firestore';
import { updateAccount } from '../accounts/updateAccount';
import { createHashId } from '../common/hashes';
import type { BackendContext } from '../context';
import { getUsers } from '../store/collections';
import { retryOnConflict } from '../store/retryOnConflict';
import { getTransferSettingsRef } from '../store/settings';
import type { IncomingRow, RowOutcome } from './bankFeedFormat';
import { getBankTransactions, getMemoCodeOwners } from './collections';
import { creditDeposit } from './creditDeposit';
import { findManualDepositId } from './findDuplicate';

type ClientMatch = { user: User; memoCode: string };

/** Credits `row` or queues it for review, once however often it is delivered. */
export async function receiveDeposit(
  context: BackendContext,
  row: IncomingRow,
): Promise<RowOutcome> {
  const { db, clock } = context;
  const match = await matchClient(db, row);
  const transaction = createBankTransaction({
    bankReference: row.reference,
    amountVnd: row.amountVnd,
    memo: row.memo ?? '',
    senderName: row.senderName || null,
    senderAccountNumber: row.senderAccountNumber || null,
    userId: 'user' in match ? match.user.id : null,
    postedAt: Date.parse(row.postedAt),
    createdAt: clock.now(),
  });
  const outcome =
    'user' in match
      ? await creditClient(context, transaction, match)
      : await queueForReview(db, { ...transaction, reviewReason: match.reviewReason });
  return outcome === 'duplicate' ? reconcileDuplicate(db, transaction) : outcome;
}

async function matchClient(
  db: Firestore,
  row: IncomingRow,
): Promise<ClientMatch | { reviewReason: DepositReviewReason }> {
  const settings = (await getTransferSettingsRef(db).get()).data();
  if (row.accountNumber !== settings?.designatedBank.accountNumber) {
    return { reviewReason: 'OtherAccount' };
  }
  const memoCodes = findMemoCodes(row.memo ?? '');
  if (memoCodes.length !== 1) {
    return { reviewReason: memoCodes.length === 0 ? 'NoCode' : 'SeveralCodes' };
  }
  const [memoCode] = memoCodes;
  const owner = (await getMemoCodeOwners(db).doc(memoCode).get()).data();
  const user = owner && (await getUsers(db).doc(owner.userId).get()).data();
  return user ? { user, memoCode } : { reviewReason: 'UnknownCode' };
}

function creditClient(
  context: BackendContext,
  transaction: BankTransaction,
  { user, memoCode }: ClientMatch,
): Promise<RowOutcome> {
  const { db } = context;
  const transactionRef = getBankTransactions(db).doc(transaction.id);
  return updateAccount<RowOutcome>(db, user.id, async (account, batch) => {
    if ((await transactionRef.get()).exists) {
      return { account: null, result: 'duplicate' };
    }
    const duplicateOfId = await findManualDepositId(db, transaction);
    const reviewReason = duplicateOfId
      ? 'PossibleDuplicate'
      : findDepositReviewReason(transaction.senderName, user, account);
    if (reviewReason) {
      batch.create(transactionRef, { ...transaction, reviewReason, duplicateOfId });
      return { account, result: 'review' };
    }
    batch.create(transactionRef, { ...transaction, status: 'Credited' });
    const decision = creditDeposit(context, batch, account, { ...transaction, memoCode });
    return { ...decision, result: 'credited' };
  });
}

function queueForReview(db: Firestore, transaction: BankTransaction): Promise<RowOutcome> {
  const transactionRef = getBankTransactions(db).doc(transaction.id);
  return retryOnConflict(async () => {
    if ((await transactionRef.get()).exists) {
      return 'duplicate';
    }
    await transactionRef.create(transaction);
    return 'review';
  });
}

/** A known reference with other details is queued under an id of its own, never dropped. */
async function reconcileDuplicate(db: Firestore, delivered: BankTransaction): Promise<RowOutcome> {
  const { id, amountVnd, memo, senderName, senderAccountNumber, postedAt } = delivered;
  const storedRef = getBankTransactions(db).doc(id);
  const stored = (await storedRef.get()).data() as BankTransaction;
  if (!isSameBankTransaction(stored, delivered)) {
    const digest = createHashId(`${amountVnd} ${postedAt} ${memo}`, 16);
    return queueForReview(db, {
      ...delivered,
      id: `${id}.${digest}`,
      reviewReason: 'PossibleDuplicate',
      duplicateOfId: id,
    });
  }
  if (stored.postedAt === null) {
    await storedRef.update({ memo, senderName, senderAccountNumber, postedAt });
  }
  return 'duplicate';
}
