import { SECOND_MS, type Ticks } from '../units';
import type { Board, Quote } from './types';

export const BOARD_ID = 'board';

/** Prices are stale once the board has not advanced for this long. */
export const STALE_AFTER_MS = 5 * SECOND_MS;

/** Encodes a quote as `symbol,bid,ask,last,previousSettlement,flags`. A null price is empty. */
export function encodeBoardRow(quote: Quote): string {
  const flags =
    (quote.isSessionOpen ? 'O' : '') + (quote.isFeedFresh ? 'F' : '') + (quote.isHalted ? 'H' : '');
  return [quote.symbol, quote.bid, quote.ask, quote.last, quote.previousSettlement, flags].join(
    ',',
  );
}

export function decodeBoardRow(row: string): Quote {
  const [symbol, bid, ask, last, previousSettlement, flags] = row.split(',');
  const prices = { last: decodeTicks(last), previousSettlement: decodeTicks(previousSettlement) };
  return {
    symbol,
    bid: decodeTicks(bid),
    ask: decodeTicks(ask),
    ...prices,
    changePct: getChangePct(prices.last, prices.previousSettlement),
    isSessionOpen: flags.includes('O'),
    isFeedFresh: flags.includes('F'),
    isHalted: flags.includes('H'),
  };
}

export function getBoardRowSymbol(row: string): string {
  return row.slice(0, row.indexOf(','));
}

export function encodeBoardRows(quotes: Iterable<Quote>): string {
  return Array.from(quotes, encodeBoardRow).join('\n');
}

export function splitBoardRows(board: Pick<Board, 'rows'>): string[] {
  return board.rows === '' ? [] : board.rows.split('\n');
}

/** Divides by the absolute settlement, so a rise is positive at negative prices too. */
export function getChangePct(last: Ticks | null, previousSettlement: Ticks | null): number | null {
  if (last === null || previousSettlement === null || previousSettlement === 0) {
    return null;
  }
  return ((last - previousSettlement) / Math.abs(previousSettlement)) * 100;
}

function decodeTicks(field: string): Ticks | null {
  return field === '' ? null : Number(field);
}
