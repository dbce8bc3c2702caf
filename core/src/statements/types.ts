import type { LedgerEntry, LedgerKind, LedgerTotals } from '../accounts';
import type { Contract } from '../contracts';
import type { Fill } from '../orders';
import type { Transfer } from '../transfers';
import type { IsoDate, Vnd } from '../units';

/** Calendar days in Vietnam time, both included. */
export type StatementPeriod = { from: IsoDate; to: IsoDate };

/** The ledger entries with `afterSequence < sequence <= throughSequence`. */
export type SequenceRange = { afterSequence: number; throughSequence: number };

/** `openingBalanceVnd` plus the signed `totals` is `closingBalanceVnd`. */
export type StatementSummary = {
  openingBalanceVnd: Vnd;
  totals: LedgerTotals;
  closingBalanceVnd: Vnd;
  range: SequenceRange;
  lineCount: number;
};

/** Signed as in the ledger, so fees are negative. */
export type TradingResult = Pick<LedgerTotals, 'RealisedPnl' | 'Fee'>;

/** Results by day in Vietnam time, then by symbol. */
export type ResultsByDay = Record<IsoDate, Record<string, TradingResult>>;

export type DailyResult = TradingResult & { date: IsoDate };

export type CommodityResult = TradingResult & Pick<Contract, 'commodity' | 'name' | 'nameVi'>;

export type StatementFill = Fill & Pick<Contract, 'name' | 'nameVi' | 'tickSize'>;

/** A ledger entry with the fill or the transfer that caused it. */
export type StatementLine = LedgerEntry & { fill: StatementFill | null; transfer: Transfer | null };

export type StatementLineKind = LedgerKind | 'Refund';

/** Lines, newest first, and the range of the older ones if there are any. */
export type StatementPage = { lines: StatementLine[]; nextRange: SequenceRange | null };

/** A period's totals and results, with its first page of lines. */
export type Statement = StatementSummary &
  StatementPage & {
    /** Only the days with a trade, oldest first. */
    days: DailyResult[];
    commodities: CommodityResult[];
  };
