import { z } from 'zod';

/** Printable ASCII with at least one letter or digit. */
export const bankReferenceSchema = z
  .string()
  .trim()
  .regex(/^[ -~]{1,64}$/)
  .regex(/[A-Za-z0-9]/);

/** Drops case, spaces and punctuation, which differ between a bank's statement and its feed. */
export function normalizeBankReference(bankReference: string): string {
  return bankReference.toUpperCase().replace(/[^A-Z0-9]/g, '');
}
