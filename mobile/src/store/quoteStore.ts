import {
  type Board,
  decodeBoardRow,
  getBoardRowSymbol,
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
  let previousRows = new Map<string, string>();

  function observeQuote(symbol: string): Observable<Quote | undefined> {
    const observable = observables.get(symbol) ?? createObservable(quotes.get(symbol));
    observables.set(symbol, observable);
    return observable;
  }

  function applyBoard(board: Board): void {
    const rows = new Map(splitBoardRows(board).map(row => [getBoardRowSymbol(row), row]));
    const changedSymbols = [...new Set([...rows.keys(), ...previousRows.keys()])].filter(
      symbol => rows.get(symbol) !== previousRows.get(symbol),
    );
    previousRows = rows;
    // Store all before notifying any, so that a reader of several symbols sees one board.
    for (const symbol of changedSymbols) {
      const row = rows.get(symbol);
      if (row === undefined) {
        quotes.delete(symbol);
      } else {
        quotes.set(symbol, decodeBoardRow(row));
      }
    }
    changedSymbols.forEach(symbol => observables.get(symbol)?.setValue(quotes.get(symbol)));
  }

  return { quotes, observeQuote, applyBoard };
}
