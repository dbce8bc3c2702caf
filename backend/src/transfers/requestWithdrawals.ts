import {
  canMoveTransfer,
  formatNumber,
  getBankName,
  getUserScopedId,
  type Locale,
  Refusal,
  type Transfer,
  type User,
  valueAccount,
  type WithdrawalRequest,
} from '@phusa/core';
import { updateAccount } from '../accounts/updateAccount';
import { consumeOtp, type OtpSubject, sendOtp } from '../auth/otp';
import type { Handler } from '../functions/types';
import { getAccounts } from '../store/collections';
import { checkWithdrawal, readNewBankLinkWaitHours } from './checkWithdrawal';
import { getTransfers } from './collections';
import { moveWithdrawal, readTransfer } from './moveWithdrawal';
import { postTransfer } from './postTransfer';

const SMS_TEXTS: Record<Locale, (code: string, amount: string, account: string) => string> = {
  vi: (code, amount, account) =>
    `Phusa: ${code} la ma xac nhan rut ${amount} VND ve ${account}. Khong cung cap ma nay cho bat ky ai.`,
  en: (code, amount, account) =>
    `Phusa: ${code} is your code to withdraw ${amount} VND to ${account}. Never share it with anyone.`,
};

export const getWithdrawalTerms: Handler<'getWithdrawalTerms'> = async ({ db }) => ({
  newBankLinkWaitHours: await readNewBankLinkWaitHours(db),
});

export const requestWithdrawalOtp: Handler<'requestWithdrawalOtp'> = async (
  context,
  user,
  request,
) => {
  const account = (await getAccounts(context.db).doc(user.id).get()).data();
  const { link } = await checkWithdrawal(context, user, account, request);
  const amount = formatNumber(request.amountVnd, user.locale);
  const destination = `${getBankName(link.bankCode)} *${link.accountNumberMasked.slice(-4)}`;
  await sendOtp(context, getOtpSubject(user, request), code =>
    SMS_TEXTS[user.locale](code, amount, destination),
  );
};

export const confirmWithdrawal: Handler<'confirmWithdrawal'> = async (
  context,
  user,
  { code, ...request },
) => {
  const { db, clock } = context;
  const transferRef = getTransfers(db).doc(getUserScopedId(user.id, request.id));
  if (!(await transferRef.get()).exists) {
    await consumeOtp(context, getOtpSubject(user, request), code);
  }
  return updateAccount(db, user.id, async (account, batch) => {
    const confirmed = (await transferRef.get()).data();
    if (confirmed) {
      return { account: null, result: confirmed };
    }
    const { link, market } = await checkWithdrawal(context, user, account, request);
    const { bankCode, accountNumberMasked, holderName } = link;
    const now = clock.now();
    const transfer: Transfer = {
      id: transferRef.id,
      userId: user.id,
      kind: 'Withdraw',
      amountVnd: request.amountVnd,
      status: 'Requested',
      memoCode: null,
      bankLinkId: link.id,
      destination: { bankCode, accountNumberMasked, holderName },
      bankReference: null,
      failureReason: null,
      processorId: null,
      createdAt: now,
      updatedAt: now,
    };
    batch.create(transferRef, transfer);
    return postTransfer({ ...account, ...valueAccount(account, market) }, transfer);
  });
};

export const cancelWithdrawal: Handler<'cancelWithdrawal'> = (context, user, { id }) =>
  updateAccount(context.db, user.id, async (account, batch) => {
    const stored = await readTransfer(context.db, id);
    if (stored.userId !== user.id) {
      throw new Refusal('NotFound');
    }
    if (stored.status === 'Cancelled') {
      return { account: null, result: stored };
    }
    if (!canMoveTransfer(stored.status, 'Cancelled')) {
      throw new Refusal('NotCancellable');
    }
    return moveWithdrawal(context, batch, account, { ...stored, status: 'Cancelled' });
  });

function getOtpSubject(user: User, { id, amountVnd, bankLinkId }: WithdrawalRequest): OtpSubject {
  return { phone: user.phone, purpose: 'withdrawal', payload: `${id} ${amountVnd} ${bankLinkId}` };
}
