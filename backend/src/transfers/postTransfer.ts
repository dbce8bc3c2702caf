import { type Account, isRefundedStatus, postToLedger, type Transfer } from '@phusa/core';
import type { AccountDecision } from '../accounts/updateAccount';

/** Posts a Credited deposit, a Requested withdrawal, or the refund of a Failed or Cancelled one. */
export function postTransfer(
  storedAccount: Account,
  transfer: Transfer,
): AccountDecision<Transfer> {
  const isCredit = transfer.kind === 'Deposit' || isRefundedStatus(transfer.status);
  const { account, entry } = postToLedger(storedAccount, {
    kind: transfer.kind === 'Deposit' ? 'Deposit' : 'Withdrawal',
    amountVnd: isCredit ? transfer.amountVnd : -transfer.amountVnd,
    sourceId: transfer.id,
    symbol: null,
    createdAt: transfer.updatedAt,
  });
  return { account, ledgerEntries: [entry], result: transfer };
}
