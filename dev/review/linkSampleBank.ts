import { writeBankLink } from '@phusa/backend/bankLinks/bankAccounts';
import type { FunctionsContext } from '@phusa/backend/context';
import { formatHolderName, type User } from '@phusa/core';

const SAMPLE_BANK_ACCOUNT = { bankCode: '970436', accountNumber: '0011000000001' };

/** Gives `user` a verified bank link, as onboarding would. */
export async function linkSampleBank(context: FunctionsContext, user: User): Promise<void> {
  const batch = context.db.batch();
  writeBankLink(
    context,
    batch,
    { ...SAMPLE_BANK_ACCOUNT, holderName: formatHolderName(user.fullName) },
    { userId: user.id, verified: true, isFromOnboarding: true },
  );
  await batch.commit();
}
