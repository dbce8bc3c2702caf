import { randomUUID } from 'node:crypto';
import { listBankLinks } from '@phusa/backend/bankLinks/bankAccounts';
import { getAccounts, getAudit } from '@phusa/backend/store/collections';
import { getBankTransactions } from '@phusa/backend/transfers/collections';
import { formatHolderName } from '@phusa/core';
import { createBankReference } from '../../dev/bank/feedClient';
import { getContext, runCommand } from './stack';
import { readLatestOtp } from './users';

/** Reports an incoming transfer to the bank feed. `transfer` overrides fields of the feed's row. */
export function sendBankTransfer(transfer) {
  return runCommand('sendBankTransfer', transfer);
}

/** Returns the fields with which a transfer of `amountVnd` is credited to `user`. */
export async function buildOwnTransfer(user, amountVnd) {
  const { memoCode } = await user.call('getDepositInfo', {});
  return { amountVnd, memo: memoCode, senderName: formatHolderName(user.fullName) };
}

/** Asks for a withdrawal code. Returns the request of `confirmWithdrawal`. */
export async function prepareWithdrawal(user, amountVnd) {
  const [link] = await listBankLinks(getContext().db, user.id);
  const request = { id: randomUUID(), amountVnd, bankLinkId: link.id };
  await user.call('requestWithdrawalOtp', request);
  return { ...request, code: await readLatestOtp(user.phone) };
}

/** Withdraws to the user's bank link with the correct code. Returns the Requested transfer. */
export async function withdrawAmount(user, amountVnd) {
  return user.call('confirmWithdrawal', await prepareWithdrawal(user, amountVnd));
}

export async function payWithdrawal(staff, id) {
  await staff.call('advanceWithdrawal', { id, status: 'Processing' });
  const bankReference = createBankReference();
  return staff.call('advanceWithdrawal', { id, status: 'Paid', bankReference });
}

export async function readBalance(user) {
  return (await getAccounts(getContext().db).doc(user.id).get()).get('balanceVnd');
}

export async function readBankTransaction(id) {
  return (await getBankTransactions(getContext().db).doc(id).get()).data();
}

/** Lists the names of the staff functions that acted on the document at `path`. */
export async function listAuditedActions(path) {
  const entries = await getAudit(getContext().db).where('target', '==', path).get();
  return entries.docs.map(entry => entry.get('action'));
}
