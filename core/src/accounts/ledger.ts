import type { EpochMs, Vnd } from '../units';
import { type Account, completeValuation } from './account';

/** A returned withdrawal is a `Withdrawal` with a positive amount. */
export type LedgerKind = 'Deposit' | 'Withdrawal' | 'RealisedPnl' | 'Fee';

/** Signed sums by kind. They add up to the balance. */
export type LedgerTotals = Record<LedgerKind, Vnd>;

export type LedgerPosting = {
  kind: LedgerKind;
  /** Signed: a fee or a withdrawal is negative. */
  amountVnd: Vnd;
  /** The document id of the fill or transfer that caused the entry. */
  sourceId: string;
  /** Null for a transfer. */
  symbol: string | null;
  createdAt: EpochMs;
};

/** `ledger/{userId}_{sequence}`. Append-only. */
export type LedgerEntry = LedgerPosting & {
  userId: string;
  /** Counts from 1 for each user, without gaps. */
  sequence: number;
  /** The running balance and totals, this entry included. */
  balanceVnd: Vnd;
  totals: LedgerTotals;
};

/** The only function that changes a balance. */
export function postToLedger(
  account: Account,
  posting: LedgerPosting,
): { account: Account; entry: LedgerEntry } {
  const { kind, amountVnd } = posting;
  const balanceVnd = account.balanceVnd + amountVnd;
  if (!Number.isSafeInteger(amountVnd) || !Number.isSafeInteger(balanceVnd)) {
    throw new RangeError(
      `amountVnd and balanceVnd must be safe integers, got ${amountVnd} and ${balanceVnd}`,
    );
  }
  const sequence = account.ledgerEntryCount + 1;
  const totals = { ...account.ledgerTotals, [kind]: account.ledgerTotals[kind] + amountVnd };
  // Times never decrease along the sequence, so a period is one contiguous run of entries.
  const createdAt = Math.max(posting.createdAt, account.ledgerPostedAt);
  return {
    account: {
      ...account,
      ...completeValuation({ ...account, equityVnd: account.equityVnd + amountVnd }),
      balanceVnd,
      ledgerEntryCount: sequence,
      ledgerTotals: totals,
      ledgerPostedAt: createdAt,
    },
    entry: { ...posting, userId: account.userId, sequence, balanceVnd, totals, createdAt },
  };
}
