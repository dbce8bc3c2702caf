import { z } from 'zod';
import type { BankTransaction } from './types';

/** Printable ASCII with at least one letter or digit. */
export const bankReferenceSchema = z
  .string()
  .trim()
  .regex(/^[ -~]{1,64}$/)
  .regex(/[A-Za-z0-9]/);

/** Drops case, spaces and punctuation, which differ between a bank's statement and its feed. */
export function getBankTransactionId(bankReference: string): string {
  return bankReference.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** Returns a transaction, Unmatched by default. */
export function createBankTransaction(
  fields: Pick<BankTransaction, 'bankReference' | 'amountVnd' | 'userId' | 'createdAt'> &
    Partial<BankTransaction>,
): BankTransaction {
  return {
    id: getBankTransactionId(fields.bankReference),
    memo: '',
    senderName: null,
    senderAccountNumber: null,
    status: 'Unmatched',
    reviewReason: null,
    duplicateOfId: null,
    returnReference: null,
    postedAt: null,
    ...fields,
  };
}

/** Whether `delivered`, which has the id of `stored`, reports the same movement of money. */
export function isSameBankTransaction(
  stored: BankTransaction,
  delivered: BankTransaction,
): boolean {
  if (stored.amountVnd !== delivered.amountVnd) {
    return false;
  }
  const isKnownFromStaffOnly = stored.postedAt === null;
  return isKnownFromStaffOnly
    ? delivered.userId === null || delivered.userId === stored.userId
    : delivered.postedAt === stored.postedAt && delivered.memo === stored.memo;
}
