import { z } from 'zod';
import { foldText } from '../text';
import { findBank } from './banks';

export const MAX_BANK_LINKS = 5;

export const bankAccountSchema = z.object({
  bankCode: z.string().refine(code => findBank(code) !== undefined, 'BankRequired'),
  /** A string, because leading zeros and letters occur. */
  accountNumber: z
    .string()
    .transform(text => text.replace(/[\s.-]/g, '').toUpperCase())
    .pipe(z.string().regex(/^(?=.*\d)[A-Z\d]{6,19}$/, 'InvalidAccountNumber')),
  holderName: z.string().max(120, 'HolderNameMismatch').transform(formatHolderName),
});

export type BankAccount = z.output<typeof bankAccountSchema>;

/** Writes a name as banks do: in capitals, without accents. */
export function formatHolderName(name: string): string {
  return foldText(name).toUpperCase();
}

/** Exact apart from case, accents and spacing: NGUYEN VAN AN is not NGUYEN VAN ANH. */
export function isSameName(left: string, right: string): boolean {
  return foldText(left) === foldText(right);
}

export function maskAccountNumber(accountNumber: string): string {
  return `•••• ${accountNumber.slice(-4)}`;
}
