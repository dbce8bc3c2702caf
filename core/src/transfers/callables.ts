import { z } from 'zod';
import { clientIdSchema, documentIdSchema } from '../api/schemas';
import type { CallableSpecs } from '../api/types';
import type { BankAccount } from '../identity/bankAccount';
import { otpCodeSchema } from '../identity/otp';
import type { TransferSettings } from '../settings';
import { statementCallables } from '../statements/callables';
import { transferAmountSchema } from './amount';
import { bankReferenceSchema } from './bankTransaction';
import {
  type BankTransaction,
  type DepositInfo,
  type Transfer,
  WITHDRAWAL_FAILURE_REASONS,
} from './types';

export type TransferRefusalCode =
  | 'ExceedsFreeMargin'
  | 'ExceedsBalance'
  | 'DepositsUnavailable'
  | 'BankLinkUnverified'
  | 'BankLinkTooNew'
  | 'NotCancellable'
  | 'StatementTooLarge';

const withdrawalRequestSchema = z.object({
  id: clientIdSchema,
  amountVnd: transferAmountSchema,
  bankLinkId: documentIdSchema,
});

export type WithdrawalRequest = z.output<typeof withdrawalRequestSchema>;

/** `id` is the `id` field of a stored transfer or bank transaction. */
const targetSchema = z.object({ id: documentIdSchema });

const creditSchema = z.object({
  userId: documentIdSchema,
  /** The `duplicateOfId` of a `LikelyDuplicate` refusal, which staff state is a separate transfer. */
  separateFromId: documentIdSchema.nullish(),
});

export const transferCallables = {
  ...statementCallables,
  getDepositInfo: {
    access: 'client',
    request: z.object({}),
    response: z.custom<DepositInfo>(),
  },
  getWithdrawalTerms: {
    access: 'client',
    request: z.object({}),
    response: z.custom<Pick<TransferSettings, 'newBankLinkWaitHours'>>(),
  },
  /** Checks the withdrawal and sends a code that confirms this id, amount and account only. */
  requestWithdrawalOtp: {
    access: 'client',
    request: withdrawalRequestSchema,
    response: z.void(),
  },
  /** Debits the balance. Repeating a confirmed `id` returns its transfer. */
  confirmWithdrawal: {
    access: 'client',
    request: withdrawalRequestSchema.extend({ code: otpCodeSchema }),
    response: z.custom<Transfer>(),
  },
  cancelWithdrawal: {
    access: 'client',
    request: targetSchema,
    response: z.custom<Transfer>(),
  },

  /** Credits a deposit that the bank's statement shows and the feed has not delivered. */
  confirmDeposit: {
    access: 'operations',
    request: creditSchema.extend({
      amountVnd: transferAmountSchema,
      bankReference: bankReferenceSchema,
    }),
    response: z.custom<BankTransaction>(),
  },
  assignDeposit: {
    access: 'operations',
    request: creditSchema.extend(targetSchema.shape),
    response: z.custom<BankTransaction>(),
  },
  /** Records that an Unmatched deposit was sent back, in the payment `bankReference`. */
  returnDeposit: {
    access: 'operations',
    request: targetSchema.extend({ bankReference: bankReferenceSchema }),
    response: z.custom<BankTransaction>(),
  },
  /** Closes a `PossibleDuplicate` that proved to be one, without moving money. */
  dismissDeposit: {
    access: 'operations',
    request: targetSchema,
    response: z.custom<BankTransaction>(),
  },
  /** Moves a withdrawal from Requested to Processing, or from Processing to Paid or Failed. */
  advanceWithdrawal: {
    access: 'operations',
    request: z.discriminatedUnion('status', [
      targetSchema.extend({ status: z.literal('Processing') }),
      targetSchema.extend({ status: z.literal('Paid'), bankReference: bankReferenceSchema }),
      targetSchema.extend({
        status: z.literal('Failed'),
        failureReason: z.enum(WITHDRAWAL_FAILURE_REASONS),
      }),
    ]),
    response: z.custom<Transfer>(),
  },
  /** Gives the full account number of a Processing withdrawal, to its processor only. */
  revealPayoutAccount: {
    access: 'operations',
    request: targetSchema,
    response: z.custom<BankAccount>(),
  },
} satisfies CallableSpecs;
