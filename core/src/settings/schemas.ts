import { z } from 'zod';

/** An ISO 4217 code. */
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

/**
 * The value that an edit started from, or null when there was none. It is only compared
 * with the stored value, and a difference is refused.
 */
export function createExpectedSchema<Value extends object>(): z.ZodType<
  Value | null,
  Value | null
> {
  return z.custom<Value | null>(value => typeof value === 'object');
}
