import type { BankAccount, BankLink } from '../identity';
import type { EpochMs, Vnd } from '../units';

export const WITHDRAWAL_FAILURE_REASONS = ['BankRejected', 'InvalidAccount', 'Declined'] as const;

export type TransferKind = 'Deposit' | 'Withdraw';
export type TransferStatus =
  'Requested' | 'Processing' | 'Credited' | 'Paid' | 'Failed' | 'Cancelled';
export type WithdrawalFailureReason = (typeof WITHDRAWAL_FAILURE_REASONS)[number];

/** `transfers/{id}`. */
export type Transfer = {
  id: string;
  userId: string;
  kind: TransferKind;
  /** Always positive. */
  amountVnd: Vnd;
  status: TransferStatus;
  /** The code that matched a deposit. Null for a withdrawal, or a deposit that staff credited. */
  memoCode: string | null;
  bankLinkId: string | null;
  /** Where a withdrawal is paid, copied from the link because the client can remove that. */
  destination: Pick<BankLink, 'bankCode' | 'accountNumberMasked' | 'holderName'> | null;
  /** The bank's id of a deposit, or of the payment of a withdrawal. */
  bankReference: string | null;
  failureReason: WithdrawalFailureReason | null;
  /** The staff member who moved a withdrawal to Processing. */
  processorId: string | null;
  createdAt: EpochMs;
  updatedAt: EpochMs;
};

/** Why an incoming transfer was not credited automatically. */
export type DepositReviewReason =
  | 'NoCode'
  | 'SeveralCodes'
  | 'UnknownCode'
  | 'UnknownSender'
  | 'SenderMismatch'
  | 'InactiveClient'
  | 'OtherAccount'
  | 'PossibleDuplicate';

export type BankTransactionStatus = 'Unmatched' | 'Credited' | 'Returned' | 'Dismissed';

/** `bankTransactions/{id}`: money that reached the designated bank, keyed by the bank's reference. */
export type BankTransaction = {
  id: string;
  bankReference: string;
  amountVnd: Vnd;
  memo: string;
  senderName: string | null;
  senderAccountNumber: string | null;
  status: BankTransactionStatus;
  reviewReason: DepositReviewReason | null;
  /** The credited client or, while Unmatched, the owner of the code in the memo. */
  userId: string | null;
  /** The earlier transaction that a `PossibleDuplicate` resembles. */
  duplicateOfId: string | null;
  /** The bank's id of the payment that returned the money. */
  returnReference: string | null;
  /** The bank's booking time. Null while only staff, and not the feed, have reported it. */
  postedAt: EpochMs | null;
  createdAt: EpochMs;
};

export type DepositInfo = BankAccount & { memoCode: string };
