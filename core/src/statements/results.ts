import type { LedgerPosting } from '../accounts';
import { getVietnamDate } from '../dates';
import type { DailyResult, ResultsByDay, TradingResult } from './types';

/** Sums the realised P/L and the fees of `entries` by day and symbol. Transfers are left out. */
export function groupResultsByDay(entries: LedgerPosting[]): ResultsByDay {
  const days: ResultsByDay = {};
  for (const { kind, symbol, amountVnd, createdAt } of entries) {
    if (symbol !== null && (kind === 'RealisedPnl' || kind === 'Fee')) {
      const day = (days[getVietnamDate(createdAt)] ??= {});
      day[symbol] ??= { RealisedPnl: 0, Fee: 0 };
      day[symbol][kind] += amountVnd;
    }
  }
  return days;
}

/** Returns the total of each day, oldest first. */
export function listDailyResults(days: ResultsByDay): DailyResult[] {
  return Object.keys(days)
    .sort()
    .map(date => ({ date, ...sumResults(Object.values(days[date])) }));
}

/** Returns the total of `symbols` over all `days`. */
export function sumSymbolResults(days: ResultsByDay, symbols: string[]): TradingResult {
  return sumResults(
    Object.values(days).flatMap(day => symbols.flatMap(symbol => day[symbol] ?? [])),
  );
}

function sumResults(results: TradingResult[]): TradingResult {
  return {
    RealisedPnl: results.reduce((sum, result) => sum + result.RealisedPnl, 0),
    Fee: results.reduce((sum, result) => sum + result.Fee, 0),
  };
}
