import {
  type Account,
  type BankTransaction,
  type CallableName,
  canTransfer,
  createBankTransaction,
  Refusal,
  type User,
} from '@phusa/core';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import { type AccountDecision, updateAccount } from '../accounts/updateAccount';
import type { BackendContext } from '../context';
import type { Handler } from '../functions/types';
import { writeAuditEntry } from '../staff/audit';
import { getUsers } from '../store/collections';
import { retryOnConflict } from '../store/retryOnConflict';
import { getBankTransactions } from './collections';
import { creditDeposit } from './creditDeposit';
import { findManualDepositId, findRecentDepositId } from './findDuplicate';
import { pairDuplicate } from './pairDuplicate';

type Resolution = {
  action: CallableName;
  staff: User;
  id: string;
  changes: Partial<BankTransaction>;
};

export const confirmDeposit: Handler<'confirmDeposit'> = (context, staff, request) =>
  updateAccount(context.db, request.userId, async (account, batch) => {
    const createdAt = context.clock.now();
    const { separateFromId, ...deposit } = request;
    const transaction = createBankTransaction({ ...deposit, status: 'Credited', createdAt });
    const transactionRef = getBankTransactions(context.db).doc(transaction.id);
    const stored = (await transactionRef.get()).data();
    if (stored) {
      throw new Refusal('AlreadyHandled', { status: stored.status });
    }
    const duplicateOfId = await findRecentDepositId(context.db, transaction);
    if (duplicateOfId !== null && duplicateOfId !== separateFromId) {
      throw new Refusal('LikelyDuplicate', { duplicateOfId });
    }
    batch.create(transactionRef, transaction);
    writeAuditEntry(context, batch, {
      actorId: staff.id,
      action: 'confirmDeposit',
      target: transactionRef.path,
      before: null,
      after: duplicateOfId === null ? deposit : { ...deposit, duplicateOfId },
    });
    return approveCredit(context, batch, { staff, account, transaction });
  });

/** A likely duplicate is refused, and stays queued as a `PossibleDuplicate` so that staff can dismiss it. */
export const assignDeposit: Handler<'assignDeposit'> = async (context, staff, request) => {
  const { id, userId } = request;
  const assigned = await updateAccount(context.db, userId, async (account, batch) => {
    const originalId = await findOriginalId(context.db, id, userId);
    const isCredited = originalId === null || originalId === request.separateFromId;
    const transaction = await writeResolution(context, batch, {
      action: 'assignDeposit',
      staff,
      id,
      changes: isCredited
        ? { status: 'Credited', userId }
        : { reviewReason: 'PossibleDuplicate', duplicateOfId: originalId },
    });
    return isCredited
      ? approveCredit(context, batch, { staff, account, transaction })
      : { account, result: transaction };
  });
  const { status, duplicateOfId } = assigned;
  if (status === 'Unmatched' && duplicateOfId) {
    throw new Refusal('LikelyDuplicate', { duplicateOfId });
  }
  return assigned;
};

export const returnDeposit: Handler<'returnDeposit'> = (context, staff, { id, bankReference }) =>
  commitResolution(context, {
    action: 'returnDeposit',
    staff,
    id,
    changes: { status: 'Returned', returnReference: bankReference },
  });

export const dismissDeposit: Handler<'dismissDeposit'> = (context, staff, { id }) =>
  commitResolution(context, {
    action: 'dismissDeposit',
    staff,
    id,
    changes: { status: 'Dismissed' },
  });

/** Finds the transaction that may already account for the money of the queued transaction `id`. */
async function findOriginalId(db: Firestore, id: string, userId: string): Promise<string | null> {
  const queued = (await getBankTransactions(db).doc(id).get()).data();
  if (!queued) {
    throw new Refusal('NotFound');
  }
  return (await findManualDepositId(db, { ...queued, userId })) ?? queued.duplicateOfId;
}

async function approveCredit(
  context: BackendContext,
  batch: WriteBatch,
  { staff, account, transaction }: { staff: User; account: Account; transaction: BankTransaction },
): Promise<AccountDecision<BankTransaction>> {
  if (account.userId === staff.id) {
    throw new Refusal('SelfApproval');
  }
  const client = (await getUsers(context.db).doc(account.userId).get()).data();
  if (!client || !canTransfer(client, account)) {
    throw new Refusal('NotActive');
  }
  return { ...creditDeposit(context, batch, account, transaction), result: transaction };
}

function commitResolution(
  context: BackendContext,
  resolution: Resolution,
): Promise<BankTransaction> {
  return retryOnConflict(async () => {
    const batch = context.db.batch();
    const transaction = await writeResolution(context, batch, resolution);
    await batch.commit();
    return transaction;
  });
}

/** Adds the change and its audit entry to `batch`, which fails if someone else resolves the item first. */
async function writeResolution(
  context: BackendContext,
  batch: WriteBatch,
  { action, staff, id, changes }: Resolution,
): Promise<BankTransaction> {
  const snapshot = await getBankTransactions(context.db).doc(id).get();
  const stored = snapshot.data();
  if (!stored) {
    throw new Refusal('NotFound');
  }
  const { status, userId, amountVnd, reviewReason } = stored;
  if (status !== 'Unmatched') {
    throw new Refusal('AlreadyHandled', { status });
  }
  if (userId === staff.id) {
    throw new Refusal('SelfApproval');
  }
  if (changes.status === 'Dismissed') {
    await pairDuplicate(context.db, batch, stored);
  }
  batch.update(snapshot.ref, changes, { lastUpdateTime: snapshot.updateTime });
  writeAuditEntry(context, batch, {
    actorId: staff.id,
    action,
    target: snapshot.ref.path,
    before: { status, userId, amountVnd, reviewReason },
    after: changes,
  });
  return { ...stored, ...changes };
}
