import {
  type BankAccount,
  getBankName,
  type Locale,
  MAX_BANK_LINKS,
  Refusal,
  type User,
} from '@phusa/core';
import { consumeOtp, type OtpSubject, sendOtp } from '../auth/otp';
import type { FunctionsContext } from '../context';
import type { Handler } from '../functions/types';
import { getBankLinks } from '../store/collections';
import { assertOwnAccount, getBankLinkId, listBankLinks, writeBankLink } from './bankAccounts';

const SMS_TEXTS: Record<Locale, (code: string, account: string) => string> = {
  vi: (code, account) =>
    `Phusa: ${code} la ma xac nhan lien ket tai khoan ${account}. Khong cung cap ma nay cho bat ky ai.`,
  en: (code, account) =>
    `Phusa: ${code} is your code to link the account ${account}. Never share it with anyone.`,
};

export const requestBankLinkOtp: Handler<'requestBankLinkOtp'> = async (
  context,
  user,
  bankAccount,
) => {
  const { subject, isLinked } = await checkNewLink(context, user, bankAccount);
  if (isLinked) {
    throw new Refusal('BankAlreadyLinked');
  }
  const account = `${getBankName(bankAccount.bankCode)} *${bankAccount.accountNumber.slice(-4)}`;
  await sendOtp(context, subject, code => SMS_TEXTS[user.locale](code, account));
};

/** Adds an unverified link. A repeat changes nothing. */
export const addBankLink: Handler<'addBankLink'> = async (context, user, request) => {
  const { code, ...bankAccount } = request;
  const { subject, isLinked } = await checkNewLink(context, user, bankAccount);
  if (isLinked) {
    return;
  }
  await consumeOtp(context, subject, code);
  const batch = context.db.batch();
  writeBankLink(context, batch, bankAccount, {
    userId: user.id,
    verified: false,
    isFromOnboarding: false,
  });
  await batch.commit();
};

export const removeBankLink: Handler<'removeBankLink'> = async ({ db }, user, { id }) => {
  assertActive(user);
  const linkRef = getBankLinks(db).doc(id);
  if ((await linkRef.get()).data()?.userId !== user.id) {
    throw new Refusal('NotFound');
  }
  await linkRef.delete();
};

/** Refuses a link that `user` may not add. The OTP subject binds a code to this one account. */
async function checkNewLink(
  context: FunctionsContext,
  user: User,
  bankAccount: BankAccount,
): Promise<{ subject: OtpSubject; isLinked: boolean }> {
  assertActive(user);
  assertOwnAccount(user, bankAccount);
  const linkId = getBankLinkId(context, user.id, bankAccount);
  const links = await listBankLinks(context.db, user.id);
  const isLinked = links.some(link => link.id === linkId);
  if (!isLinked && links.length >= MAX_BANK_LINKS) {
    throw new Refusal('TooManyBankLinks', { limit: MAX_BANK_LINKS });
  }
  return { subject: { phone: user.phone, purpose: 'bankLink', payload: linkId }, isLinked };
}

function assertActive(user: User): void {
  if (user.kycState !== 'Active') {
    throw new Refusal('NotActive');
  }
}
