import { z } from 'zod';
import { symbolSchema } from '../api/schemas';
import type { CallableSpecs } from '../api/types';
import { CONTRACT_STATUSES, type ContractStatus, type ExchangeRate } from '../contracts/types';
import { currencySchema, createExpectedSchema } from '../settings/schemas';
import { describeRule } from '../staff/rules';
import { type ListingTerms, listingTermsSchema } from './terms';

/** The most contracts that one call, and so one import, can save. */
export const MAX_CONTRACT_CHANGES = 500;

/** A mistyped rate would revalue every account, so a larger change needs `isLargeChangeConfirmed`. */
const LARGE_RATE_CHANGE_PCT = 5;

/** A contract is Halted before it is Closed, so that it has stopped taking orders. */
export const NEXT_CONTRACT_STATUSES: Record<ContractStatus, ContractStatus[]> = {
  Open: ['Halted'],
  Halted: ['Closed', 'Open'],
  Closed: ['Open'],
};

const contractChangeSchema = z.object({
  expected: createExpectedSchema<ListingTerms>(),
  terms: listingTermsSchema,
});

export type ContractChange = { expected: ListingTerms | null; terms: ListingTerms };

export function isLargeRateChange(current: ExchangeRate | null, vndPerUnit: number): boolean {
  return (
    current !== null && Math.abs(vndPerUnit / current.vndPerUnit - 1) * 100 > LARGE_RATE_CHANGE_PCT
  );
}

export const catalogueCallables = {
  /** Lists new contracts as Open and edits listed ones. Saves every change or none. */
  saveContracts: {
    access: 'operations',
    request: z.object({
      changes: z
        .array(contractChangeSchema)
        .min(1)
        .max(MAX_CONTRACT_CHANGES)
        .refine(
          changes => new Set(changes.map(({ terms }) => terms.symbol)).size === changes.length,
          describeRule('DuplicateSymbol'),
        ),
    }),
    response: z.void(),
  },
  setContractStatus: {
    access: 'operations',
    request: z
      .object({
        symbol: symbolSchema,
        expectedStatus: z.enum(CONTRACT_STATUSES),
        status: z.enum(CONTRACT_STATUSES),
      })
      .refine(({ expectedStatus, status }) =>
        NEXT_CONTRACT_STATUSES[expectedStatus].includes(status),
      ),
    response: z.void(),
  },
  /** Applies at once to every contract quoted in `currency` that is not Closed. */
  setExchangeRate: {
    access: 'operations',
    request: z
      .object({
        currency: currencySchema,
        vndPerUnit: z.number().positive().max(1e6),
        date: z.iso.date(),
        expected: createExpectedSchema<ExchangeRate>(),
        isLargeChangeConfirmed: z.boolean(),
      })
      .refine(
        ({ date, expected }) => !expected || date >= expected.date,
        describeRule('RateBackdated', 'date'),
      )
      .refine(
        rate => rate.isLargeChangeConfirmed || !isLargeRateChange(rate.expected, rate.vndPerUnit),
        describeRule('LargeRateChange', 'vndPerUnit'),
      ),
    response: z.void(),
  },
} satisfies CallableSpecs;
