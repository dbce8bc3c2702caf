import { createHmac } from 'node:crypto';
import { bankReferenceSchema, transferAmountSchema } from '@phusa/core';
import { z } from 'zod';
import { isSameHash } from '../common/hashes';

export const SIGNATURE_HEADER = 'x-phusa-signature';
export const MAX_BODY_BYTES = 256 * 1024;
export const MAX_ROW_COUNT = 100;

const incomingRowSchema = z.object({
  direction: z.literal('in'),
  reference: bankReferenceSchema,
  accountNumber: z.string().trim().min(1).max(40),
  amountVnd: transferAmountSchema,
  memo: z.string().max(1000).nullish(),
  senderName: z.string().trim().max(200).nullish(),
  senderAccountNumber: z.string().trim().max(40).nullish(),
  postedAt: z.iso.datetime({
    offset: true,
    error: 'Expected a time with its UTC offset, such as 2027-01-07T22:32:01+07:00',
  }),
});

const outgoingRowSchema = z.object({ direction: z.literal('out'), reference: bankReferenceSchema });

export const bankFeedSchema = z.object({
  transactions: z
    .array(z.discriminatedUnion('direction', [incomingRowSchema, outgoingRowSchema]))
    .max(MAX_ROW_COUNT),
});

export type IncomingRow = z.output<typeof incomingRowSchema>;

export type RowOutcome = 'credited' | 'review' | 'duplicate' | 'ignored';

export type BankFeedResponse = { results: Array<{ reference: string; outcome: RowOutcome }> };

export function signFeedBody(body: Buffer | string, secret: string): string {
  return `sha256=${createHmac('sha256', secret).update(body).digest('hex')}`;
}

export function isSignatureValid(signature: string, body: Buffer, secret: string): boolean {
  return isSameHash(signature.toLowerCase(), signFeedBody(body, secret));
}
