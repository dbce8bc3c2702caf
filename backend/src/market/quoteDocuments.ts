import { isDeepStrictEqual } from 'node:util';
import {
  decodeBoardRow,
  encodeBoardRows,
  type Quote,
  type QuoteDetail,
  splitBoardRows,
} from '@phusa/core';
import { splitIntoSlices } from '../common/splitIntoSlices';
import type { BackendContext } from '../context';
import type { SavedMarket } from './contractMarket';
import { getBoardRef, getQuoteDetails, readQuoteDetails } from './readMarket';

export type QuoteDocuments = {
  getSavedMarket: (symbol: string) => SavedMarket;
  writeBoard: (quotes: Iterable<Quote>) => Promise<void>;
  /** Writes only the `details` that differ from the stored ones in more than `ts`. */
  writeDetails: (details: QuoteDetail[]) => Promise<void>;
};

const MAX_BATCH_SIZE = 500;

/** Loads the `quotes` collection, of which the caller must be the only writer. */
export async function loadQuoteDocuments({ db, clock }: BackendContext): Promise<QuoteDocuments> {
  const [boardSnapshot, storedDetails] = await Promise.all([
    getBoardRef(db).get(),
    readQuoteDetails(db),
  ]);
  const board = boardSnapshot.data();
  const savedQuotes = board ? splitBoardRows(board).map(decodeBoardRow) : [];
  const savedQuotesBySymbol = new Map(savedQuotes.map(quote => [quote.symbol, quote]));
  let counter = board?.counter ?? 0;

  function hasChanged(detail: QuoteDetail): boolean {
    return !isDeepStrictEqual(detail, { ...storedDetails.get(detail.symbol), ts: detail.ts });
  }

  return {
    getSavedMarket: symbol => ({
      quote: savedQuotesBySymbol.get(symbol),
      detail: storedDetails.get(symbol),
    }),

    async writeBoard(quotes) {
      counter += 1;
      await getBoardRef(db).set({ counter, ts: clock.now(), rows: encodeBoardRows(quotes) });
    },

    async writeDetails(details) {
      for (const slice of splitIntoSlices(details.filter(hasChanged), MAX_BATCH_SIZE)) {
        const batch = db.batch();
        slice.forEach(detail => batch.set(getQuoteDetails(db).doc(detail.symbol), detail));
        await batch.commit();
        slice.forEach(detail => storedDetails.set(detail.symbol, detail));
      }
    },
  };
}
