import { updateAccount } from '@phusa/backend/accounts/updateAccount';
import type { BackendContext } from '@phusa/backend/context';
import { getBankTransactions } from '@phusa/backend/transfers/collections';
import { creditDeposit } from '@phusa/backend/transfers/creditDeposit';
import { createBankTransaction, type User, type Vnd } from '@phusa/core';
import { createBankReference } from './feedClient';

/** Funds `user` with the same records that a deposit from the bank feed leaves. */
export async function creditSampleDeposit(
  context: BackendContext,
  user: Pick<User, 'id'>,
  amountVnd: Vnd,
): Promise<void> {
  const { db, clock } = context;
  const transaction = createBankTransaction({
    bankReference: createBankReference(),
    amountVnd,
    userId: user.id,
    status: 'Credited',
    postedAt: clock.now(),
    createdAt: clock.now(),
  });
  await updateAccount(db, user.id, async (account, batch) => {
    batch.create(getBankTransactions(db).doc(transaction.id), transaction);
    return creditDeposit(context, batch, account, transaction);
  });
}
