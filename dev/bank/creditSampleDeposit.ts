import { updateAccount } from '@phusa/backend/accounts/updateAccount';
import type { FunctionsContext } from '@phusa/backend/context';
import { postToLedger, type User, type Vnd } from '@phusa/core';

export async function creditSampleDeposit(
  { db, clock }: FunctionsContext,
  user: User,
  amountVnd: Vnd,
): Promise<void> {
  await updateAccount(db, user.id, async storedAccount => {
    const posting = {
      kind: 'Deposit' as const,
      amountVnd,
      sourceId: 'sample',
      symbol: null,
      createdAt: clock.now(),
    };
    const { account, entry } = postToLedger(storedAccount, posting);
    return { account, ledgerEntries: [entry], result: undefined };
  });
}
