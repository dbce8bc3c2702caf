import {
  type Board,
  decodeBoardRow,
  type Quote,
  type QuotesBySymbol,
  splitBoardRows,
} from '@phusa/core';
import { createObservable, type MutableObservable, type Observable } from '../utils/observable';

export type QuoteStore = {
  /** Updated in place by `applyBoard`. */
  quotes: QuotesBySymbol;
  /** Notifies only when this symbol's quote changes. */
  observeQuote: (symbol: string) => Observable<Quote | undefined>;
  applyBoard: (board: Board) => void;
};

export function createQuoteStore(): QuoteStore {
  const quotes = new Map<string, Quote>();
  const observables = new Map<string, MutableObservable<Quote | undefined>>();
  let previousRows = new Set<string>();

  function observeQuote(symbol: string): Observable<Quote | undefined> {
    const observable = observables.get(symbol) ?? createObservable(quotes.get(symbol));
    observables.set(symbol, observable);
    return observable;
  }

  function applyBoard(board: Board): void {
    const rows = splitBoardRows(board);
    const changedQuotes = rows.filter(row => !previousRows.has(row)).map(decodeBoardRow);
    previousRows = new Set(rows);
    // Store all before notifying any, so that a reader of several symbols sees one board.
    changedQuotes.forEach(quote => quotes.set(quote.symbol, quote));
    changedQuotes.forEach(quote => observables.get(quote.symbol)?.setValue(quote));
  }

  return { quotes, observeQuote, applyBoard };
}
