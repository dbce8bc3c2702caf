import {
  type BankLink,
  getBankName,
  isRefundedStatus,
  type Transfer,
  type TransferStatus,
} from '@phusa/core';
import type { Formatters } from '../../i18n/useFormatters';
import type { tints, Tone } from '../../theme';

export const STATUS_TONES: Record<TransferStatus, keyof typeof tints> = {
  Requested: 'caution',
  Processing: 'caution',
  Credited: 'up',
  Paid: 'up',
  Failed: 'down',
  Cancelled: 'secondary',
};

export function formatDestination(
  link: Pick<BankLink, 'bankCode' | 'accountNumberMasked'>,
): string {
  return `${getBankName(link.bankCode)} ${link.accountNumberMasked}`;
}

/** Signs a transfer by its effect on the balance. A refunded withdrawal has none, and so no sign. */
export function formatTransferAmount(
  { kind, status, amountVnd }: Transfer,
  formatVnd: Formatters['formatVnd'],
): { amount: string; tone: Tone } {
  if (kind === 'Deposit') {
    return { amount: formatVnd(amountVnd, { isSigned: true }), tone: 'up' };
  }
  return isRefundedStatus(status)
    ? { amount: formatVnd(amountVnd), tone: 'secondary' }
    : { amount: formatVnd(-amountVnd), tone: 'main' };
}
