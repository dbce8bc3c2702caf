import type { LedgerEntry, LedgerKind } from '../accounts';
import type { Vnd } from '../units';
import type { StatementLineKind, StatementSummary } from './types';

/**
 * Summarises a period from the running totals of two entries: `opening`, the last before it
 * starts, and `closing`, the last before it ends. Either is undefined if there is none.
 */
export function summarizeLedger(
  opening: LedgerEntry | undefined,
  closing: LedgerEntry | undefined,
): StatementSummary {
  const getTotal = (kind: LedgerKind): Vnd =>
    (closing?.totals[kind] ?? 0) - (opening?.totals[kind] ?? 0);
  const range = { afterSequence: opening?.sequence ?? 0, throughSequence: closing?.sequence ?? 0 };
  return {
    openingBalanceVnd: opening?.balanceVnd ?? 0,
    totals: {
      Deposit: getTotal('Deposit'),
      Withdrawal: getTotal('Withdrawal'),
      RealisedPnl: getTotal('RealisedPnl'),
      Fee: getTotal('Fee'),
    },
    closingBalanceVnd: closing?.balanceVnd ?? 0,
    range,
    lineCount: range.throughSequence - range.afterSequence,
  };
}

export function getStatementLineKind({ kind, amountVnd }: LedgerEntry): StatementLineKind {
  return kind === 'Withdrawal' && amountVnd > 0 ? 'Refund' : kind;
}
