import {
  type Board,
  BOARD_ID,
  type Contract,
  decodeBoardRow,
  decodeQuoteDetail,
  encodeQuoteDetail,
  type MarketSnapshot,
  type Quote,
  type QuoteDetail,
  splitBoardRows,
  STALE_AFTER_MS,
  type StoredQuoteDetail,
} from '@phusa/core';
import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
} from 'firebase-admin/firestore';
import { getContracts } from '../store/collections';
import { defineCollection } from '../store/defineCollection';

const getQuotes = defineCollection('quotes');

export function getQuoteDetails(db: Firestore): CollectionReference<QuoteDetail> {
  return getQuotes(db).withConverter<QuoteDetail>({
    toFirestore: encodeQuoteDetail,
    fromFirestore: snapshot => decodeQuoteDetail(snapshot.data() as StoredQuoteDetail),
  });
}

export async function readQuoteDetails(db: Firestore): Promise<Map<string, QuoteDetail>> {
  const { docs } = await getQuoteDetails(db).get();
  return new Map(
    docs.filter(({ id }) => id !== BOARD_ID).map(snapshot => [snapshot.id, snapshot.data()]),
  );
}

export function getBoardRef(db: Firestore): DocumentReference<Board> {
  return db.doc(`quotes/${BOARD_ID}`) as DocumentReference<Board>;
}

/** Reads the contracts and quotes of `symbols` in one round trip. An unlisted symbol is left out. */
export async function readMarket(
  db: Firestore,
  symbols: Iterable<string>,
): Promise<MarketSnapshot> {
  return decodeMarket(await db.getAll(...listMarketRefs(db, symbols)));
}

export function listMarketRefs(db: Firestore, symbols: Iterable<string>): DocumentReference[] {
  return [getBoardRef(db), ...[...new Set(symbols)].map(symbol => getContracts(db).doc(symbol))];
}

/** Takes the snapshots of `listMarketRefs`, in the same order. */
export function decodeMarket([
  boardSnapshot,
  ...contractSnapshots
]: DocumentSnapshot[]): MarketSnapshot {
  const contracts = new Map(
    contractSnapshots
      .filter(snapshot => snapshot.exists)
      .map(snapshot => [snapshot.id, snapshot.data() as Contract]),
  );
  return { contracts, quotes: decodeQuotes(boardSnapshot) };
}

/** The board's age is measured on the database's clock, which no process can skew. */
function decodeQuotes(boardSnapshot: DocumentSnapshot): Map<string, Quote> {
  const { readTime, updateTime } = boardSnapshot;
  if (!updateTime) {
    return new Map();
  }
  const isBoardFresh = readTime.toMillis() - updateTime.toMillis() < STALE_AFTER_MS;
  const quotes = splitBoardRows(boardSnapshot.data() as Board).map(decodeBoardRow);
  return new Map(
    quotes.map(quote => [quote.symbol, isBoardFresh ? quote : { ...quote, isFeedFresh: false }]),
  );
}
