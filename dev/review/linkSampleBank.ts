import type { FunctionsContext } from '@phusa/backend/context';
import { getBankLinks } from '@phusa/backend/store/collections';
import { foldText, type User } from '@phusa/core';

/** Gives `user` a verified bank link, as onboarding would. */
export async function linkSampleBank({ db, clock }: FunctionsContext, user: User): Promise<void> {
  const linkRef = getBankLinks(db).doc();
  await linkRef.create({
    id: linkRef.id,
    userId: user.id,
    bankCode: '970436',
    accountNumberMasked: '•••• 0001',
    holderName: foldText(user.fullName).toUpperCase(),
    verified: true,
    isFromOnboarding: true,
    createdAt: clock.now(),
  });
}
