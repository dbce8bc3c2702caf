import { QRPay } from 'vietnam-qr-pay';
import type { Account } from '../accounts';
import { isSameName, type User } from '../identity';
import type { Vnd } from '../units';
import type { DepositInfo, DepositReviewReason } from './types';

/** Returns the VietQR text of a deposit. With a null `amountVnd` the bank's app asks for one. */
export function buildDepositQrText(depositInfo: DepositInfo, amountVnd: Vnd | null): string {
  return QRPay.initVietQR({
    bankBin: depositInfo.bankCode,
    bankNumber: depositInfo.accountNumber,
    purpose: depositInfo.memoCode,
    amount: amountVnd === null ? undefined : String(amountVnd),
  }).build();
}

export function canTransfer(
  user: Pick<User, 'kycState'>,
  account: Pick<Account, 'isClosed'>,
): boolean {
  return user.kycState === 'Active' && !account.isClosed;
}

/** Returns why a deposit that carries the code of `user` needs review, or null if it needs none. */
export function findDepositReviewReason(
  senderName: string | null,
  user: Pick<User, 'kycState' | 'fullName'>,
  account: Pick<Account, 'isClosed'>,
): DepositReviewReason | null {
  if (!canTransfer(user, account)) {
    return 'InactiveClient';
  }
  if (!senderName) {
    return 'UnknownSender';
  }
  return isSameName(senderName, user.fullName) ? null : 'SenderMismatch';
}
