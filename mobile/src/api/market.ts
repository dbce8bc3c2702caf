import {
  type Board,
  BOARD_ID,
  type Contract,
  decodeQuoteDetail,
  type QuoteDetail,
  type RiskSettings,
  SECOND_MS,
  type WatchItem,
} from '@phusa/core';
import { collection, query, where } from 'firebase/firestore';
import { defineDocumentStream, defineQueryStream, type StreamSpec } from './streams';

/** Closed contracts accumulate for ever, so they are read one by one with `getContractStream`. */
export const listedContractsStream: StreamSpec<Contract[]> = {
  ...defineQueryStream('contracts', db =>
    query(collection(db, 'contracts'), where('status', 'in', ['Open', 'Halted'])),
  ),
  saveIntervalMs: 0,
};

export const boardStream: StreamSpec<Board | null> = {
  ...defineDocumentStream(`quotes/${BOARD_ID}`),
  saveIntervalMs: 5 * SECOND_MS,
};

export const riskSettingsStream: StreamSpec<RiskSettings | null> = {
  ...defineDocumentStream('settings/risk'),
  saveIntervalMs: 0,
};

export function getContractStream(symbol: string): StreamSpec<Contract | null> {
  return defineDocumentStream(`contracts/${symbol}`);
}

export function getQuoteDetailStream(symbol: string): StreamSpec<QuoteDetail | null> {
  return defineDocumentStream(`quotes/${symbol}`, decodeQuoteDetail);
}

export function getWatchlistStream(userId: string): StreamSpec<WatchItem[]> {
  return {
    ...defineQueryStream(`watchlist/${userId}`, db =>
      query(collection(db, 'watchlist'), where('userId', '==', userId)),
    ),
    saveIntervalMs: 0,
  };
}
